import type { Cue } from "./cue";

const CHURCHES = `church, parish, chapel, cathedral, congregation, synagogue, mosque, fellowship hall, methodist,
  baptist, lutheran, presbyterian, episcopal, unitarian, umc, ministry, ministries`;

const KINDS: Cue[] = [
  {
    name: "musicVenue",
    leans: { concert: 3 },
    phrases: `music hall/room/club/center/centre/venue/park, concert/recital/symphony hall, listening room,
      jazz club/bar/bistro, ballroom, amphitheater, amphitheatre, bandshell, band shell, records, opry, roadhouse,
      school of music, conservatory of music, songkick, bandsintown, live nation, konzerthaus, philharmonie`,
  },
  {
    name: "bar",
    leans: { concert: 1.6, nightlife: 0.6, food: 0.3 },
    children: [0, 0, 0, -2, -1],
    sensitive: [0, 0, 0, -2, -1],
    phrases: `bar, pub, tavern, saloon, lounge, taproom, tap room/house, taphouse, alehouse, ale house, brewery,
      brewing, brewhouse, brewpub, beer garden, biergarten, cidery, distillery, winery, vineyard, cellar, speakeasy,
      casino, cantina, public house`,
  },
  {
    name: "nightclub",
    leans: { nightlife: 2.5, concert: 0.8 },
    children: [0, 0, 0, -3, -3],
    phrases: `nightclub, night/dance club, discotheque`,
  },
  {
    name: "comedyClub",
    leans: { comedy: 5 },
    phrases: `comedy club/bar/theater/theatre/cellar/attic/works/zone/store/lounge, funny bone, laugh factory, chuckle,
      laughs, improv theater/theatre`,
  },
  {
    name: "playhouse",
    leans: { arts: 3 },
    phrases: `playhouse, players, repertory, rep, black box, theatre/theater/stage company,
      community/little/civic theatre/theater`,
  },
  {
    // Old theatres host bands, comedians and films as often as plays.
    name: "hall",
    leans: { concert: 1.4, arts: 1, comedy: 0.4, film: 0.3 },
    phrases: `theatre, theater, auditorium, opera house, performing arts, stage, pavilion, coliseum, arena, palace`,
  },
  {
    name: "gallery",
    leans: { arts: 2 },
    phrases: `gallery, galleries, museum, art/arts center/centre/council/guild/league, studio, atelier, galerie,
      museo, musee`,
  },
  {
    name: "cinema",
    leans: { film: 3.5 },
    phrases: `cinema, cinematheque, cineplex, movie theater/theatre/house, picture house,
      film center/centre/society, drive in, screening room, drafthouse, kino`,
  },
  {
    name: "ground",
    leans: { sports: 2.2 },
    phrases: `stadium, ballpark, field, fieldhouse, gym, gymnasium, rink, speedway, raceway, golf course/club,
      pool, aquatic, natatorium, sports complex/center/centre, trailhead, stadion`,
  },
  {
    name: "eatery",
    leans: { food: 1.2 },
    phrases: `restaurant, kitchen, bistro, grill, bakery, eatery, diner, trattoria, steakhouse, pizzeria, cafe,
      orchard`,
  },
  {
    name: "bookshop",
    leans: { arts: 1.5, community: 1 },
    phrases: `books, bookstore, bookshop, booksellers, book shop/store`,
  },
  {
    name: "outdoors",
    leans: { community: 1, sports: 0.8 },
    phrases: `park, preserve, arboretum, botanical, botanic, nature center/centre, conservancy, land trust,
      audubon, forest, greenway, sierra club, wildlife, riverkeeper, watershed`,
  },
  {
    name: "library",
    leans: { community: 1.6, arts: 0.4 },
    confirms: { children: [0, 0, 0, 1.5, 1.5], sensitive: [0, 0, 0, 0.5, 0.5], errand: [0, 0, 0, 1, 1] },
    phrases: `library, libraries, branch, bibliothek, bucherei, bibliotheque, biblioteca`,
  },
  {
    name: "communityHall",
    leans: { community: 1.3 },
    confirms: { children: [0, 0, 0, 1, 1], sensitive: [0, 0, 0, 1, 1], errand: [0, 0, 0, 0.5, 0.5] },
    phrases: `community/recreation/rec/senior center/centre, parks and recreation/rec, ymca,
      ywca, jcc, grange, legion, lgbt/lgbtq/pride/wellness center/centre, ${CHURCHES}`,
  },
  { name: "church", phrases: CHURCHES },
  {
    name: "hospital",
    phrases: `hospital, health, healthcare, medical, clinic, cancer center/centre/institute, hospice, infirmary`,
  },
  {
    name: "aidAgency",
    phrases: `social/human/family/community/immigrant/refugee/disability services, community action, catholic charities,
      rescue/gospel mission, outreach center/centre, recovery center/centre/community, counseling center/centre`,
  },
  {
    name: "club",
    leans: { community: 1 },
    phrases: `chamber of commerce, association, society, alliance, foundation, coalition`,
  },
  {
    name: "campus",
    leans: { community: 1 },
    confirms: { errand: [0, 0, 0, 0.5, 1] },
    phrases: `university, college, campus, department, faculty, institute, school of`,
  },
];

/** What a venue's or a host's name says of its events. */
export const PLACES: Cue[] = KINDS.map((kind) => ({ ...kind, isPlace: true }));
