import { routes } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { correct, merge, revise, undo } from "../../../testing/catalogue";
import { CatalogueModel } from "../../../testing/catalogueModel";
import { importScene, record } from "../../../testing/importing";
import { mark } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { setTakenDown } from ".";

const REAL = ["Mira Voss Quartet", "Harbour Lights", "Paper Lanterns"].map((title, day) => ({
  title,
  startsAt: `2030-06-1${day}T18:00:00.000Z`,
}));

const pick = fc.nat(20);
const action = <Name extends string, Shape extends object>(weight: number, name: Name, shape: Shape) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...shape }),
});
const step = fc.oneof(
  action(4, "import", { source: fc.nat(2), reals: fc.subarray([0, 1, 2], { minLength: 1 }) }),
  action(3, "merge", { pick, other: pick }),
  action(3, "undo", { pick }),
  action(2, "retitle", { pick, drop: fc.boolean() }),
  action(1, "takeDown", { pick, down: fc.boolean() }),
  action(4, "mark", { pick, member: fc.nat(1), kind: fc.constantFrom("going", "interested"), hidden: fc.boolean() }),
);

test("imports, corrections, merges, undos and marks in any order agree with a plain model", async () => {
  const { server, sync, list } = await importScene();
  const members = [await server.addMember(), await server.addMember()];
  let edition = 0;

  async function importInto(model: CatalogueModel, source: number, reals: number[]) {
    const description = `Edition ${++edition}.`;
    await sync(
      `s${source}`,
      reals.map((real) => record({ ...REAL[real], providerId: `${real}`, description })),
    );
    const stored = await server.db.many(sql`SELECT id, provider_ids[1]::int AS real FROM listings WHERE source_id = ${`s${source}`}`); // prettier-ignore
    for (const { id, real } of stored) if (!model.nodes.has(id)) model.nodes.set(id, { source, real });
    // Among several twins the import may choose any. It must choose only twins, and leave none.
    for (const { merged_id, into_id } of await server.db.many(sql`SELECT * FROM event_merges`)) {
      if (model.nodes.get(merged_id)!.parent) continue;
      expect(model.areTwins(merged_id, into_id)).toBe(true);
      model.merge(merged_id, into_id);
      model.nodes.get(merged_id)!.parent = into_id;
    }
    for (const { id } of stored.filter(({ id, real }) => reals.includes(real) && model.realOf(id) === real))
      expect(model.roots().filter((root) => model.areTwins(id, root))).toEqual([]);
  }

  async function perform(model: CatalogueModel, given) {
    if (given.name === "import") return importInto(model, given.source, given.reals);
    const order = (id: string) => model.nodes.get(id)!.source * 10 + model.nodes.get(id)!.real;
    const all = [...model.nodes.keys()].sort((a, b) => order(a) - order(b));
    const ids = given.name === "undo" ? all.filter((id) => model.rootOf(id) !== id) : all;
    const [id, other] = [ids[given.pick % ids.length], ids[given.other % ids.length]];
    if (!id || id === other) return;
    if (given.name === "merge") await merge(server, id, other).then(() => model.merge(id, other));
    if (given.name === "undo") await undo(server, id).then(() => model.undo(id));
    if (given.name === "retitle") {
      const title = given.drop ? null : `Title ${++edition}`;
      await correct(server, id, { title }).then(() => model.retitle(id, title));
    }
    if (given.name === "takeDown") {
      await revise(server, (draft) => setTakenDown(draft, id, given.down));
      model.setTakenDown(id, given.down);
    }
    if (given.name !== "mark") return;
    const { member, kind, hidden } = given;
    const existing = model.marksOn(member, id);
    if (existing.length > 0) {
      await members[member].call(routes.unmarkEvent, { params: { id } });
      model.marks = model.marks.filter((one) => !existing.includes(one));
    } else if (!model.isTakenDown(id)) {
      await mark(members[member], id, { kind, hidden });
      model.marks.push({ member, madeOn: model.rootOf(id), kind, hidden });
    }
  }

  async function expectAgreement(model: CatalogueModel) {
    const byId = (events, describe) => Object.fromEntries(events.map((event) => [event.id, describe(event)]));
    const roots = model.roots().map((id) => ({ id }));
    expect(
      byId(await list(), (event) => [
        event.title,
        event.startsAt,
        event.source.split(", ").sort(),
        event.interestedCount,
      ]),
    ).toEqual(
      byId(
        roots.filter(({ id }) => !model.isTakenDown(id)),
        ({ id }) => [
          model.titleOf(id) ?? REAL[model.realOf(id)].title,
          REAL[model.realOf(id)].startsAt,
          [...new Set(model.groupOf(id).map((one) => `s${model.nodes.get(one)!.source}`))].sort(),
          members.filter((_, member) => model.interestOf(member, id)?.hidden === false).length,
        ],
      ),
    );
    for (const [member, client] of members.entries()) {
      const marked = roots.filter(({ id }) => model.interestOf(member, id));
      expect(byId((await client.call(routes.listOwnEvents)).items, ({ interest }) => interest)).toEqual(
        byId(marked, ({ id }) => model.interestOf(member, id)),
      );
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      await server.db.run(sql`
        DELETE FROM event_interests; DELETE FROM events; DELETE FROM listings; DELETE FROM corrections;
        DELETE FROM import_sources; DELETE FROM allowances`);
      const model = new CatalogueModel();
      for (const given of steps) {
        await perform(model, given);
        await expectAgreement(model);
      }
    }),
    { seed: Number(process.env.SEED ?? 11), numRuns: Number(process.env.RUNS ?? 10), endOnFailure: true },
  );
}, 180_000);
