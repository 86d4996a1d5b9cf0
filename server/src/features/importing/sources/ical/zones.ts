import { findIana } from "windows-iana";
import { citiesNamed } from "../../../cities";
import { memoized } from "../../../../infrastructure/memo";
import { isZone } from "../../translate/times";

/** The IANA zone that a TZID means, or null. */
export const zoneNamed = memoized((tzid): string | null => {
  const name = tzid.replaceAll('"', "").trim().slice(0, 200);
  if (/^(?:UTC|GMT|Z)$/i.test(name)) return "UTC";
  // Abbreviations have several meanings: Intl takes BST for Bangladesh.
  if (/^[A-Z]{3,4}$/i.test(name)) return null;
  const [, sign, hours] = /^(?:UTC|GMT)([+-])0?(\d\d?)(?::?00)?$/i.exec(name) ?? [];
  const path = name.split("/");
  // As in "(UTC+01:00) Amsterdam, Berlin, Bern" and "(GMT-05:00) Eastern Time (US & Canada)".
  const shown = /^\((?:UTC|GMT)[^)]*\) ?([^,(]+)/.exec(name)?.[1]?.trim();
  const readings = [
    hours && `Etc/GMT${sign === "+" ? "-" : "+"}${hours}`,
    findIana(name, "001")[0],
    name,
    path.slice(-3).join("/"),
    path.slice(-2).join("/"),
    findIana((shown ?? name).replace(/ Time$/, " Standard Time"), "001")[0],
    shown && citiesNamed(shown)[0]?.timeZone,
  ];
  return readings.find((reading) => reading && isZone(reading)) ?? null;
});
