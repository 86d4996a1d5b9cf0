import { isUtf8 } from "node:buffer";
import { parse } from "csv-parse/sync";
import { decodeText } from "../../fetching/text";
import { SourceFailure } from "../eventSource";
import { columnsIn, type Column, type Columns } from "./columns";

/** `number` is the row's in a spreadsheet program. Empty cells are left out. */
export type Row = Partial<Record<Column, string>> & { number: number };

/** `brokenAt` is the row whose quotation mark is never closed, which swallows all after it. */
export type Table = { rows: Row[]; brokenAt?: number };

const DELIMITERS = [",", ";", "\t", "|"];
// How .xlsx, .ods and .xls files begin.
const WORKBOOKS = ["504b0304", "d0cf11e0"];
const ROWS_ABOVE_HEADER = 30;

function rowsOf(text: string, delimiter: string, most?: number): { cells: string[][]; isBroken: boolean } {
  let isBroken = false;
  const cells = parse(text.replace(new RegExp(`(?<=^|[\\n${delimiter}]) +(?=")`, "g"), ""), {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
    on_skip: () => void (isBroken = true),
    to: most,
  });
  return { cells, isBroken };
}

function findHeader(text: string): { delimiter: string; index: number; columns: Columns } | undefined {
  const headers = DELIMITERS.flatMap((delimiter) => {
    const candidates = rowsOf(text.slice(0, 100_000), delimiter, ROWS_ABOVE_HEADER).cells.map(columnsIn);
    return candidates.flatMap((columns, index) => (columns ? { delimiter, index, columns } : [])).slice(0, 1);
  });
  return headers.sort((a, b) => Object.keys(b.columns).length - Object.keys(a.columns).length)[0];
}

/** The rows under the header, wherever that stands and whatever parts its cells. */
export function readTable(bytes: Buffer, charset: string | undefined): Table {
  if (WORKBOOKS.includes(bytes.toString("hex", 0, 4)))
    throw new SourceFailure("The file is a workbook. Save its sheet as CSV UTF-8.");
  const text = decodeText(bytes, charset);
  const header = findHeader(text);
  if (!header)
    throw new SourceFailure(
      'The sheet has no header row. It needs a column named "Title" or "Event", and one named "Date".',
    );
  if (text.includes("\ufffd") && !isUtf8(bytes))
    throw new SourceFailure(
      'The sheet is not UTF-8. Save it as CSV UTF-8, or set "charset" (--charset), like "windows-1252".',
    );

  const { cells, isBroken } = rowsOf(text, header.delimiter);
  const columns = Object.entries(header.columns);
  const rows = cells.flatMap((row, index) => {
    const filled = columns.map(([column, at]) => [column, row[at]?.trim()]).filter(([, cell]) => cell);
    // A long sheet repeats its header.
    const isData = index > header.index && filled.length > 0 && !columnsIn(row);
    return isData ? { ...(Object.fromEntries(filled) as Row), number: index + 1 } : [];
  });
  return { rows, brokenAt: isBroken ? cells.length + 1 : undefined };
}
