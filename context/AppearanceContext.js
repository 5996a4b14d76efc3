import { createContext, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { darkColors, lightColors } from "../src/design";

const ColorsContext = createContext(lightColors);
const ReducedMotionContext = createContext(false);
const styleCaches = new Map([
  [lightColors, new WeakMap()],
  [darkColors, new WeakMap()],
]);

/** Provides the palette for `theme` ("system", "light" or "dark") and the motion preference. */
export function AppearanceProvider({ theme, children }) {
  const systemScheme = useColorScheme();
  const scheme = theme === "system" ? systemScheme : theme;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ColorsContext value={scheme === "dark" ? darkColors : lightColors}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ColorsContext>
  );
}

export function useColors() {
  return useContext(ColorsContext);
}

export function useIsMotionReduced() {
  return useContext(ReducedMotionContext);
}

/** Returns `buildStyles(colors)`, computed once per palette and shared by all instances. */
export function useThemedStyles(buildStyles) {
  const colors = useColors();
  const cache = styleCaches.get(colors);
  if (!cache.has(buildStyles)) cache.set(buildStyles, buildStyles(colors));
  return cache.get(buildStyles);
}
