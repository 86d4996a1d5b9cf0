import { readFileSync } from "node:fs";
import { fileUnder } from "../../infrastructure/memo";
import { packagePath } from "../../infrastructure/paths";
import { lazily } from "./cityList";

const areasByName = lazily(() => {
  const areas = new Map<string, string[]>();
  for (const line of readFileSync(packagePath("server/data/regions.tsv"), "utf8").trimEnd().split("\n")) {
    const [name = "", code = ""] = line.split("\t");
    fileUnder(areas, name, code);
  }
  return areas;
});

/** The countries and regions that a folded name or abbreviation can mean: "ca" gives `CA` and `US.CA`. */
export function areasCalled(name: string): string[] | undefined {
  return areasByName().get(name);
}
