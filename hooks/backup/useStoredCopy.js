import { useQuery } from "@tanstack/react-query";
import { useDispatch } from "react-redux";
import { loadBackupEngine } from "../../backup/loadBackupEngine";
import { useServices } from "../../context/ServicesContext";

export const STORED_COPY_QUERY_KEY = ["backup", "storedCopy"];

// A synchronized secret can arrive after launch. Without a secret, a poll sends no request.
const POLL_INTERVAL_MS = 10_000;

/** Looks for a cloud copy under the stored secrets. `hasError` never implies that there is none. */
export function useStoredCopy() {
  const dispatch = useDispatch();
  const { backend, secretStore } = useServices();
  const query = useQuery({
    queryKey: STORED_COPY_QUERY_KEY,
    async queryFn() {
      if ((await secretStore.listSecrets()).length === 0) return null;
      const { findStoredCopy } = await loadBackupEngine();
      return dispatch(findStoredCopy());
    },
    enabled: backend !== null,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data ? false : POLL_INTERVAL_MS),
    retry: false,
  });

  return {
    copy: query.data ?? null,
    // `isError` would turn false during each refetch.
    hasError: query.errorUpdatedAt > query.dataUpdatedAt,
    isChecking: query.isFetching,
    checkAgain: () => query.refetch(),
  };
}
