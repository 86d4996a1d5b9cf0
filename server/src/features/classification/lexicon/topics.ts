import type { Cue, Points } from "./cue";

// "Kids" beside an activity is an audience. Alone it may be a band.
const ACTIVITY: { children: Points } = { children: [2, 0, 0, 0, 0] };

/** What an event is about. */
export const TOPICS: Cue[] = [
  {
    name: "concert",
    leans: { concert: 4 },
    phrases: `concert, live music/band/jazz/blues, music event/series/night, musicevent, recital, symphony, orchestra, philharmonic,
      quartet, quintet, sextet, trio, choir, chorale, chamber music/orchestra/players, album/ep/record/cd release, songwriter,
      tribute band/show/night, cover band, big/string/brass/jam/house band, jam/irish/trad/celtic session, open jam, bluegrass, jazz,
      acoustic, unplugged, a cappella, acapella, dueling piano, the music/songs of, battle of the bands, sing along, singalong,
      wind ensemble, concerto, sonata, requiem, cantata, oratorio, evensong, carillon, masterworks, gig, hootenanny, listening party,
      konzert, concierto, concerto, musik, musique, musica, muziek, koncert, konsert, orchester, orchestre, orquesta, chor`,
  },
  {
    name: "music",
    leans: { concert: 2.2 },
    phrases: `music, band, duo, ensemble, chorus, singer, musician, vocalist, guitar, guitarist, piano, pianist, violin, violinist, cello,
      cellist, fiddle, banjo, mandolin, ukulele, saxophone, saxophonist, trumpet, flute, harp, organist, percussion, drummer, bassist,
      soprano, tenor, baritone, conductor, composer, blues, folk, americana, indie, punk, metal, hardcore, reggae, ska, funk, soul, r b,
      hip hop, rap, rapper, gospel, classical, baroque, rock n/and roll, rock roll, classic/indie/alt/hard/folk/southern/punk rock,
      honky tonk, rockabilly, zydeco, mariachi, klezmer, afrobeat, shoegaze, grunge, album, grammy, billboard, spotify, bandcamp,
      tribute, jam, open mic/mike/stage, songs, songwriting, vocals, setlist, frontman, mozart, beethoven, bach, brahms, chopin, vivaldi,
      tchaikovsky, mahler, handel, dvorak, beatles, grateful dead, elvis, motown, drum circle, singing, bandstand`,
  },
  {
    name: "billing",
    leans: { concert: 1.2 },
    phrases: `w, feat, ft, featuring, special guest, with support, live, live at/in/on, world/anniversary/farewell/american/us/fall/summer/spring/winter tour,
      the tour, tour 2025/2026/2027/2028/2029/2030, an evening with, and/n friends, and the, doors, standing room, seated show, presents,
      rock, country, pop, sounds, sessions, brothers, boys, all ages show, no cover, headliner, opener, sold out`,
  },
  {
    name: "nightlife",
    leans: { nightlife: 4 },
    phrases: `nightlife, club night, clubnight, clubbing, dj, djs, deejay, rave, disco, karaoke, dance party/night/floor, dancefloor, burlesque,
      drag, drag show/queen/king/brunch/bingo, techno, house music, deep/tech house, edm, dubstep, drum and/n bass, dance electronic,
      afterparty, after party, bar/pub crawl, ladies night, latin/salsa/bachata/emo/goth/80s/90s/2000s/reggaeton/throwback night/nite/party,
      open decks, vinyl night, day/rooftop/boat/halloween/costume party, reggaeton, perreo, amapiano, dancehall, fetish, kink, go go, soiree dansante, tanzparty`,
  },
  {
    name: "socialDance",
    leans: { nightlife: 2, community: 1.2, sports: 0.8, arts: 0.5 },
    phrases: `salsa, bachata, kizomba, zouk, tango, milonga, lindy hop, west/east coast swing, two step, ballroom, dancing,
      swing/contra/square/line/social/ecstatic/folk/country/tea/barn/ballroom/latin dance/dancing, dance social, ceilidh, hoedown`,
  },
  {
    name: "party",
    leans: { nightlife: 1.2, community: 0.6, festival: 0.4 },
    phrases: "party, bash, late night, after dark, masquerade, prom, soiree, cabaret",
  },
  {
    name: "festival",
    leans: { festival: 4.5 },
    children: [-2, -0.5, -0.5, 0, 0],
    errand: [-2, 0, 0, 0, 0],
    phrases: `festival, fest, carnival, parade, street/county/state/town/harvest/fall/spring/country/renaissance/community/agricultural fair,
      faire, oktoberfest, octoberfest, block/street party, fiesta, powwow, pow wow, fireworks, jamboree, mardi gras, open streets, porchfest,
      comic con, comicon, tree lighting, night/holiday/christmas market, stadtfest, strassenfest, volksfest, sommerfest, weihnachtsmarkt, feria, fete, kermesse`,
  },
  {
    name: "celebration",
    leans: { festival: 1.5, community: 1 },
    phrases: `fair, celebration, annual, expo, convention, pride, homecoming, heritage/founders/harvest/community day/weekend, first/final friday, vendors,
      corn maze, pumpkin patch, hayride, car/auto/air show, cruise in, diwali, lunar new year, mid autumn, juneteenth, dia de los muertos, jubilee`,
  },
  {
    name: "comedy",
    leans: { comedy: 5 },
    phrases: `comedy, comedyevent, comedian, comedienne, stand up, standup, improv, sketch show, roast battle, comedy open mic, open mic comedy,
      comedy festival/fest/jam/tour, kabarett, comedia, humour, humoriste`,
  },
  {
    name: "laughter",
    leans: { comedy: 1.5 },
    phrases:
      "laugh, laughter, funny, funniest, hilarious, joke, comic, comedic, netflix special, snl, tonight show, podcast, satire",
  },
  {
    name: "stage",
    leans: { arts: 3.5 },
    phrases: `theatre, theater, theaterevent, theatrical, musical, the musical, opera, operetta, ballet, broadway, playwright, shakespeare, a play, new play, the play, play by,
      one/two act, staged/play reading, monologue, drama, tony award, music and lyrics, choreography, choreographer, danceevent, dance company/performance/theatre/theater,
      contemporary/modern dance, circus, cirque, magic show, magician, illusionist, performing arts, performance art, murder mystery, nutcracker, hamlet, macbeth,
      teatro, schauspiel, oper, spectacle`,
  },
  {
    name: "visualArt",
    leans: { arts: 3.2 },
    phrases: `art, artwork, exhibition, exhibitionevent, exhibit, gallery, museum, visual/fine art, visualartsevent, opening/closing/artist/artists reception, artist/gallery/curator/art talk,
      gallery/museum/studio/exhibition/highlights/docent/collection tour, curator, curatorial, art walk/show/crawl/fair, open studio, sculpture, mural, portrait,
      photography, photographer, photo walk, retrospective, on view, ausstellung, vernissage, kunst, exposition, exposicion, arte, mostra`,
  },
  {
    name: "making",
    leans: { arts: 3, community: 1 },
    confirms: ACTIVITY,
    phrases: `paint, painting, watercolor, watercolour, acrylic, drawing, sketching, plein air, pottery, ceramic, clay, wheel throwing, printmaking, printing, linocut,
      collage, mosaic, calligraphy, craft, crafting, crafternoon, crafter, knit, knitting, knitter, crochet, quilt, quilting, quilter, sewing, sew, stitch, stitching, embroidery,
      needlework, weaving, felting, fiber/fibre art, yarn, jewelry, jewellery, beading, stained glass, glassblowing, glass blowing, woodworking, woodturning, carving,
      blacksmithing, origami, zine, bookbinding, papermaking, scrapbooking, macrame, wreath, flower/floral arranging, ikebana, coloring, colouring, diy, make your own,
      paint and/n sip, sip and/n paint, candle/card/soap making, mending, dyeing`,
  },
  {
    name: "letters",
    leans: { arts: 2.4, community: 1.4 },
    phrases: `poetry, poet, poem, poetry open mic, spoken word, slam, literary, literaryevent, literature, author, book launch/signing/release/talk/tour, novelist, memoir,
      writer, writing, write, storytelling, storyteller, lesung`,
  },
  {
    name: "culture",
    leans: { arts: 1 },
    phrases:
      "artist, dance, dancer, performance, creative, culture, cultural, design, fashion, architecture, reading, matinee, directed by, audition, studio",
  },
  {
    name: "film",
    leans: { film: 4.5 },
    phrases: `film, movie, cinema, screening, screeningevent, documentary, double feature, film festival/fest/series/club/society, movie night, short film, 35mm, 70mm, 16mm,
      4k restoration, imax, on screen, flick, drive in, kino, cine, pelicula`,
  },
  {
    name: "filmCredits",
    leans: { film: 1.5 },
    phrases:
      "filmmaker, starring, subtitles, rated r/pg, pg 13, runtime, run/running time, dir, dcp, popcorn, anime, cinematic, trailer, oscar, sundance, cannes",
  },
  {
    name: "sport",
    leans: { sports: 4.2 },
    confirms: ACTIVITY,
    phrases: `sport, sportsevent, athletic, football, soccer, basketball, baseball, softball, volleyball, hockey, tennis, rugby, cricket, lacrosse, golf, pickleball, badminton,
      ping pong, wrestling, boxing, mma, ufc, wwe, roller derby, rodeo, gymnastics, cross country, track and field, track field, swimming, swim, water polo, rowing, regatta,
      fencing, archery, bowling, curling, skating, skate, skiing, dodgeball, kickball, frisbee, cornhole, bocce, racing, motocross, nascar, monster truck/jam, equestrian,
      martial art, karate, judo, jiu jitsu, taekwondo, self defense/defence, nba, nhl, nfl, mlb, mls, wnba, ncaa, fc, open gym, fussball, futbol, deporte`,
  },
  {
    name: "exercise",
    leans: { sports: 4 },
    confirms: ACTIVITY,
    phrases: `yoga, pilates, fitness, zumba, barre, tai chi, taichi, qigong, qi/chi gong, workout, exercise, aerobics, hiit, crossfit, bootcamp, cardio, strength training,
      jazzercise, stretching, marathon, 5k, 10k, triathlon, parkrun, run/running/walking club/group, fun/group/trail/social run, runner, hike, hiking, hiker, backpacking,
      cycling, cyclist, bike/group/bicycle/gravel ride, biking, bicycle, bicycling, kayak, kayaking, canoe, canoeing, paddle, paddling, paddleboard, stand up paddle/paddleboard/paddleboarding,
      sailing, rafting, climbing, rock climbing, bouldering, snowshoe, orienteering, wanderung, lauf`,
  },
  {
    name: "contest",
    leans: { sports: 1.8 },
    phrases:
      "vs, versus, tournament, invitational, championship, league, playoff, scrimmage, race, run, running, walk, walking, ride, bike, trail, miles, km, pace, elevation, trailhead, stroll, fishing, camping, stretch, mens",
  },
  {
    name: "food",
    leans: { food: 3.6 },
    phrases: `food, foodevent, tasting, dinner, brunch, supper, culinary, cooking, cook off, cookoff, baking, chef, dining, bbq, barbecue, cookout, wine, whiskey, whisky, bourbon,
      tequila, mezcal, sake, cocktail, mixology, sommelier, pairing, beer release/dinner, tap takeover, craft beer, afternoon/high tea, tea ceremony, fish fry, pancake breakfast,
      oyster, crawfish, clambake, pig roast, taste of, restaurant week, farm to table, charcuterie, sourdough, fermentation, canning, cuisine, food truck rally/rodeo/festival,
      brewery/winery/distillery/food tour, weinprobe, degustation, cata, gastronomia`,
  },
  {
    name: "farmersMarket",
    leans: { food: 4, community: 2 },
    sensitive: [-3, 0, 0, 0, 0],
    children: [-3, 0, 0, 0, 0],
    errand: [-3, 0, 0, 0, 0],
    phrases: "farmers/farmer/farm/tailgate/growers/green/produce market, greenmarket, farm stand, wochenmarkt",
  },
  {
    name: "fare",
    leans: { food: 1.4, community: 0.3 },
    phrases:
      "drink, beer, brew, cider, pint, lunch, breakfast, coffee, tea, pizza, taco, burger, cheese, chocolate, ice cream, dessert, pasta, sushi, dumpling, chili, pie, feast, potluck, picnic, menu, recipe, eat, vegan, cookbook, happy hour, delicious",
  },
  {
    name: "pastime",
    leans: { community: 4 },
    confirms: ACTIVITY,
    phrases: `trivia, quiz, bingo, music bingo/trivia, movie trivia, game/games/gaming night/day/club/afternoon, board/card/tabletop/video game/gaming, boardgame, tabletop, chess, scrabble,
      mahjong, mah jong/jongg, mahjongg, bridge club, euchre, canasta, cribbage, poker, dungeons, d d, dnd, rpg, magic the gathering, puzzle, jigsaw, scavenger hunt,
      book club/group/discussion, bookclub, reading group/circle, language exchange, conversation circle/group/club/table, genealogy, family history, toastmasters, repair cafe, spieleabend, stammtisch`,
  },
  {
    name: "mingling",
    leans: { community: 3 },
    errand: [-1.5, 0, 0, 0, 0],
    phrases:
      "meetup, meet up, networking, mixer, mingle, social, singles, speed dating/friending, hangout, get together, business after hours, new friends, coworking, hackathon, demo/pitch night, reunion",
  },
  {
    name: "learning",
    leans: { community: 2.8 },
    phrases: `lecture, talk, seminar, conference, symposium, colloquium, summit, forum, panel, keynote, speaker, discussion, fireside chat, lunch and learn, lunch learn, education, educational,
      educationevent, businessevent, socialevent, business, entrepreneur, startup, founder, ai, tech, technology, developer, coding, data, science, research, professor, philosophy, history, historical,
      politics, climate, finance, investing, marketing, leadership, civic, walking/history/ghost/cemetery/guided/historic/garden/farm/house tour, vortrag, charla, conferencia`,
  },
  {
    name: "lesson",
    leans: { community: 1.3, arts: 0.5 },
    confirms: ACTIVITY,
    phrases:
      "workshop, class, classes, course, lesson, intro/introduction to, 101, how to, learn, beginner, basics, club, group, program, game, gaming, lab, camp, activity, activities",
  },
  {
    name: "neighbours",
    leans: { community: 2.8 },
    phrases: `community, volunteer, volunteering, cleanup, clean up, workday, work day/party, planting, stewardship, fundraiser, fundraising, gala, luncheon, auction, charity, rally, protest, vigil,
      open house, grand opening, ribbon cutting, market, flea, bazaar, swap, yard/garage/rummage/book/plant/estate sale, neighborhood, neighbourhood, ceremony, awards, meeting, flohmarkt`,
  },
  {
    name: "nature",
    leans: { community: 2.4, sports: 0.8 },
    phrases:
      "bird, birding, birdwatching, bird/nature/tree walk, nature, naturalist, wildlife, wildflower, native plant, garden, gardening, gardener, pollinator, butterfly, mushroom, foraging, compost, composting, ecology, conservation, ranger, astronomy, stargazing, star party, telescope",
  },
  {
    name: "spirit",
    leans: { community: 3, sports: 0.6 },
    phrases:
      "meditation, mindfulness, sound bath/healing/meditation, breathwork, reiki, wellness, spiritual, tarot, astrology, psychic, retreat, dharma, buddhist, buddhism, prayer, bible, faith, interfaith, forest bathing",
  },
];
