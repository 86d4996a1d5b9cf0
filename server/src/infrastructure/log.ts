import { pino, type DestinationStream, type Logger } from "pino";

export type Log = Logger;

// Driver errors carry row values, addresses and URLs in their other fields, so only these are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: (error as { code?: unknown }).code, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } }, destination);
}
