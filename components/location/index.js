export { default as CityResults } from "./CityResults";
export { default as LocationPicker } from "./LocationPicker";
export { default as SkyPreview } from "./SkyPreview";
