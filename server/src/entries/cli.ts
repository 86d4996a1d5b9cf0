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

const moderator = program.command("moderator").description("give or take the moderator role");
moderator
  .command("add <email>")
  .description("make an account a moderator")
  .action(async (email: string) => (await import("../cli/moderator")).changeRole(email, "moderator"));
moderator
  .command("remove <email>")
  .description("make a moderator a plain member again")
  .action(async (email: string) => (await import("../cli/moderator")).changeRole(email, "member"));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandFailure ? error.message : error);
  process.exit(1);
}
