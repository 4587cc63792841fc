import { getDistinctNames } from '@rotaline/domain';
import { useMemo } from 'react';

import { useCallableQuery } from '../useCallableQuery';

const REPORT_TIMEOUT_MS = 300_000;

function distinguishNamesakes(rows) {
  const namesById = getDistinctNames(rows.map((row) => ({ ...row, id: row.memberId })));
  return rows.map((row) => ({ ...row, name: namesById[row.memberId] }));
}

/** Returns the report that the server builds for `{ departmentIds, fromDate, toDate }`. */
export function useReport(selection) {
  const state = useCallableQuery('getReport', selection, {
    enabled: selection.departmentIds.length > 0,
    timeoutMs: REPORT_TIMEOUT_MS,
    // Returning from the share sheet must not read the whole range again.
    refetchOnWindowFocus: false,
  });
  const data = useMemo(
    () => state.data && { ...state.data, rows: distinguishNamesakes(state.data.rows) },
    [state.data],
  );
  return { ...state, data };
}
