import { sql, type Queries } from "../../../infrastructure/database";
import type { HoldScope, HoldRules } from "../deriving/holding";
import { loadErasures, type Erasures } from "../intake/erasures";
import { Neighbours } from "../intake/neighbours";
import { VenueBook } from "../venues/venueBook";

/** What an editor has read of the catalogue. It holds for as long as nobody else writes. */
export type Memory = { venues: VenueBook; neighbours: Neighbours; rules: HoldRules; isErased: Erasures };

export async function loadRules(tx: Queries): Promise<HoldRules> {
  const rules: HoldRules = { show: new Map(), venue: new Map(), source: new Map() };
  const rows = await tx.many<{ scope: HoldScope; subject: string; value: boolean }>(
    sql`SELECT scope, subject, value FROM corrections WHERE scope IN ('show', 'venue', 'source')`,
  );
  for (const { scope, subject, value } of rows) rules[scope].set(subject, value);
  return rules;
}

export async function freshMemory(tx: Queries): Promise<Memory> {
  const [rules, isErased] = [await loadRules(tx), await loadErasures(tx)];
  return { venues: new VenueBook(), neighbours: new Neighbours(), rules, isErased };
}
