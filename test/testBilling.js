import { createSandboxBilling } from "../dev/sandboxBilling";

/** The sandbox store over the in-memory `settings` map. */
export function createTestBilling(clock, settings = new Map()) {
  return {
    ...createSandboxBilling({
      clock,
      getSetting: (name) => settings.get(name),
      setSetting: (name, value) => settings.set(name, value),
    }),
    setMode: (mode) => settings.set("billingMode", mode),
  };
}
