import type { Cue } from "./cue";

const MINORS = "kid/kids/child/children/childrens/teen/teens/teenager/youth/tween/tweens";

/** Whether an event is for minors, or for parents with small children. */
export const CHILDREN: Cue[] = [
  {
    name: "forChildren",
    children: [8, 6, 3, 1, 5],
    phrases: `story time/hour, storytime, storyhour, toddler, preschool, preschooler, pre school/schooler/k, prek, kindergarten, kindergartner, kindergartener, tween, preteen, pre teen, infant, newborn, lapsit, lap sit, rhyme time, rhymetime, nursery rhyme, mother goose, baby time/rhyme/sign/yoga/music/play/bounce/lapsit/gym/group/wearing/massage/cafe, babytime, babywearing, book babies, tummy/circle time, playgroup, play group/date, playdate, stay and/n play, stay play, play and learn, play learn, sensory play/playtime, messy play, tot, tiny tot, little ones, early literacy/learning/learner/childhood/years/reader, earlyon, school age/aged, homeschool, homeschooler, homeschooling, home school, after school, afterschool, homework help/club, mommy/mom/mum/daddy/dad/parent/baby/caregiver/grownup and/n me, mommy/daddy/baby me, parent/mom/caregiver and baby/child/tot, parent/adult child, new mom/parent, stroller walk/strides/tour/fitness, parents night/morning out, daddy/father daughter, mother son, read to a/the dog/therapy, read with a dog, paws to/for read/reading, reading buddy/buddies, tail waggin, duplo, day/summer/break/holiday/vacation camp, pa/pd day, vacation bible school, vbs, sunday/hebrew/religious school, awana, cub/boy/girl scout, girl guides, scout troop, 4 h, little league, pee wee, peewee, junior/jr high/ranger/naturalist/varsity/chef/explorer/gardener/scientist/golf/tennis, middle/high schooler, trunk or treat, egg hunt, touch a truck, breakfast with santa, teddy bear picnic, young explorer/learner/scientist/naturalist/maker, little explorer/learner/scientist/reader/naturalist/sprout/maker/builder/chef/mover, girls who code, kindermusik, music together, kiddie, kiddo, childcare program, hora del cuento, cuentacuentos, para ninos, infantil, heure du conte, pour enfants, pour les enfants, tout petits, fur kinder, kindertheater, kinderkino, kinderkonzert, krabbelgruppe, bilderbuchkino, vorlesestunde, per bambini, very young, baby/babies and books/toddlers, wee read/one, tales for tots/twos, ones and twos, twos and threes, pajama/pyjama/bedtime stories, stories and songs/crafts, songs and stories, read to/with rover/dogs, bark for books, paws and pages, 1000 books, summer reading club, kinder club/prep, kindergarten readiness, ready for reading/school/kindergarten, little artist/hands/listener, mini maker/me, art start, youth hub, child and caregiver, childs play, kindergym, tumble/open tots, gymboree, bring your baby, babes in arms, parenting class/workshop/group/series/program, story and craft, story craft, student matinee, school matinee, cub pack, cub scouts, brownie troop, ^ troop, mothers morning/day out, confirmation class, first communion, youngest patrons/visitors/learners, beginning/emerging/early reader, homework hub/center/centre, take your kid/child`,
  },
  {
    name: "minorsActivity",
    children: [8, 6, 2.5, 2, 5],
    phrases: `${MINORS} club/night/day/hour/time/group/program/programming/class/classes/workshop/camp/craft/art/yoga/movie/book/advisory/council/lounge/hangout/space/room/drop/game/gaming/open/league/ministry/event/only/show/concert/party/dance/karaoke/volunteer/cafe/takeover/services,
      ${MINORS} theatre/theater/play/musical/film/chess/coding/lego/science/writing/cooking/fitness/swim/choir/sports/basketball/soccer/social/lab/studio/zone, boys/girls soccer/volleyball/basketball/golf/tennis/lacrosse/hockey/swimming/wrestling/cross/track/water/varsity/jv/flag,
      frozen/annie/aladdin/seussical/matilda/mermaid/shrek jr/kids`,
  },
  {
    name: "meantForMinors",
    children: [8, 6, 3, 0, 5],
    phrases: `for ${MINORS}/babies/youngsters/littles, for young/little/older children/kids/people, for middle/high/elementary school, your child/children/little/baby/toddler/preschooler/teen/kiddo,
      ${MINORS}/babies will/can/learn/explore, ${MINORS}/babies are invited, ${MINORS}/babies and their, ${MINORS} in grades, ${MINORS} ages/aged/age, calling all ${MINORS},
      their caregiver/grownup/grown, with a caregiver, parent or/and caregiver, parents and caregivers, families with young/children/kids, young children/audience, picture book, board book, fingerplay, finger play, songs and rhymes, rhymes and songs,
      ${MINORS} of all ages and their, for the very young, with their parent/parents/adult/families, parents and/with ${MINORS}/babies, ${MINORS} and parents/caregivers, your little one, with your ${MINORS}, ${MINORS} only, designed/geared for/towards/toward ${MINORS}/families, participating adult,
      adult per child, with an adult, middle/high school student/students/age, elementary student/students/age/aged, for 2s/3s/4s, little farmer/hands`,
  },
  {
    name: "minors",
    children: [4.5, 5, 1, 1.5, 4.5],
    phrases: `kids, children, teen, teenager, youth, baby, babies, elementary, middle/high school, ninos, enfants, kinder, jugendliche, bambini, jeunesse, kidz, ^ nursery, your kid, pokemon league`,
  },
  {
    name: "childish",
    children: [2.7, 2.5, 0.7, 0, 1.5],
    phrases: `family, families, kid, child, junior, jr, lego, puppet, slime, minecraft, roblox, pokemon, playtime, play time, sensory, stem, steam, littles, wiggle, bubbles, rhyme, stuffie, stuffed animal, pajama, pyjama, dinosaur, dino, princess, superhero, mermaid, unicorn, fairy, santa, trick or treat, scout, young adult, ya, back to school, read aloud, storybook, story walk, storywalk, phonics, tutoring, caregiver, parent, parenting, grownup, grown up, camper, nintendo, mario kart, smash bros, perler, music and movement, music movement, varsity, sat prep/practice, college essay/prep/application/admissions, jv, middle grade, young reader, robot, robotics, snap circuit, sphero, ozobot, magna tiles, keva, playdough, play dough/doh, anime club, coding club, funday, fun day, imagination, cartoon, disney, pixar, magician, balloon, stuffy, bounce, per child, boys and girls, summer reading,
      musical jr`,
  },
  {
    name: "familyProgramme",
    children: [5.5, 3, 1.8, 0, 2],
    phrases: `family day/fun/program/programming/workshop/craft/art/studio/yoga/movie/film/time/hour/play/swim/storytelling/tour/night/game/nature/science/saturday/sunday/series/matinee/music/drop, for families, lego club/time/builder/build/lab/challenge/night/play/free, pokemon club, puppet show/theater/theatre, stem/steam club/lab/saturday, prenatal, postnatal, childbirth, breastfeeding, lactation, la leche, family and children, youth/kids/children/child and family/families, youth/kids/children family/families, family chess/club/movies/crafts/event/concert/show/theatre/theater/activities, free play`,
  },
  {
    name: "childrensCharacters",
    children: [8.5, 5, 2.2, 0, 0],
    phrases: `bluey, peppa pig, paw patrol, sesame street, cocomelon, blippi, daniel tiger, baby shark, the wiggles, disney junior/jr, disney on ice, wild kratts, gabbys dollhouse, elephant and piggie, hungry caterpillar, elmo, dora the explorer, curious george, magic tree house, magic school bus, dr seuss, mo willems, dog man, pinkalicious, llama llama, goodnight moon, thomas the tank, kidz bop, raffi, laurie berkner, ms rachel`,
  },
  {
    // Libraries say so when their fun is for adults, and often do not when it is for children.
    name: "libraryFun",
    onlyIn: "libraryByDay",
    children: [2.2, 0, 1, 0, 0],
    phrases: `fun, craft, crafternoon, party, magic, magic show, bracelet, keychain, charm, beads, play, toy, stories, tales, animal, reptile, scavenger hunt, prizes, snacks, treats, costume,
      summer, end of summer, rated pg/g, animated, colour, color, anime, manga, tech station, read with/to, science experiment, maker monday, silly`,
  },
  {
    name: "libraryPastime",
    onlyIn: "libraryByDay",
    children: [-2, 0, -1, 0, 0],
    phrases:
      "knit, knitting, crochet, quilting, needlework, stitch, genealogy, mahjong, coffee, tea, socialize, socializing, conversation, discussion, skill level",
  },
  {
    name: "childrensPlace",
    children: [3, 4, 1, 4.5, 5],
    phrases: `childrens/kids museum/library/garden/department, teen/youth center/centre/zone, boys and girls club, boys girls club, storytime/story room, daycare, day care, montessori, pta, pto meeting, school district, unified school,
      high/middle/elementary school gym/gymnasium/stadium/field`,
  },
  {
    name: "school",
    children: [0, 0, 0, 0, 3],
    phrases: "public/community/city/county schools, charter/day/primary school, isd, usd",
  },
  {
    name: "forAdults",
    children: [-7, -4.5, -3, 0, -3],
    phrases: `for adults/grownups/seniors, for grown ups, adults only, adult social/only/program/class/craft/event/education/book/workshop/night/coloring/story/storytime/lego/league/summer/learner, older/younger adult,
      young professional, singles, speed dating, date night, byob, burlesque, valid id, fur erwachsene, para adultos,
      adult reader, for older/all adults`,
  },
  {
    name: "adults",
    children: [-5, -4.5, -0.7, 0, -3],
    phrases: `adult, senior, retiree,
      teacher, educator`,
  },
  {
    name: "forEveryone",
    children: [-2, -2.5, -1, 0, 0],
    phrases: `${MINORS} and/or adults, adults and/or ${MINORS}, ${MINORS} adults, young and old, general public, everyone, all ages, kids at heart, inner child`,
  },
  {
    name: "drinking",
    children: [-3, -1, -0.8, 0, 0],
    phrases: "beer, wine, cocktail, cash/full/open bar, happy hour, trivia",
  },
  {
    // These tell parents that they may bring a child, or are names and idioms. They only hide the cues inside them.
    name: "notAnAudience",
    phrases: `family/kid/child/kids friendly, whole/entire family, friends and/or family, family and/or friends, family owned/run/farm/band/foundation/business/style/tree/recipe/member/reunion/drama/secret,
      free/fun/activities/activity/games/crafts/admission/tickets/suitable/appropriate/recommended/intended for ${MINORS}, ${MINORS} under/free/eat/welcome/admitted/must/menu/ticket/activities/area,
      ${MINORS} are welcome/free, ${MINORS} 12/10/5 and, no ${MINORS}, baby boomer/grand/back/blue, tater tot, kid rock/cudi, sonic youth, new kids, cold war kids, kids in the hall, youth lagoon, as a child/kid/teen/teenager,
      high school musical/reunion/sweetheart/diploma, childrens hospital/author/book/literature, steam engine/train/whistle, junior league, king jr, addams family,
      family friends`,
  },
];
