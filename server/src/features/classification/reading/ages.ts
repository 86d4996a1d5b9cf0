/** Whom the stated ages let in. `fromChildhood` is "5 and up": a child's age, with no upper end. */
export type StatedAges = { group: "minors" | "fromChildhood" | "adults"; text: string };

const TO = String.raw`-? ?(?:-|–|—|to|through|thru|and|&) ?`;
const UNIT = String.raw`(?: ?(?:months?|mos?\.?|years?|yrs?\.?))?`;
const AGES = String.raw`\bage[sd]?(?: group| range)?:? ?\(?`;
const UPWARDS = String.raw` ?(?:\+|(?:years? )?(?:and|&|or) (?:up|over|older|above))`;
const YOUNG =
  "(?:child(?:ren)?|kids?|teens?|youth|boys|girls|students|readers|players|dancers|skaters|learners|campers)";
const GRADE = String.raw`(?:pre-?k|[jst]?k|\d\d?(?:st|nd|rd|th)?)`;

const STATEMENT = new RegExp(
  [
    String.raw`(?:${AGES}|\b${YOUNG} \(?(?=\d\d?${TO}\d\d?\b(?![:/]| ?[ap]\.?m\b)))(?:birth|\d\d?(?:\.5)?)${UNIT}${TO}(?<upTo>\d\d?)\b(?<inMonths> ?mo)?`,
    String.raw`\b(?:birth|\d\d?)${UNIT}${TO}(?:age )?(?<upToYears>\d\d?)[ -]?(?:(?:years?|yrs?)(?:[ -]olds?| of age|\)|$)|(?<months>months?(?:[ -]old|[).]|$)))`,
    String.raw`\bbirth${TO}(?:age )?(?<fromBirth>\d\d?)\b`,
    String.raw`(?:${AGES}|(?:^|[.(] ?))(?<upToAge>\d\d?) (?:and|&|or) (?:under|younger)`,
    String.raw`\b(?:through|until) age (?<untilAge>\d\d?)\b`,
    String.raw`${AGES}(?<from>\d\d?)${UPWARDS}`,
    String.raw`\b(?<adult>18|19|21)${UPWARDS}`,
    String.raw`(?<bare>\((?:[2-9]|1[0-5]) ?[-–] ?(?:[6-9]|1[0-8])\))`,
    String.raw`(?<school>\bk ?[-–] ?\d\d?\b|\b(?:grades?|gr\.) ?${GRADE}\b(?:${TO}${GRADE}\b)?|\b\d\d?(?:st|nd|rd|th)[ -]grade(?:rs?)?\b|\bu(?:[89]|1[0-8])\b)`,
  ].join("|"),
  "gi",
);

// "Free for ages 3-12" and "ages 12-15 need an adult" are terms of entry to something for everyone.
const TERMS_BEFORE = /(?:[$€£]\d[\d.]* ?|free |under |admission |tickets? |discount )(?:for |per |\/ ?)?(?:\w+ )?\(?$/i;
const TERMS_AFTER = /^[^.\n]{0,12}?(?:[$€£] ?\d|\bfree\b|\bmust\b|\baccompan|\bneed\b|\brequire|\bwelcome\b)/i;
// With teenagers this too is a term of entry. "Ages 2-4 with an adult" is an audience.
const ESCORTED = /^[^.\n]{0,12}?\bwith (?:an? )?(?:adult|parent|guardian)/i;
const OLDEST_CHILD = 12;
const NUMBERS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen".split(
    " ",
  );
const NUMBER_WORD = new RegExp(String.raw`\b(?:${NUMBERS.join("|")})\b`, "gi");
const OLDEST_MINOR = 19;

function groupOf(found: Record<string, string | undefined>): StatedAges["group"] | undefined {
  if (found.school || found.fromBirth || found.inMonths || found.months) return "minors";
  // "(8-12)" may as well be hours.
  if (found.bare) return "fromChildhood";
  const oldest = Number(found.upTo ?? found.upToYears ?? found.upToAge ?? found.untilAge);
  if (oldest) return oldest <= OLDEST_MINOR ? "minors" : "adults";
  const youngest = Number(found.from ?? found.adult);
  return youngest >= 16 ? "adults" : youngest <= 10 ? "fromChildhood" : undefined;
}

/** The ages or school grades that a text says an event is for. */
export function agesIn(written: string): StatedAges[] {
  const text = written.replace(NUMBER_WORD, (word) => String(NUMBERS.indexOf(word.toLowerCase()) + 1));
  const stated: StatedAges[] = [];
  for (const match of text.matchAll(STATEMENT)) {
    const group = groupOf(match.groups ?? {});
    const after = text.slice(match.index + match[0].length).slice(0, 40);
    const isOfChildren = Number(match.groups?.upTo ?? match.groups?.upToYears) <= OLDEST_CHILD;
    const isTerms =
      TERMS_BEFORE.test(text.slice(Math.max(0, match.index - 30), match.index)) ||
      TERMS_AFTER.test(after) ||
      (!isOfChildren && ESCORTED.test(after));
    if (group && (group === "adults" || !isTerms) && !stated.some((earlier) => earlier.group === group))
      stated.push({ group, text: match[0] });
  }
  return stated;
}
