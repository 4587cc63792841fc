import { createAnyShiftQuery } from '../../services/queries/settings';
import { useLiveQuery } from '../useLiveQuery';

/** `data` is whether the organisation has a shift of any status. For supervisors and managers. */
export function useHasShifts() {
  const state = useLiveQuery({
    queryKey: ['anyShift'],
    createQueries: (scope) => [createAnyShiftQuery(scope)],
  });
  return { ...state, data: state.data && state.data.length > 0 };
}
