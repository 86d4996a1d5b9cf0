import { allTags, type Category } from "@meetup/contract";
import { fileUnder, memoized } from "../../infrastructure/memo";
import { wordRoot, wordsOf } from "../../infrastructure/searchText";

/** The categories in which a tag's words mean that tag, the one that suits it most first. */
type Taste = { categories: Category[]; words: string };

const MUSIC: Category[] = ["concert", "nightlife", "festival"];
const CLUB: Category[] = ["nightlife", "concert", "festival"];
const ARTS: Category[] = ["arts", "community", "festival", "other"];
const FOOD: Category[] = ["food", "festival", "community", "other"];
const SPORT: Category[] = ["sports", "community", "other"];
const PASTIME: Category[] = ["community", "nightlife", "arts", "food", "other"];

function inKind(categories: Category[], wordsByTag: Record<string, string>): [string, Taste][] {
  return Object.entries(wordsByTag).map(([tag, words]) => [tag, { categories, words }]);
}

const TASTES = new Map<string, Taste>([
  ...inKind(MUSIC, {
    jazz: "jazz bebop", rock: "rock grunge", pop: "pop", "hip-hop": "hiphop rap rapper", indie: "indie shoegaze",
    metal: "metal metalcore", classical: "symphony orchestra concerto opera philharmonic",
    folk: "folk bluegrass americana", soul: "soul funk motown", latin: "latin salsa bachata cumbia", punk: "punk",
  }),
  ...inKind(CLUB, { techno: "techno rave", house: "disco edm dj", vinyl: "vinyl" }),
  ...inKind(["nightlife", ...PASTIME, "concert"], {
    karaoke: "karaoke", dancing: "dance salsa tango bachata", quizzes: "quiz trivia",
  }),
  ...inKind(["festival"], { festivals: "festival fest fair" }),
  ...inKind(["comedy", ...PASTIME], { comedy: "comedy improv standup comedian" }),
  ...inKind(["film", ...ARTS], { film: "film movie cinema screening", anime: "anime manga cosplay" }),
  ...inKind(ARTS, {
    theatre: "theatre theater playhouse shakespeare", museums: "museum exhibition gallery",
    photography: "photography photo", painting: "paint watercolor watercolour sketch drawing", design: "design",
    books: "book author novel", poetry: "poetry poet poem", history: "history historic heritage",
    architecture: "architecture", fashion: "fashion", crafts: "knit crochet pottery sewing weaving crafting",
  }),
  ...inKind(FOOD, {
    cooking: "cook chef", baking: "bake bread pastry", "street-food": "food taco bbq", coffee: "coffee espresso",
    wine: "wine vineyard", "craft-beer": "beer brewery oktoberfest", "vegan-food": "vegan vegetarian",
    "alcohol-free": "sober mocktail",
  }),
  ...inKind(SPORT, {
    running: "run 5k 10k marathon", cycling: "cycling bike bicycle", hiking: "hike trail", climbing: "climb boulder",
    swimming: "swim", yoga: "yoga pilates", football: "football soccer", basketball: "basketball",
    tennis: "tennis", "winter-sports": "ski snowboard skate hockey",
  }),
  ...inKind(PASTIME, {
    "board-games": "boardgame tabletop chess mahjong game", "video-games": "esports arcade videogame",
    science: "science astronomy", technology: "technology tech coding", languages: "language spanish french",
    travel: "travel", volunteering: "volunteer cleanup", gardening: "garden", dogs: "dog puppy", cats: "cat kitten",
  }),
]); // prettier-ignore

const TAGS_BY_ROOT = new Map<string, string[]>();
for (const [tag, { words }] of TASTES) for (const word of wordsOf(words)) fileUnder(TAGS_BY_ROOT, wordRoot(word), tag);

const tagsOfRoots = (roots: string[]): string[] => roots.flatMap((root) => TAGS_BY_ROOT.get(root) ?? []);
const tagsInNames = memoized((names) => tagsOfRoots(wordsOf(names).map((word) => wordRoot(word))));
const genresInText = memoized((searchText) =>
  tagsOfRoots(searchText.split(" ")).filter((tag) => TASTES.get(tag)?.categories === MUSIC),
);

/** The tags that an event is about. Only a concert is judged by its description too, since a band's name says nothing. */
export function tagsOfEvent(category: Category, names: string, concertText: string | null): string[] {
  const found = [...tagsInNames(names), ...genresInText(concertText ?? "")];
  return found.filter((tag) => TASTES.get(tag)?.categories.includes(category));
}

/** A member's tags, and the category that each of them suits most. */
export type Tastes = { tags: ReadonlySet<string>; categories: ReadonlySet<Category> };

export function tastesOf(tagMask: bigint): Tastes {
  const tags = allTags.filter((_, bit) => (tagMask >> BigInt(bit)) & 1n).map(({ id }) => id);
  return { tags: new Set(tags), categories: new Set(tags.flatMap((tag) => TASTES.get(tag)?.categories[0] ?? [])) };
}
