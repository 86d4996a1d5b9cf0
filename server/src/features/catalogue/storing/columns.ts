import { raw, sql, type Queries, type Sql } from "../../../infrastructure/database";

type ColumnSql = {
  /** The columns, for an insert. */
  names: Sql;
  /** Their values in a row of `given`, in the same order. */
  values: Sql;
  /** Rows as a table named `given`, which takes one parameter however many they are. */
  given: (rows: object[]) => Sql;
  /** One JSON object with these fields of a stored row. */
  json: (table: string) => Sql;
};

/** The SQL for writing and reading fields in bulk. A field of type `epoch` is a time in milliseconds. */
export function columnsOf(types: Record<string, string>, unstored: Record<string, string> = {}): ColumnSql {
  const fields = Object.entries(types).map(([field, type]) => ({
    field,
    column: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    isTime: type === "epoch",
  }));
  const each = (write: (one: (typeof fields)[number]) => string): Sql => raw(fields.map(write).join(", "));
  const declared = Object.entries({ ...types, ...unstored }).map(
    ([field, type]) => `"${field}" ${type === "epoch" ? "float8" : type}`,
  );
  return {
    names: each(({ column }) => column),
    values: each(({ field, isTime }) => (isTime ? `to_timestamp(given."${field}" / 1000)` : `given."${field}"`)),
    given: (rows) => sql`json_to_recordset(${JSON.stringify(rows)}::text::json) AS given (${raw(declared.join())})`,
    json: (table) =>
      sql`json_build_object(${each(({ field, column, isTime }) =>
        isTime ? `'${field}', extract(epoch FROM ${table}.${column}) * 1000` : `'${field}', ${table}.${column}`,
      )})`,
  };
}

const ROWS_A_STATEMENT = 250;

/** Writes many rows. The next statement is made while the database works on the last. */
export async function writeInChunks<Row>(tx: Queries, rows: Row[], statementFor: (chunk: Row[]) => Sql): Promise<void> {
  const make = async (start: number): Promise<Sql | undefined> =>
    start < rows.length ? statementFor(rows.slice(start, start + ROWS_A_STATEMENT)) : undefined;
  let statement = await make(0);
  for (let start = ROWS_A_STATEMENT; statement; start += ROWS_A_STATEMENT) {
    [, statement] = await Promise.all([tx.run(statement), make(start)]);
  }
}
