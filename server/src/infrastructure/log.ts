import { pino, type DestinationStream, type Logger } from "pino";

export type Log = Logger;

// Driver errors carry row values, addresses and URLs in their other fields, so only these are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: (error as { code?: unknown }).code, message: error.message, stack: error.stack };
}

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

let unwritten = "";

/** Drops the lines that a full disk or a stalled reader does not take. Pino's own writer would wait for them for ever. */
function flush(): void {
  if (unwritten && process.stdout.writableLength < MAX_UNWRITTEN_BYTES) process.stdout.write(unwritten);
  unwritten = "";
}

function dropFailedWrite(): void {}

/** The lines of one round of the event loop share one write. */
function standardOutput(): DestinationStream {
  process.stdout.off("error", dropFailedWrite).on("error", dropFailedWrite);
  process.off("exit", flush).on("exit", flush);
  return {
    write(line) {
      if (!unwritten) setImmediate(flush);
      unwritten += line;
    },
  };
}

export function createLog(level: string, destination = standardOutput()): Log {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } }, destination);
}
