type Mark = { member: number; madeOn: string; kind: "going" | "interested"; hidden: boolean };
type Node = { source: number; real: number; parent?: string };

/** The catalogue as plainly as it can be told: a forest of listings, with corrections and marks pinned to its nodes. */
export class CatalogueModel {
  readonly nodes = new Map<string, Node>();
  /** Oldest first. */
  titles: { on: string; title: string }[] = [];
  marks: Mark[] = [];
  private readonly takenDown = new Set<string>();
  private readonly apart = new Set<string>();

  rootOf(id: string): string {
    const { parent } = this.nodes.get(id)!;
    return parent ? this.rootOf(parent) : id;
  }

  groupOf(id: string) {
    return [...this.nodes.keys()].filter((other) => this.rootOf(other) === this.rootOf(id));
  }

  roots() {
    return [...this.nodes.keys()].filter((id) => this.rootOf(id) === id);
  }

  realOf(id: string) {
    return this.nodes.get(this.rootOf(id))!.real;
  }

  /** Whether an import may join these two events. */
  areTwins(one: string, other: string) {
    const clash = (a: string, b: string) =>
      this.nodes.get(a)!.source === this.nodes.get(b)!.source || this.apart.has(`${a} ${b}`);
    const isClear = this.groupOf(one).every((a) => this.groupOf(other).every((b) => !clash(a, b)));
    return isClear && this.realOf(one) === this.realOf(other);
  }

  merge(id: string, intoId: string) {
    if (this.rootOf(id) !== this.rootOf(intoId)) this.nodes.get(this.rootOf(id))!.parent = this.rootOf(intoId);
    for (const mark of this.marks) mark.hidden = this.marksOn(mark.member, mark.madeOn).some(({ hidden }) => hidden);
  }

  undo(id: string) {
    const former = this.rootOf(id);
    delete this.nodes.get(id)!.parent;
    for (const a of this.groupOf(id))
      for (const b of this.groupOf(former)) this.apart.add(`${a} ${b}`).add(`${b} ${a}`);
  }

  retitle(id: string, title: string | null) {
    this.titles = this.titles.filter(({ on }) => this.rootOf(on) !== this.rootOf(id));
    if (title) this.titles.push({ on: this.rootOf(id), title });
  }

  titleOf(id: string) {
    return this.titles.findLast(({ on }) => this.rootOf(on) === this.rootOf(id))?.title;
  }

  setTakenDown(id: string, isDown: boolean) {
    for (const one of this.groupOf(id)) this.takenDown[isDown ? "add" : "delete"](one);
  }

  isTakenDown(id: string) {
    return this.groupOf(id).some((one) => this.takenDown.has(one));
  }

  marksOn(member: number, id: string) {
    return this.marks.filter((mark) => mark.member === member && this.rootOf(mark.madeOn) === this.rootOf(id));
  }

  interestOf(member: number, id: string) {
    const marks = this.marksOn(member, id);
    if (marks.length === 0) return null;
    return { kind: marks.some(({ kind }) => kind === "going") ? "going" : "interested", hidden: marks[0].hidden };
  }
}
