// Redraws the pictures in mobile/assets and mobile/public. Run it after changing the mark or the palette: npx tsx scripts/draw-icons.mjs
import { join } from "node:path";
import sharp from "sharp";
import { palette } from "../mobile/src/constants/tokens.ts";
import { root } from "./run.mjs";

// A ticket around the origin, 100 long: a notch in each end, and a perforation before its stub.
const OUTLINE =
  "M-42-29H42a8 8 0 0 1 8 8V-10a10 10 0 0 0 0 20V21a8 8 0 0 1-8 8H-42a8 8 0 0 1-8-8V10a10 10 0 0 0 0-20V-21a8 8 0 0 1 8-8Z";
const PERFORATION = [-21.5, -8.75, 4, 16.75].map((y) => `M17 ${y}a2.4 2.4 0 0 1 4.8 0v4.75a2.4 2.4 0 0 1-4.8 0Z`);

/** `scale` is the ticket's length as a share of the side. Without `corner` there is no blue ground. */
const PICTURES = {
  "assets/icon": { side: 1024, scale: 0.62, corner: 0 },
  // Launchers may crop all but the middle 61%.
  "assets/adaptive-icon": { side: 1024, scale: 0.44 },
  "assets/notification-icon": { side: 96, scale: 0.86 },
  "assets/splash": { side: 512, scale: 0.62, corner: 26 },
  "assets/favicon": { side: 48, scale: 0.72, corner: 22 },
  "public/icons/any-192": { side: 192, scale: 0.66, corner: 22 },
  "public/icons/any-512": { side: 512, scale: 0.66, corner: 22 },
  "public/icons/maskable-512": { side: 512, scale: 0.58, corner: 0 },
  "public/icons/touch-180": { side: 180, scale: 0.62, corner: 0 },
};

for (const [name, { side, scale, corner }] of Object.entries(PICTURES)) {
  const ground = `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${palette.primary}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-50 -50 100 100">
    ${corner === undefined ? "" : ground}
    <path transform="rotate(-45) scale(${scale})" fill="${palette.onDark}" fill-rule="evenodd" d="${OUTLINE}${PERFORATION.join("")}"/>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await (corner === 0 ? picture.removeAlpha() : picture).toFile(join(root, `mobile/${name}.png`));
}
