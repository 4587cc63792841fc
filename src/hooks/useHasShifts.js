import { createShiftSampleQueries } from '../services/queries/shifts';
import { useLiveQuery } from './useLiveQuery';

/** Returns whether any of `departmentIds`, or any department at all, has a shift on any date. */
export function useHasShifts(departmentIds = null) {
  const state = useLiveQuery({
    queryKey: ['shiftSample', departmentIds],
    createQueries: (scope) => createShiftSampleQueries(scope, departmentIds),
    offlineEntryName: 'shiftSample',
  });
  return { ...state, data: state.data && state.data.length > 0 };
}
