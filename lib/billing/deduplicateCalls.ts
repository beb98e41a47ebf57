/** Returns a function whose overlapping calls share one run of `operation`. */
export function deduplicateCalls<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;

  return () => {
    pendingResult ??= operation().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}
