/**
 * Calls `request` for each item, `concurrency` at a time, and passes the results to `saveResults`.
 * After a failure it starts no further request, saves the results so far and then rejects.
 */
export async function requestConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  request: (item: Item) => Promise<Result>,
  saveResults?: (results: Result[]) => Promise<void>,
): Promise<void> {
  const remainingItems = items.values();
  const results: Result[] = [];
  const errors: unknown[] = [];

  async function runWorker() {
    for (const item of remainingItems) {
      if (errors.length > 0) return;
      results.push(await request(item));
    }
  }

  await Promise.all(
    Array.from({ length: concurrency }, () =>
      runWorker().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (results.length > 0) await saveResults?.(results);
  if (errors.length > 0) throw errors[0];
}
