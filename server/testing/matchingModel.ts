import type { Decision, Gender, ShowMe } from "@meetup/contract";

export type ModelMember = {
  gender?: Gender;
  age: number;
  showMe: ShowMe;
  maxAge?: number;
  onlyPeopleIWouldSee?: boolean;
  status: "active" | "suspended" | "deleted";
};

type Swipe = { from: number; to: number; event: number; decision: Decision; day: number };
type Match = { pair: number[]; event: number; active: boolean };

const GENDER_SOUGHT = { women: "woman", men: "man", nonbinary: "nonbinary" };

/** The rules of docs/matching.md in plain lists, with members and events as numbers. A refusal is its error code. */
export class MatchingModel {
  day = 0;
  cancelled = new Set<number>();
  marks = new Map<string, { hidden: boolean }>();
  blocks = new Set<string>();
  swipes: Swipe[] = [];
  lastPass = new Map<number, Swipe>();
  matches: Match[] = [];

  constructor(
    readonly members: ModelMember[],
    readonly startDays: number[],
  ) {}

  closed(event: number) {
    if (this.cancelled.has(event)) return "event_cancelled";
    return this.day > this.startDays[event] ? "event_past" : undefined;
  }

  barred(who: number, event: number) {
    return this.closed(event) ?? (this.marks.has(`${who} ${event}`) ? undefined : "interest_required");
  }

  wouldSee(who: number, other: number) {
    const { showMe, maxAge = Infinity } = this.members[who];
    const { gender, age } = this.members[other];
    return (showMe === "everyone" || !gender || GENDER_SOUGHT[showMe] === gender) && age <= maxAge;
  }

  swipeInForce(from: number, to: number) {
    return this.swipes.find(
      (swipe) => swipe.from === from && swipe.to === to && (swipe.decision === "like" || this.day < swipe.day + 30),
    );
  }

  matchesBetween(who: number, other: number) {
    return this.matches.filter(({ pair }) => who !== other && pair.includes(who) && pair.includes(other));
  }

  activeMatch(who: number, other: number) {
    return this.members[other].status === "active"
      ? this.matchesBetween(who, other).find(({ active }) => active)
      : undefined;
  }

  deck(who: number, event: number) {
    return [...this.members.keys()].filter((other) => {
      const mark = this.marks.get(`${other} ${event}`);
      const theirs = this.swipeInForce(other, who);
      if (other === who || !mark || this.members[other].status !== "active") return false;
      if (this.blocks.has(`${who} ${other}`) || this.blocks.has(`${other} ${who}`)) return false;
      if (mark.hidden && theirs?.decision !== "like") return false;
      const { onlyPeopleIWouldSee, showMe } = this.members[other];
      const sought = this.wouldSee(other, who) && (showMe === "everyone" || this.members[who].gender);
      if (onlyPeopleIWouldSee && !sought) return false;
      if (this.matchesBetween(who, other).some((match) => match.event === event)) return false;
      return this.wouldSee(who, other) && !this.swipeInForce(who, other);
    });
  }

  interestedCount(event: number) {
    return this.members.filter(
      ({ status, onlyPeopleIWouldSee }, who) =>
        status === "active" && !onlyPeopleIWouldSee && this.marks.get(`${who} ${event}`)?.hidden === false,
    ).length;
  }

  mark(who: number, event: number, hidden: boolean) {
    if (this.closed(event)) return this.closed(event);
    this.marks.set(`${who} ${event}`, { hidden });
  }

  swipe(from: number, to: number, event: number, decision: Decision) {
    if (this.barred(from, event)) return this.barred(from, event);
    if (!this.deck(from, event).includes(to)) return;
    const swipe = { from, to, event, decision, day: this.day };
    this.swipes.push(swipe);
    if (decision === "pass") this.lastPass.set(from, swipe);
    else if (this.swipeInForce(to, from)?.decision === "like")
      this.matches.push({ pair: [from, to], event, active: true });
  }

  undo(from: number, to: number) {
    const pass = this.swipeInForce(from, to);
    if (pass?.decision !== "pass") return;
    if (pass !== this.lastPass.get(from)) return "conflict";
    this.swipes = this.swipes.filter((swipe) => swipe !== pass);
  }

  part(who: number, other: number) {
    const isTheirLike = ({ from, to, decision }: Swipe) =>
      decision === "like" && [from, to].includes(who) && [from, to].includes(other);
    this.swipes = this.swipes.filter((swipe) => !isTheirLike(swipe));
    for (const match of this.matchesBetween(who, other)) match.active = false;
  }
}
