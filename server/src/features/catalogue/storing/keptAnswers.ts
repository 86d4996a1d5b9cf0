import type { Database } from "../../../infrastructure/database";
import { MINUTE } from "../../../infrastructure/time";
import { catalogueRevision } from "./editor";

const KEPT_FOR = 5 * MINUTE;

type Reader<Answer> = (db: Database, now: Date) => Promise<Answer>;

/** For a question that reads every upcoming event: it is asked again only when the catalogue has changed or time has passed. */
export function keptUntilRevised<Answer>(read: Reader<Answer>): Reader<Answer> {
  const kept = new WeakMap<object, { key: string; answer: Answer }>();
  return async (db, now) => {
    const key = `${await catalogueRevision(db)} ${Math.floor(now.getTime() / KEPT_FOR)}`;
    const last = kept.get(db.pool);
    const answer = last?.key === key ? last.answer : await read(db, now);
    kept.set(db.pool, { key, answer });
    return answer;
  };
}
