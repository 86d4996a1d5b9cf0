import { ACTIVITIES } from "./activities";
import { CHILDREN } from "./children";
import type { Cue } from "./cue";
import { ERRANDS } from "./errands";
import { PLACES } from "./places";
import { SENSITIVE } from "./sensitive";
import { SHOWS } from "./shows";

export { concernBit, CONCERNS, FIELDS, type Concern, type Cue, type Field, type Setting } from "./cue";

/** These suggest that a text states ages. Searching for those is slower than reading it. */
export const AGE_WORDS: Cue = {
  name: "ageWords",
  phrases: `age, aged, grade, grader, gr, k, year/years/month old, years of age, yr, yrs, months, mos, and under,
    for readers/students/players/dancers/skaters/learners, birth, 18/19/21 and/or up/over/older/above,
    18/19/21 years, u8, u9, u10, u11, u12, u13, u14, u15, u16, u17, u18`,
};

export const CUES: Cue[] = [...SHOWS, ...ACTIVITIES, ...PLACES, ...CHILDREN, ...SENSITIVE, ...ERRANDS, AGE_WORDS];
