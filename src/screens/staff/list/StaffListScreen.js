import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupedList,
  NoMatchesState,
  Notice,
  QueryState,
  ReadOnlyNote,
  Screen,
  SearchField,
} from '../../../components';
import { useIsOffline, useNow, useSession } from '../../../hooks';
import { useStaffList } from '../../../hooks/staff/useStaffList';
import { AddStaffEmptyState, AddStaffFab } from './addStaffActions';
import { BulkInviteDialog } from './BulkInviteDialog';
import { StaffFilters } from './StaffFilters';
import { StaffRow } from './StaffRow';

function UninvitedNotice({ count, onInvite }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Notice
      icon="email-fast-outline"
      message={t('staff.bulkInvite.notice', { count })}
      actionLabel={isOffline ? undefined : t('staff.bulkInvite.action', { count })}
      onAction={onInvite}
    />
  );
}

export function StaffListScreen() {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [inviteeIds, setInviteeIds] = useState(null);
  const { query, filters, setFilters, matches, namesById, uninvitedMembers } =
    useStaffList(searchText);
  const count = query.data?.length;
  const countKey = matches.length === count ? 'units.people' : 'staff.list.matchCount';
  const countText = query.data && t(countKey, { count, matchCount: matches.length });
  const isOnlyMember = isManager && count === 1;

  function renderHeader() {
    if (!isManager) return <ReadOnlyNote message={t('staff.list.readOnly')} />;
    if (uninvitedMembers.length === 0) return null;
    return (
      <UninvitedNotice
        count={uninvitedMembers.length}
        onInvite={() => setInviteeIds(uninvitedMembers.map(({ id }) => id))}
      />
    );
  }

  return (
    <Screen
      title={t('staff.list.title')}
      subtitle={query.isLoading ? t('common.loading') : countText}
      toolbar={
        <>
          <SearchField label={t('staff.list.search')} onSearch={setSearchText} />
          <StaffFilters filters={filters} onChange={setFilters} />
        </>
      }
      fab={isManager && !isOnlyMember && <AddStaffFab />}
      isRefreshing={query.isRefreshing}
      isScrollable={false}
    >
      <QueryState query={query}>
        <GroupedList
          // A new key starts the results of a new search at the top.
          key={JSON.stringify([searchText, filters])}
          data={matches}
          hasFab={isManager}
          renderItem={({ item }) => (
            <StaffRow member={item} displayName={namesById[item.id]} now={now} />
          )}
          ListHeaderComponent={renderHeader()}
          ListEmptyComponent={<NoMatchesState />}
          ListFooterComponent={isOnlyMember ? <AddStaffEmptyState /> : null}
        />
      </QueryState>
      {inviteeIds && (
        <BulkInviteDialog memberIds={inviteeIds} onDismiss={() => setInviteeIds(null)} />
      )}
    </Screen>
  );
}
