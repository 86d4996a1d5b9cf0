import { startSilentLink } from "../server/testing/silentLink";

// A process of its own, or every query would wait behind the thousand phones.
process.on("disconnect", () => process.exit());
process.once("message", async (databaseUrl: string) => {
  const link = await startSilentLink(databaseUrl);
  process.once("message", () => {
    link.silence();
    process.send?.("silent");
  });
  process.send?.(link.url);
});
