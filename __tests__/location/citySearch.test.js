import fs from "node:fs";
import * as fc from "fast-check";
import { searchCities } from "../../rules/location/citySearch";

const cityIndex = fs.readFileSync("assets/cities.tsv", "utf8");

test.each([
  ["london", "London", "United Kingdom"],
  ["  SAO PAULO ", "São Paulo", "Brazil"],
  ["tromso", "Tromsø", "Norway"],
  ["Łódź", "Łódź", "Poland"],
  ["München", "Munich", "Germany"],
  ["cologne", "Köln", "Germany"],
  ["東京", "Tokyo", "Japan"],
  ["new york", "New York City", "United States"],
  ["St Louis, Missouri", "St. Louis", "United States"],
  ["paris tx", "Paris", "United States"],
  ["London, Canada", "London", "Canada"],
  ["berl", "Berlin", "Germany"],
])("%j finds %s, %s first", (query, name, country) => {
  expect(searchCities(cityIndex, query)[0]).toMatchObject({ name, country });
});

test("namesakes are listed with their regions", () => {
  const regions = searchCities(cityIndex, "springfield").map(({ region }) => region);
  expect(regions).toEqual(expect.arrayContaining(["Illinois", "Massachusetts", "Missouri"]));
});

test("any query returns only cities with valid coordinates", () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 6 }), (query) => {
      const invalidCities = searchCities(cityIndex, query).filter(
        ({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
      );
      expect(invalidCities).toEqual([]);
    }),
    { numRuns: 50 },
  );
});
