import { filterMembers, getDistinctNames, needsInvite } from '@rotaline/domain';
import { useMemo, useState } from 'react';

import { createSearch } from '../../utils';
import { useMembers } from '../useMembers';
import { useNow } from '../useNow';
import { useSession } from '../useSession';

const NO_MEMBERS = [];
// Above this count a supervisor's list opens on their department, and loads only the selected one.
const MAX_UNFILTERED_DEPARTMENT_COUNT = 10;

function getSearchText({ name, jobTitle, employeeNumber, email, phone }) {
  return [name, jobTitle, employeeNumber, email, phone?.replace(/[^\d+]/g, '')].join(' ');
}

function useFilteredMembers() {
  const { isManager, activeDepartments, editableDepartments } = useSession();
  const loadsByDepartment =
    !isManager && activeDepartments.length > MAX_UNFILTERED_DEPARTMENT_COUNT;
  const [filters, setFilters] = useState({
    departmentId: loadsByDepartment ? (editableDepartments[0]?.id ?? null) : null,
    skillTag: null,
    inviteStatus: null,
  });
  const query = useMembers({
    departmentIds: loadsByDepartment && filters.departmentId ? [filters.departmentId] : undefined,
  });
  return { query, filters, setFilters };
}

/**
 * Returns the staff query with the members that match `searchText` and `filters`, their display
 * names by id, and those of them who need an invitation.
 */
export function useStaffList(searchText) {
  const { query, filters, setFilters } = useFilteredMembers();
  const now = useNow();
  const members = query.data ?? NO_MEMBERS;
  const searchMembers = useMemo(() => createSearch(members, getSearchText), [members]);
  const namesById = useMemo(() => getDistinctNames(members), [members]);
  const matches = useMemo(
    () => filterMembers(searchMembers(searchText), filters, now),
    [searchMembers, searchText, filters, now],
  );
  const uninvitedMembers = matches.filter((member) => needsInvite(member, now));
  return { query, filters, setFilters, matches, namesById, uninvitedMembers };
}
