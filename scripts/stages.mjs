import { spawn } from "node:child_process";
import { stripVTControlCharacters } from "node:util";
import pLimit from "p-limit";
import { root } from "./run.mjs";

/** @typedef {{ name: string, command: string, cwd?: string }} Stage */
/** @typedef {{ name: string, passed: boolean, seconds: number, output: string }} Outcome */

// Vitest's and Jest's totals.
const CLOSING_LINE = /^\s*(Test Files|Tests|Errors|Duration|Test Suites:|Tests:|Time:) .*$/gm;

/** Prints the stage's output in one piece when it ends. @param {Stage} stage @returns {Promise<Outcome>} */
async function runStage({ name, command, cwd = root }) {
  console.log(`Started: ${name}`);
  const start = performance.now();
  const child = spawn(command, { cwd, shell: true, stdio: ["ignore", "pipe", "pipe"] });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  const status = await new Promise((resolve, reject) => child.on("close", resolve).on("error", reject));
  console.log(`\n━━ ${name}: ${command}\n${output}`);
  return { name, passed: status === 0, seconds: Math.round((performance.now() - start) / 1000), output };
}

/** Runs every stage, starting them in order, and sums up. @param {Stage[]} stages @param {number} atOnce */
export async function runStages(stages, atOnce) {
  const outcomes = await pLimit(atOnce).map(stages, runStage);
  for (const { name, passed, seconds, output } of outcomes.toReversed()) {
    console.log(`${passed ? "ok    " : "FAILED"} ${name} (${seconds} s)`);
    for (const line of stripVTControlCharacters(output).match(CLOSING_LINE) ?? [])
      console.log(line.replace(/^\n+/, ""));
  }
  if (outcomes.some(({ passed }) => !passed)) process.exitCode = 1;
}
