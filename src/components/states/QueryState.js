import { useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ScreenPaddingContext } from '../layout/ScreenPaddingContext';
import { ErrorState, UnavailableState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

function getFallback({ queries, skeleton, empty, isEmpty }) {
  const failedQueries = queries.filter(({ error, isUnavailable }) => error && !isUnavailable);
  if (failedQueries.length > 0) {
    return (
      <ErrorState
        error={failedQueries[0].error}
        onRetry={() => failedQueries.forEach(({ retry }) => retry())}
      />
    );
  }
  if (queries.some(({ isUnavailable }) => isUnavailable)) return <UnavailableState />;
  if (queries.some(({ isLoading, data }) => isLoading || data === undefined)) return skeleton;

  const [{ data }] = queries;
  return (isEmpty ?? (data === null || data.length === 0)) ? empty : undefined;
}

/**
 * Renders the error, unavailable, loading or `empty` state of `query` (one result or an array of
 * them), and otherwise `children`, which may be a function of each query's data.
 */
export function QueryState({ query, skeleton = <ListSkeleton />, empty, isEmpty, children }) {
  const isPadded = useContext(ScreenPaddingContext);
  const queries = [query].flat();
  const fallback = getFallback({ queries, skeleton, empty, isEmpty });

  if (fallback === undefined) {
    return typeof children === 'function' ? children(...queries.map(({ data }) => data)) : children;
  }
  return isPadded ? (
    fallback
  ) : (
    <ScrollView contentContainerStyle={styles.padding}>{fallback}</ScrollView>
  );
}

const styles = StyleSheet.create({
  padding: { padding: spacing.lg, paddingTop: spacing.xs },
});
