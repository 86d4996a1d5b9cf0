import type { Cue } from "./cue";

const BODIES =
  "board/council/commission/committee/subcommittee/trustees/authority/directors/supervisors/commissioners/vestry";

/** Whether it is business or a notice, and not something that one goes to for pleasure or interest. */
export const ERRANDS: Cue[] = [
  {
    name: "officialMeeting",
    errand: [8.5, 6, 2.5, 1, 3],
    phrases: `${BODIES} meeting/session/hearing/workshop/retreat/agenda, city/town/village/county/borough/township/common/community/parish/regional/tribal council/commission/commissioners/board,
      planning/zoning/school/advisory/review/appeals/library/parks/executive/finance/steering/standing/ethics/preservation/select/election ${BODIES}, selectboard, subcommittee,
      board of adjustment/appeals/directors/education/trustees/supervisors/health/elections/commissioners/zoning/public/selectmen/governors/works/review, committee of/on, public/budget/zoning hearing, public meeting/comment/consultation/notice,
      regular/special/business/staff/faculty/budget/annual/general/hoa/officers/department/team meeting, closed/executive/work/study/legislative session, agm, task force, municipal/traffic court, fiscal court, faculty/academic/student senate,
      stadtrat, gemeinderat, ausschuss, sitzung, mitgliederversammlung, conseil municipal`,
  },
  {
    name: "officialBody",
    errand: [5, 4, 1, 1, 2],
    phrases:
      "committee, commission, commissioners, trustees, council, authority, zoning, tribunal, caucus, agenda, quorum, ordinance, bylaws, working group, government meeting, meetings",
  },
  {
    name: "meeting",
    errand: [3, 2.5, 0.5, 0, 0],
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
      no school/class/classes/meeting/practice/rehearsal/service/program/programs/show/music/trivia/event/events/storytime/yoga, limited/reduced/modified/special/extended/summer/winter hours,
      private event/party/hire/booking/function/rental/reservation, venue/facility/room/hall rental/reservation, geschlossen, ferme, fermeture, cerrado`,
  },
  {
    name: "notice",
    errand: [4.5, 3, 0.3, 0, 0],
    phrases:
      "closed, observed, rental, reserved, reminder, notice, deadline, maintenance, cancellation, save the date, set up, setup, tear down, teardown, load in, placeholder",
  },
  {
    name: "openingHours",
    errand: [8.5, 6, 1.5, 0, 0],
    phrases:
      "office/open/opening/business/store/shop/library/regular/visiting/lab/advising/taproom/winery/kitchen hours, office hour, hours of operation, now open, we are open, were open, open today/daily, sprechstunde, offnungszeiten",
  },
  {
    name: "offer",
    errand: [5, 5, 0.7, 0, 0],
    phrases:
      "drink/food/lunch/dinner/daily/beer/wine/wing/burger/pint special, specials, half price/priced/off, 1 2 price/off, bogo, discount, kids eat free, food truck, taco tuesday, wing night/wednesday, industry night, on sale, presale, gift card",
  },
  {
    name: "helpDesk",
    errand: [7, 5, 2, 0, 1],
    phrases: `tech/technology/computer/device/digital/tax/resume/job/career/legal/research/application/math/homework/phone/ebook/medicare/insurance/housing help/assistance/support/clinic/tutoring/aide/counseling/coaching/advice, help desk, helpdesk,
      one on one, 1 on 1, one to one, book a librarian, ask a lawyer/librarian/tech, lawyer in the library, by appointment, appointment, notary, passport, tax prep/preparation, vita, open enrollment, medicare, social security,
      job/career/hiring/employment/internship/resource/college/benefits/graduate fair/event/expo, job search/seeker/club/readiness, resume, cover letter, mock interview, interview skills/prep, workforce, ged, citizenship class/classes/test/preparation/exam,
      settlement services/worker, newcomer services, computer basics/class/skills, basic computer, microsoft word/excel, bookmobile, mobile library, constituent, dmv, car seat check, rabies, spay, microchip`,
  },
  {
    name: "chore",
    errand: [7, 5, 1.5, 0, 1],
    phrases: `blood drive/donation, bloodmobile, trash/garbage/recycling/waste/leaf/brush/bulk/bulky/yard/electronics collection/pickup/pick, hazardous waste, e waste, shred/shredding day/event, shredding, street sweeping, hydrant flushing,
      drug take back, early/advance voting, election day, voter registration, polling place, poll worker, ballot, taxes/payment/tuition/applications/rent/bill/bills/grades due, csa/order/packet/share pickup/pick, donation drop,
      registration/applications/enrollment/submissions open/opens/begins/closes/deadline/ends, call for artists/entries/submissions/proposals/vendors, day of giving, giving day`,
  },
  {
    name: "termBusiness",
    errand: [7, 5, 1.5, 0, 2],
    phrases: `academic calendar/advising/dates/deadline, classes begin/end/start/resume, first/last day of classes/class/school/term/instruction, last day to/for, add drop, drop add, final exam, exam, midterm, reading day/week, fall/spring/winter/thanksgiving break/recess,
      move in/out, commencement, convocation, dissertation/thesis/doctoral/phd/oral defense/defence, orientation, info/information/informational session, infosession, admissions, campus tour/visit, prospective/new/incoming/admitted/transfer student,
      financial aid, fafsa, study abroad, advising, tabling, study hall/tables, students/staff/faculty/employees only, staff/employee/faculty training/development/retreat, in service, onboarding, recruitment, tryout, callback`,
  },
  {
    name: "duty",
    errand: [3.2, 2.5, 0.6, 0, 0],
    phrases:
      "training, certification, professional development, continuing education credit, cpr, first aid, rehearsal, practice, registration, enrollment, application, career, employer, staff, faculty, employee, student, semester, grant, compliance, consultation, tutoring, esl, ell, members only, update, hours, hold, due, help",
  },
  {
    name: "worship",
    errand: [5, 4, 1, 0, 0],
    phrases:
      "worship, worship/church/sunday/morning/prayer/shabbat/chapel service, sunday/daily/weekday/holy/vigil/morning mass, eucharist, holy communion, liturgy, morning/evening prayer, rosary, confessions, adoration, minyan, shacharit, jummah, choir rehearsal/practice, gottesdienst",
  },
  {
    name: "forInterest",
    errand: [-3, -1, -0.5, 0, -1],
    phrases: `book club/group/discussion, club meeting, guild, meetup, toastmasters, guest speaker, lecture, concert, exhibition, tasting, party, hike, yoga, meditation, potluck, trivia, comedy, dance, knitting, chess, gala, reception, celebration, writers, birding`,
  },
  {
    name: "notAnErrand",
    phrases:
      "arts/art council, council on aging, charcuterie/cheese/vision/cutting/paddle/ouija/diving/mood board, on board, across the board, after hours, happy hours, meeting point/place/spot/room/location/new/house, hard of hearing, best practice, sexual orientation, strength/dog/weight training, student recital/showcase/exhibition, registration required, registration is required, rsvp closed, closed toe/captions/captioning, behind closed doors, skate/bike/kayak/shoe rental",
  },
];
