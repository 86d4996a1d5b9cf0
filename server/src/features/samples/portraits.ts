import sharp from "sharp";

const GROUNDS = ["#FDE68A", "#BFDBFE", "#BBF7D0", "#FBCFE8", "#DDD6FE", "#FED7AA", "#A5F3FC"];
const SKINS = ["#E8B48F", "#9A633F", "#F3CFB3", "#C68A5B", "#6F452C"];
const HAIRS = ["#3F2A1D", "#111827", "#B45309", "#4B5563"];
const SHIRTS = ["#2563EB", "#16A34A", "#111827", "#DC2626", "#7C3AED", "#0F766E"];
const HAIR_BEHIND = [
  '<ellipse cx="300" cy="320" rx="158" ry="185"/>',
  '<ellipse cx="300" cy="285" rx="132" ry="125"/>',
  '<circle cx="300" cy="290" r="172"/>',
];

function pick(choices: readonly string[], number: number): string {
  return choices[number % choices.length] ?? "";
}

/** A faceless drawing, which nobody could take for a real person. `take` changes the ground and the shirt. */
export function drawPortrait(person: number, take: number): Promise<Buffer> {
  const [skin, hair] = [pick(SKINS, person), pick(HAIRS, person)];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="750">
    <rect width="600" height="750" fill="${pick(GROUNDS, person + 3 * take)}"/>
    <g fill="${hair}">${pick(HAIR_BEHIND, person)}</g>
    <path d="M40 750C50 600 140 535 300 535S550 600 560 750Z" fill="${pick(SHIRTS, person + take)}"/>
    <rect x="254" y="430" width="92" height="140" rx="46" fill="${skin}"/>
    <ellipse cx="300" cy="345" rx="114" ry="136" fill="${skin}"/>
    <path d="M180 330C170 215 240 190 300 190S430 215 420 330C370 315 320 290 285 250C260 290 225 315 180 330Z" fill="${hair}"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 92 }).toBuffer();
}
