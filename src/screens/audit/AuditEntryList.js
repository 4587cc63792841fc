import { getLocalDate } from '@rotaline/domain';
import { useMemo } from 'react';

import { GroupedList, ListSkeleton } from '../../components';
import { useSession, useToday } from '../../hooks';
import { useNamesakeNames } from '../../hooks/audit/useNamesakeNames';
import { createDateSections } from '../../utils';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditEntryList({
  entriesQuery: { data: entries, isLoadingMore, loadMore, retry },
}) {
  const { timeZone } = useSession();
  const today = useToday();
  const namesakeNames = useNamesakeNames(entries);
  const sections = useMemo(
    () => createDateSections(entries, ({ at }) => getLocalDate(at, timeZone), today),
    [entries, timeZone, today],
  );

  return (
    <GroupedList
      testID="audit-entries"
      sections={sections}
      renderItem={({ item }) => <AuditEntryRow entry={item} namesakeNames={namesakeNames} />}
      refreshing={false}
      onRefresh={retry}
      onEndReached={loadMore}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
    />
  );
}
