import { useEffect, useState } from "react";
import { runAfterPaint } from "../../utils/scheduling";

// Keyed by import function, so the components of one module become available together.
const loadedModules = new Map();

async function loadModule(importModule) {
  loadedModules.set(importModule, await importModule());
  return loadedModules.get(importModule);
}

/**
 * Wraps an export of a dynamically imported module. The import starts `delayMs` after the first
 * paint, and the `fallback` prop renders until it resolves. React.lazy is not used because React
 * delays the reveal of suspended content by up to 300 ms.
 */
export function createLazyComponent(importModule, exportName = "default", { delayMs = 0 } = {}) {
  return function LazyComponent({ fallback = null, ...props }) {
    const [{ module, error }, setResult] = useState({ module: loadedModules.get(importModule) });

    useEffect(() => {
      if (module) return undefined;
      return runAfterPaint(
        () =>
          loadModule(importModule).then(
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
  };
}
