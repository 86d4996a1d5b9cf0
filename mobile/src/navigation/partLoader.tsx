import * as parts from "./laterParts";

// A phone has one bundle, which Hermes maps into memory. Metro's inline requires leave each module unrun until it is used.

export function useLaterParts(): typeof parts | undefined {
  return parts;
}

export const WhileLoading = (): null => null;

export const Preloader = (): null => null;
