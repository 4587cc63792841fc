import { createShiftSampleQueries } from '../../services/queries/home';
import { useLiveQuery } from '../useLiveQuery';

/** Returns whether any of `departmentIds` has a shift on any date. */
export function useHasShifts(departmentIds) {
  const state = useLiveQuery({
    queryKey: ['shiftSample', departmentIds],
    createQueries: (scope) => createShiftSampleQueries(scope, departmentIds),
    offlineEntryName: 'shiftSample',
  });
  return { ...state, data: state.data && state.data.length > 0 };
}
