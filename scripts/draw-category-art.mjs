// Redraws server/data/art, the public pages' picture of an event that has none: npx tsx scripts/draw-category-art.mjs
import { mkdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { artwork, palette } from "../mobile/src/constants/tokens.ts";
import { CATEGORIES } from "../mobile/src/features/events/services/categories.ts";
import { root } from "./run.mjs";

const icons = join(root, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");
const glyphs = JSON.parse(await readFile(join(icons, "glyphmaps/Ionicons.json"), "utf8"));
const folder = join(root, "server/data/art");
await mkdir(folder, { recursive: true });

for (const [category, [from, to]] of Object.entries(artwork)) {
  // The size that link previews ask for.
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <linearGradient id="fill" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="1200" height="630" fill="url(#fill)"/>
  </svg>`;
  const text = `<span color="${palette.onDark}">${String.fromCodePoint(glyphs[CATEGORIES[category].icon])}</span>`;
  const icon = { text, font: "Ionicons 250", fontfile: join(icons, "Fonts/Ionicons.ttf"), rgba: true };
  await sharp(Buffer.from(ground))
    .composite([{ input: { text: icon } }])
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(join(folder, `${category}.jpg`));
}
