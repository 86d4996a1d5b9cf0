#!/usr/bin/env node
import { Command } from "commander";
import { description, name, version } from "../../../package.json";
import type { AddOptions } from "../cli/addSource";
import { CommandFailure } from "../cli/failure";
import type { ImportOptions } from "../cli/importing";
import type { PreviewOptions } from "../cli/preview";

// Each command loads its own code, so that none pays for another's libraries.
const program = new Command(name).description(description).version(version).showHelpAfterError();

program
  .command("demo")
  .description("try the app on an embedded database, with sample events and members")
  .action(async () => (await import("../cli/demo")).demo());

program
  .command("serve")
  .description("run the service on PostgreSQL and SMTP")
  .action(async () => (await import("../cli/serve")).serve());

program
  .command("check")
  .description("check an installation: database, key, mail, photos, and the way in through PUBLIC_URL")
  .action(async () => (await import("../cli/check")).checkInstallation());

const moderator = program.command("moderator").description("give or take the moderator role");
moderator
  .command("add <email>")
  .description("make an account a moderator")
  .action(async (email: string) => (await import("../cli/moderator")).changeRole(email, "moderator"));
moderator
  .command("remove <email>")
  .description("make a moderator a plain member again")
  .action(async (email: string) => (await import("../cli/moderator")).changeRole(email, "member"));

program
  .command("import")
  .description("import the sources in SOURCES_FILE now")
  .option("--source <id>", "only this source")
  .option("--verbose", "also each source's counts, with examples of its changes and skips")
  .action(async (options: ImportOptions) => (await import("../cli/importing")).importNow(options));

function withSourceOptions(command: Command): Command {
  return command
    .requiredOption("--city <id>", "the source's city, like berlin")
    .option("--local-times", "take clock times as the venue's, whatever zone they claim")
    .option("--page-url <url>", "the link for events that have none, and the base of a file's relative links")
    .option("--date-order <order>", "how a spreadsheet means 01/02/2027: dmy or mdy")
    .option("--charset <name>", "for a file that is not UTF-8 and does not say so, like windows-1252");
}

withSourceOptions(program.command("preview <file-or-url>"))
  .description("show what a source would import, without a database")
  .requiredOption("--type <type>", "json, ical, jsonld, events-calendar, squarespace, csv or ticketmaster")
  .option("--now <time>", "read it as at this time, like 2027-06-01T12:00:00Z")
  .option("--json", "print {events, skipped}")
  .action(async (target: string, options: PreviewOptions) => (await import("../cli/preview")).preview(target, options));

const sources = program
  .command("sources")
  .description("show how each source is doing, failing ones first")
  .action(async () => (await import("../cli/importing")).showSources());
withSourceOptions(sources.command("add <address>"))
  .description("find the best way to read a site, feed or file, and add it to SOURCES_FILE")
  .option("--id <id>", "the source's id; by default made from its name")
  .option("--label <name>", "the name that members see; by default the site's")
  .action(async (address: string, options: AddOptions) =>
    (await import("../cli/addSource")).addSource(address, options),
  );

const event = program.command("event").description("take events down, or restore them");
for (const [action, description] of [
  ["hide", "take events down, whatever their sources say"],
  ["show", "restore events that were taken down"],
  ["erase", "take events down for good, and erase their providers' text and pictures"],
] as const) {
  event
    .command(`${action} <ids-or-links...>`)
    .description(description)
    .action(async (ids: string[]) => (await import("../cli/events")).changeEvents(ids, action));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandFailure ? error.message : error);
  process.exit(1);
}
