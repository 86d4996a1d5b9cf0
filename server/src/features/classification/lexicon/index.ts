import { CHILDREN } from "./children";
import type { Cue } from "./cue";
import { ERRANDS } from "./errands";
import { PLACES } from "./places";
import { SENSITIVE } from "./sensitive";
import { TOPICS } from "./topics";

export { concernBit, CONCERNS, FIELDS, type Concern, type Cue, type Field, type Setting } from "./cue";

/** Only a text with one of these is searched for ages, which is slower than reading it. */
export const AGE_WORDS: Cue = {
  name: "ageWords",
  phrases: `age, aged, grade, grader, gr, k, year/years/month old, years of age, yr, months, mos, birth, 18, 19,
      21, u8, u9, u10, u11, u12, u13, u14, u15, u16, u17, u18`,
};

export const CUES: Cue[] = [...TOPICS, ...PLACES, ...CHILDREN, ...SENSITIVE, ...ERRANDS, AGE_WORDS];
