import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readCityIndex() {
  const [asset] = await Asset.loadAsync(require("../assets/cities.tsv"));
  return new File(asset.localUri).text();
}
