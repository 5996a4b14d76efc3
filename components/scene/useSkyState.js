import { useMemo } from "react";
import { getLiveSkyState, getPresetSkyState } from "../../scenes/light/skyState";

/** The sky state for the preset `lighting`, else for `sky`, else for daylight. */
export function useSkyState(sky, lighting) {
  const liveSky = lighting ? null : sky;
  return useMemo(
    () => (liveSky ? getLiveSkyState(liveSky) : getPresetSkyState(lighting ?? "day")),
    [liveSky, lighting],
  );
}
