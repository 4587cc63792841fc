/**
 * Returns the state that every data hook reports, for the react-query `results` taken together.
 * `isRefreshing` means that cached data is on screen while the server answers; `isUnavailable`,
 * that the app is offline with no cached copy. A disabled query has every flag false.
 */
export function getQueryState(results, isOffline) {
  const enabledResults = results.filter((result) => result.isEnabled);
  const failedResults = enabledResults.filter((result) => result.error && !result.isFetching);
  const isMissingData = enabledResults.some((result) => result.data === undefined);
  const isFetching = enabledResults.some((result) => result.isFetching);
  const retriedResults = failedResults.length > 0 ? failedResults : enabledResults;
  return {
    isLoading: !isOffline && isMissingData && failedResults.length === 0,
    isRefreshing: !isOffline && !isMissingData && isFetching,
    isUnavailable: isOffline && isMissingData,
    error: isOffline ? null : (failedResults[0]?.error ?? null),
    retry: () => Promise.all(retriedResults.map((result) => result.refetch())),
  };
}
