import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import subsetFont from "subset-font";
import { root } from "./run.mjs";

const IONICONS = join(root, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");

/** Writes a font with only the icons whose names the app's source spells out, and returns its path. */
export async function writeIconFont() {
  const source = join(root, "mobile/src");
  const quoted = readdirSync(source, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap((name) => [...readFileSync(join(source, name), "utf8").matchAll(/(?<=")[a-z-]+(?=")/g)].flat());
  const glyphs = new Map(Object.entries(JSON.parse(readFileSync(join(IONICONS, "glyphmaps/Ionicons.json"), "utf8"))));
  const used = new Set(quoted.flatMap((name) => glyphs.get(name) ?? []));

  const file = join(root, "mobile/assets/generated/icons.ttf");
  const whole = readFileSync(join(IONICONS, "Fonts/Ionicons.ttf"));
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, await subsetFont(whole, String.fromCodePoint(...used), { targetFormat: "sfnt" }));
  return file;
}
