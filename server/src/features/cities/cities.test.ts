import { readFileSync } from "node:fs";
import { routes } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { allCities, citiesNamed, cityById, nearestCity, postcodeArea, townsNamed } from ".";
import { testServer } from "../../../testing";
import { distanceKm } from "../../infrastructure/geo";
import { packagePath } from "../../infrastructure/paths";
import { searchCities } from "./searchCities";

const idsFor = (query: string) => searchCities(query).map(({ id }) => id);

test.for([
  ["München", "munich"], ["munich", "munich"], ["Muenchen", "munich"], ["  MUNCHEN ", "munich"],
  ["sao paulo", "sao-paulo"], ["NYC", "new-york-city"], ["new york", "new-york-city"], ["東京", "tokyo"],
  ["Москва", "moscow"], ["Köln", "cologne"], ["Wien", "vienna"], ["Roma", "rome"], ["venice", "venice"],
  ["st louis", "st-louis"], ["Saint Louis, MO", "st-louis"], ["st petersburg, russia", "saint-petersburg"],
  ["ber", "berlin"], ["lon", "london"], ["san fr", "san-francisco"], ["los a", "los-angeles"],
  ["Portland", "portland"], ["Portland, ME", "portland-me"], ["portland maine", "portland-me"],
  ["London, ON", "london-ca"], ["london canada", "london-ca"], ["Cambridge, UK", "cambridge"],
  ["Paris, TX, USA", "paris-tx"], ["Washington, D.C.", "washington"], ["berlin,", "berlin"],
  ["Berlni", "berlin"], ["Amsterdm", "amsterdam"], ["Barcellona", "barcelona"], ["Vondon", "london"],
  ["Lodnon", "london"], ["Munchne", "munich"], ["Chicgo", "chicago"], ["Protland, ME", "portland-me"],
  ["san fransisco", "san-francisco"], ["new yrok", "new-york-city"],
] as const)("%s finds %s first", ([query, id]) => {
  expect(idsFor(query)[0]).toBe(id);
}); // prettier-ignore

test("cities of one name come largest first, and their regions tell them apart", () => {
  const portlands = searchCities("portland").filter(({ name }) => name === "Portland");
  expect(portlands.map(({ region }) => region)).toEqual(["Oregon", "Maine", "Texas"]);
});

test("every city can be found by its name and region", () => {
  const findable = fc.property(fc.nat(allCities().length - 1), (index) => {
    const city = allCities()[index]!;
    expect(searchCities(city.name)).toContain(city);
    expect(searchCities(`${city.name}, ${city.region ?? city.country}`)).toContain(city);
  });
  fc.assert(findable, { seed: 3, numRuns: 300 });
});

test("nonsense finds nothing", () => {
  for (const query of ["qqqqzzzz", "%", ",", "🎷", "a ".repeat(50) + "zq"]) expect(idsFor(query), query).toEqual([]);
});

test("the list has unique ids, zones that exist, and no districts", () => {
  const cities = allCities();
  expect(cities.length).toBeGreaterThan(24_000);
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  expect(cities.filter(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  for (const timeZone of new Set(cities.map((city) => city.timeZone))) {
    expect(() => new Intl.DateTimeFormat("en", { timeZone })).not.toThrow();
  }
  for (const district of ["kreuzberg", "queens", "islington", "mokotow"]) expect(cityById(district)).toBeUndefined();
  expect(citiesNamed("Venice")[0]).toMatchObject({ countryCode: "IT" });
});

test("a district that was once offered keeps its id, but is neither found nor nearest", () => {
  const district = cityById("anderlecht")!;
  expect(district).toMatchObject({ name: "Anderlecht", partOf: "brussels" });
  expect(idsFor("anderlecht")).not.toContain("anderlecht");
  expect(idsFor("marseille")).toEqual(["marseille"]);
  expect(nearestCity(district.lat, district.lng).id).toBe("brussels");
});

test("the first, the last and the other rows of the towns and postcodes are found", () => {
  const keysIn = (name: string) => readFileSync(packagePath(`server/data/${name}`), "utf8").match(/^[^\t\n]+/gm)!;
  const sample = (keys: string[]) => [...keys.filter((_, index) => index % 97 === 0), keys.at(-1)!];
  expect(sample(keysIn("towns.tsv")).filter((key) => townsNamed(key).length === 0)).toEqual([]);
  expect(sample(keysIn("postcodes.tsv")).filter((code) => !postcodeArea(code))).toEqual([]);
  expect([townsNamed(""), townsNamed("berli"), postcodeArea("00000")]).toEqual([[], [], undefined]);
});

test("the nearest city is the one that a scan of all finds", () => {
  const point = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lng: fc.integer({ min: -180, max: 180 }) });
  const agrees = fc.property(point, (place) => {
    const least = allCities().reduce((km, city) => Math.min(km, distanceKm(place, city)), Infinity);
    expect(distanceKm(place, nearestCity(place.lat, place.lng))).toBe(least);
  });
  fc.assert(agrees, { seed: 3, numRuns: 60 });
});

test("an account can search before it has finished onboarding", async () => {
  const account = await (await testServer()).addAccount();
  const { items } = await account.call(routes.searchCities, { query: { q: "Portland, ME" } });
  expect(items[0]).toEqual({
    id: "portland-me",
    name: "Portland",
    region: "Maine",
    country: "United States",
    lat: 43.6574,
    lng: -70.2589,
    timeZone: "America/New_York",
  });
});
