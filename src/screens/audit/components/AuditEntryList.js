import { getLocalDate } from '@rotaline/domain';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';

import { GroupedList, ListSkeleton } from '../../../components';
import { useSession, useToday } from '../../../hooks';
import { formatRelativeDate } from '../../../utils';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditEntryList({
  entriesQuery: { data: entries, isLoadingMore, loadMore, retry },
}) {
  const { timeZone } = useSession();
  const today = useToday();
  const sections = useMemo(() => {
    const entriesByDate = groupBy(entries, (entry) => getLocalDate(entry.at, timeZone));
    return Object.entries(entriesByDate).map(([date, data]) => ({
      key: date,
      title: formatRelativeDate(date, today),
      data,
    }));
  }, [entries, timeZone, today]);

  return (
    <GroupedList
      testID="audit-entries"
      sections={sections}
      renderItem={({ item }) => <AuditEntryRow entry={item} />}
      refreshing={false}
      onRefresh={retry}
      onEndReached={loadMore}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
    />
  );
}
