import { useEffect, useState } from "react";
import { runAfterPaint } from "../../utils/scheduling";

/**
 * Wraps an export of a dynamically imported module. The import starts `delayMs` after the first
 * paint, and the `fallback` prop renders until it resolves. React.lazy is not used because React
 * delays the reveal of suspended content by up to 300 ms.
 */
export function createLazyComponent(importModule, exportName = "default", { delayMs = 0 } = {}) {
  let cachedModule = null;

  async function loadModule() {
    cachedModule ??= await importModule();
    return cachedModule;
  }

  function LazyComponent({ fallback = null, ...props }) {
    const [{ module, error }, setResult] = useState({ module: cachedModule });

    useEffect(() => {
      if (module) return undefined;
      return runAfterPaint(
        () =>
          loadModule().then(
            (loadedModule) => setResult({ module: loadedModule }),
            (importError) => setResult({ error: importError }),
          ),
        delayMs,
      );
    }, [module]);

    if (error) throw error;
    if (!module) return fallback;
    const Component = module[exportName];
    return <Component {...props} />;
  }

  return LazyComponent;
}
