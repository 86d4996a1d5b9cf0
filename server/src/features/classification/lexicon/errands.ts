import type { Cue } from "./cue";

const BODIES =
  "board/council/commission/committee/subcommittee/trustees/authority/directors/supervisors/commissioners/vestry";

/** Whether it is business or a notice, and not something that one goes to for pleasure or interest. */
export const ERRANDS: Cue[] = [
  {
    name: "officialMeeting",
    errand: [8.5, 6, 2.5, 1, 3],
    phrases: `${BODIES} meeting/session/hearing/workshop/retreat/agenda, city/town/village/county/borough/township/common/community/parish/regional/tribal council/commission/commissioners, town/village/county/township board,
      planning/zoning/school/advisory/review/appeals/library/parks/executive/finance/steering/standing/ethics/preservation/select/election ${BODIES}, selectboard, subcommittee,
      board of adjustment/appeals/directors/education/trustees/supervisors/health/elections/commissioners/zoning/public/selectmen/governors/works/review, committee of/on, public/budget/zoning hearing, public meeting/comment/consultation/notice,
      regular/special/business/staff/faculty/budget/annual/general/hoa/officers/department/team meeting, closed/executive/work/study/legislative session, agm, task force, municipal/traffic court, fiscal court, faculty/academic/student senate,
      stadtrat, gemeinderat, ausschuss, sitzung, mitgliederversammlung, conseil municipal,
      member/members/membership/interest/organizational/body/eboard meeting, gbm, review panel, biweekly/weekly sync, public input/feedback/engagement, draft plan, focus group, stakeholder meeting,
      monthly board/business/membership meeting, plan review`,
  },
  {
    name: "officialBody",
    errand: [5, 4, 1, 1, 2],
    phrases: `committee, commission, commissioners, trustees, council, authority, zoning, tribunal, caucus, agenda, quorum, ordinance, bylaws, working group, government/public meeting,
      board $, board of, ^ weekly/monthly/regular meeting, info night, rush week`,
  },
  {
    name: "meeting",
    errand: [3, 2.5, 0.5, 0, 1],
    phrases: "meeting, mtg, board, hearing, advisory, town hall, government",
  },
  {
    name: "seatOfGovernment",
    errand: [0, 0, 0.5, 2, 0],
    phrases:
      "council/commission chamber, city/town/village hall, courthouse, board room, boardroom, municipal/administration building, government center, committee/conference room",
  },
  {
    name: "government",
    confirms: { errand: [0, 0, 0, 0, 1.5] },
    phrases:
      "city/town/village/county/borough/township of, county, township, government, civicplus, legistar, municipal, councillor",
  },
  {
    name: "closure",
    errand: [9, 6, 2, 0, 0],
    phrases: `office/offices/library/libraries/branch/branches/museum/center/centre/building/buildings/hall/campus/university/college/pool/park/facility/facilities/gallery/shop/store/taproom/bar/winery/venue/room/lab/road/school/schools/were closed/closure/closing/closes,
      closed for/today/on/to/until/all/due, we are closed, will be closed, closes/closing/close at/early, early closure/closing/close/dismissal/release, holiday closure/closing/hours/schedule, closure, delayed/late opening,
      no school/class/classes/meeting/practice/rehearsal/service/program/programs/show/music/trivia/event/events/storytime/yoga, limited/reduced/modified/special/summer/winter hours,
      private event/party/hire/booking/function/rental/reservation, venue/facility/room/hall rental/reservation, geschlossen, ferme, fermeture, cerrado,
      ^ closed $, ^ closed monday/tuesday/wednesday/sunday/mondays/tuesdays/sundays`,
  },
  {
    name: "notice",
    errand: [4.5, 3, 0.3, 0, 0],
    phrases: `closed, observed, rental, reserved, reminder, notice, deadline, cancellation, set up, setup, tear down, teardown, load in, placeholder, booked, labor/memorial/presidents/veterans/columbus/thanksgiving/independence/victoria/canada day holiday, federal/civic/statutory/city/university/staff holiday, call for, take and/n make, grab and/n go, take home kit, resume, open enrollment, appointment, ^ labor/labour/memorial/presidents/veterans/columbus/thanksgiving/independence/christmas/victoria/canada day $, ^ thanksgiving/christmas/juneteenth $, ^ new years day $, ^ rosh hashanah $, ^ yom kippur $, ^ holiday $, walk in $`,
  },
  {
    name: "openingHours",
    errand: [8.5, 6, 1.5, 0, 0],
    phrases: `office/open/opening/business/store/shop/library/regular/visiting/lab/advising/taproom/winery/kitchen hours, office hour, hours of operation, now open, we are open, were open, open today/daily, sprechstunde, offnungszeiten,
      ^ open $, ^ taproom/museum/library/gallery/shop/store/winery/pool/office/bar/kitchen open`,
  },
  {
    name: "offer",
    errand: [5, 5, 0.7, 0, 0],
    phrases: `drink/food/lunch/dinner/daily/beer/wine/wing/burger/pint special, specials, half price/priced/off, 1 2 price/off, bogo, discount, kids eat free, food truck, taco tuesday, wing night/wednesday, industry night, on sale, presale, gift card,
      dollar off/pint/beer/draft/draught/margarita/wing/taco/burger/well/wine/mimosa/drink/shot/slice/can/pitcher/cocktail/oyster/bottle/glass`,
  },
  {
    name: "helpDesk",
    errand: [7, 5, 2, 0, 1],
    phrases: `tech/technology/computer/device/digital/tax/resume/job/career/legal/research/application/math/homework/phone/ebook/medicare/insurance/housing help/assistance/support/clinic/tutoring/aide/counseling/coaching/advice, help desk, helpdesk, one on one, 1 on 1, one to one, book a librarian, ask a lawyer/librarian/tech, lawyer in the library, by appointment, notary, passport, tax prep/preparation, vita, medicare, social security, job/career/hiring/employment/internship/resource/college/benefits/graduate fair/event/expo, job search/seeker/club/readiness, cover letter, mock interview, interview skills/prep, workforce, ged, citizenship class/classes/test/preparation/exam, settlement services/worker, newcomer services, computer basics/class/skills, microsoft word/excel, bookmobile, mobile library, dmv, car seat check, rabies, spay, microchip, computer/computers/internet/email/smartphone/iphone/ipad/android/tablet/word/windows/website/ebook/libby basics/101, computers/internet/smartphones for beginners/seniors, digital literacy/skills/life/navigator, microsoft office/access/powerpoint/outlook, google docs/sheets/drive/slides, excel basics/1/2/101/formulas/macros, intro/introduction to excel/computers/word/powerpoint, in/with/using excel, questions about your tablet/phone/laptop/device/computer, bring your device, tech tutor/time/drop/coach, citizenship education, legal workshop/information, writing center,
      constituent services/hours, resume writing/workshop/review/building/and, your resume, basic computer class`,
  },
  {
    name: "chore",
    errand: [7, 5, 1.5, 0, 1],
    phrases: `blood drive/donation, bloodmobile, trash/garbage/recycling/waste/leaf/brush/bulk/bulky/yard/electronics collection/pickup/pick, hazardous waste, e waste, shred/shredding day/event, shredding, street sweeping, hydrant flushing,
      drug take back, early/advance voting, election day, voter registration, polling place, poll worker, ballot, taxes/payment/tuition/applications/rent/bill/bills/grades due, csa/order/packet/share pickup/pick, donation drop,
      registration/applications/enrollment/submissions open/opens/begins/closes/deadline/ends, call for artists/entries/submissions/proposals/vendors, day of giving, giving day,
      yard waste, bulk trash/item, ^ trash/recycling/garbage $, recycling $, recycling week/day/zone`,
  },
  {
    name: "termBusiness",
    errand: [7, 5, 1.5, 0, 2],
    phrases: `academic advising/dates/deadline, classes begin/end/start/resume, first/last day of classes/class/school/term/instruction, last day to/for, add drop, drop add, final exam, exam, midterm, reading day/week, fall/spring/winter/thanksgiving break/recess, move in/out, commencement, convocation, dissertation/thesis/doctoral/phd/oral defense/defence, orientation, info/information/informational session, infosession, admissions, campus tour/visit, prospective/new/incoming/admitted/transfer student, financial aid, fafsa, study abroad, advising, tabling, study hall/tables, students/staff/faculty/employees only, staff/employee/faculty training/development/retreat, in service, onboarding, recruitment, tryout, callback, grand rounds, case conference, journal club, tumor board, lab meeting, dissertation/thesis proposal, qualifying exam, involvement/activities/club/organization/org/majors fair, graduate/grad/law school fair, for employees/managers/supervisors/faculty/staff/instructors, open to students only, only open to, current students only, welcome week, peer tutoring/mentoring, supplemental instruction, drop in advising/hours/tutoring, residence life, resident assistant, sorority/fraternity recruitment, audition, first year social/students, international student`,
  },
  {
    name: "duty",
    errand: [3, 1.5, 0.6, 0, 0],
    phrases: `training, certification, professional development, continuing education credit, cpr, first aid, rehearsal, practice, registration, enrollment, application, career, employer, staff, employee, semester, grant, compliance, consultation, tutoring, esl, ell, update, hours, hold, due, help,
      maintenance, save the date, for students, citizenship, newcomer, tenant, legal, lawyer, insurance, retirement planning, estate planning, employment, job, internship, scholarship, graduate school/student,
      academic calendar,
      stop by our table, weekly rehearsal`,
  },
  {
    // A meetup on Python is a pastime. The same at a university or a library is a training course.
    name: "workSkills",
    errand: [3.2, 1.5, 1.6, 0, 0],
    phrases: `excel, powerpoint, spreadsheet, gmail, quickbooks, linkedin, canva, zotero, endnote, tableau, spss, stata, matlab, nvivo, qualtrics, arcgis, python, sql, rstudio, canvas course, lms, irb,
      citation, literature review, qualitative, regression, data analysis/management/analytics/visualization, grant writing/proposal, funding opportunities, research data/tools/methods/computing,
      manager, supervisor, workplace, time management, conflict resolution, study skills, syllabus, pedagogy, business plan, cell/mobile phone, cellphone, mobile app, computer, the mouse, this training, crash/short course, learning circle`,
  },
  {
    name: "online",
    onlyIn: "nowhere",
    errand: [5, 5, 4.5, 5, 0],
    phrases: `via/on/over/through/using zoom/teams/webex, for the zoom, zoom link/meeting/call/webinar/only/session, google meet, microsoft teams, webinar, webcast, livestream only, join us online/virtually, held/offered/meet/meets/hosted online/virtually,
      virtual/online event/session/meeting/meetup/workshop/class/course/program/showcase/talk/presentation/discussion/series/only/learning, location online/virtual/zoom, pst/pdt/est/edt/pacific/eastern online, video conference`,
  },
  { name: "onlineInTitle", onlyIn: "nowhere", errand: [4.2, 4, 0.5, 0, 0], phrases: "online, virtual, zoom" },
  {
    name: "inPerson",
    onlyIn: "nowhere",
    errand: [-4, -4, -3, 0, 0],
    phrases: "in person, hybrid, doors, parking, meet at",
  },
  {
    name: "worship",
    errand: [5, 4, 1, 0, 0],
    phrases: `worship, worship/church/sunday/morning/prayer/shabbat/chapel service, sunday/daily/weekday/holy/vigil/morning mass, eucharist, holy communion, liturgy, morning/evening prayer, rosary, confessions, adoration, minyan, shacharit, jummah, choir rehearsal/practice, gottesdienst,
      ^ mass $`,
  },
  {
    name: "forInterest",
    errand: [-3, -1, -0.5, 0, -1],
    phrases: `book club/group/discussion, club meeting, guild, meetup, toastmasters, guest speaker, lecture, concert, exhibition, tasting, party, hike, yoga, meditation, potluck, trivia, comedy, dance, knitting, chess, gala, reception, celebration, writers, birding,
      candidate forum, artwalk, art walk, workday, cleanup, game night, board game, social, festival, symposium, recital, rsvp now closed, horticultural, garden club, historical/genealogical society`,
  },
  {
    name: "notAnErrand",
    phrases: `arts/art council, council on aging, charcuterie/cheese/vision/cutting/paddle/ouija/diving/mood board, on board, across the board, after hours, happy hours, meeting point/place/spot/room/location/new/house, hard of hearing, best practice, sexual orientation, strength/dog/weight training, student recital/showcase/exhibition, registration required, registration is required, rsvp closed, closed toe/captions/captioning, behind closed doors, skate/bike/kayak/shoe rental,
      online dating/shopping/safety/registration/tickets, register/tickets/order/available/purchase online, virtual reality, meetings and conferences, meetings conferences, conferences and meetings, extended hours, student life, staff pick, open rehearsal, community board game,
      food truck friday/fridays/night/rally/rodeo/festival/roundup`,
  },
];
