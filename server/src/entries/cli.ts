#!/usr/bin/env node
import { Command } from "commander";
import { description, name, version } from "../../../package.json";
import { CommandFailure } from "../cli/failure";

// Each command loads its own code, so that none pays for another's libraries.
const program = new Command(name).description(description).version(version).showHelpAfterError();

program
  .command("serve")
  .description("run the service on PostgreSQL and SMTP")
  .action(async () => (await import("../cli/serve")).serve());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandFailure ? error.message : error);
  process.exit(1);
}
