import { filterMembers, needsInvite } from '@rotaline/domain';
import { useMemo } from 'react';

import { createSearch, getDistinctNames } from '../../utils';
import { useMembers } from '../useMembers';
import { useNow } from '../useNow';

const NO_MEMBERS = [];

function getSearchText({ name, jobTitle, employeeNumber, email, phone }) {
  return [name, jobTitle, employeeNumber, email, phone?.replace(/[^\d+]/g, '')].join(' ');
}

/**
 * Returns the staff query with the members that match `searchText` and `filters`, their display
 * names by id, and those of them who need an invitation.
 */
export function useStaffList({ searchText, filters }) {
  const query = useMembers();
  const now = useNow();
  const members = query.data ?? NO_MEMBERS;
  const searchMembers = useMemo(() => createSearch(members, getSearchText), [members]);
  const namesById = useMemo(() => getDistinctNames(members), [members]);
  const matches = useMemo(
    () => filterMembers(searchMembers(searchText), filters, now),
    [searchMembers, searchText, filters, now],
  );
  const uninvitedMembers = matches.filter((member) => needsInvite(member, now));
  return { query, matches, namesById, uninvitedMembers };
}
