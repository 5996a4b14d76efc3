import { Asset } from "expo-asset";

export async function readCityIndex() {
  const response = await fetch(Asset.fromModule(require("../assets/cities.tsv")).uri);
  if (!response.ok) throw new Error(`City index request returned status ${response.status}`);
  return response.text();
}
