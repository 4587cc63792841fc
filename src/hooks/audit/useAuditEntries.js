import { addDays, getDayStart } from '@rotaline/domain';
import { groupBy, isEqual, omit } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { createAuditQueries } from '../../services/queries/audit';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

const getChangeKey = ({ at, entityId }) => `${at}/${entityId}`;
const getContent = (entry) => omit(entry, ['id', 'departmentId']);

// A change that touches several departments is stored once for each, so that each department's
// supervisors may read it. A reader of several departments is shown one copy.
function removeDepartmentCopies(entries) {
  const entriesByChange = groupBy(entries, getChangeKey);
  return entries.filter((entry) => {
    const firstCopy = entriesByChange[getChangeKey(entry)].find((other) =>
      isEqual(getContent(other), getContent(entry)),
    );
    return firstCopy.departmentId === entry.departmentId;
  });
}

/** Returns the audit entries that match every given filter, newest first, a page at a time. */
export function useAuditEntries({ fromDate, toDate, memberId, shiftId }) {
  const { timeZone } = useSession();
  const from = fromDate && getDayStart(fromDate, timeZone);
  const to = toDate && getDayStart(addDays(toDate, 1), timeZone);
  const filters = { from, to, memberId, shiftId };
  const state = usePagedQuery({
    queryKey: ['auditEntries', filters],
    createQueries: (scope) => createAuditQueries(scope, filters),
    orderByField: 'at',
  });

  // With both filters, `memberId` is applied here, so the shift's whole history has to be loaded.
  const needsNextPage = Boolean(memberId && shiftId) && state.hasMore && !state.error;
  useEffect(() => {
    if (needsNextPage) state.loadMore();
  });

  const data = useMemo(() => {
    const entries = state.data?.filter((entry) => !memberId || entry.memberIds.includes(memberId));
    return entries && removeDepartmentCopies(entries);
  }, [state.data, memberId]);
  return { ...state, data };
}
