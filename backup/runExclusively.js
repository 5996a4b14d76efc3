import { MutationObserver } from "@tanstack/react-query";

/** Runs `task` after every earlier sync, restore and import has settled. */
export async function runExclusively(queryClient, task) {
  const observer = new MutationObserver(queryClient, {
    mutationFn: task,
    scope: { id: "backup" },
  });
  try {
    return await observer.mutate();
  } finally {
    observer.reset();
  }
}
