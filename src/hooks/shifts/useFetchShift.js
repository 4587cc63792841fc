import { fetchShift } from '../../services/queries/shifts';
import { useQueryScope } from '../useQueryScope';

/** Returns a function that reads a shift from the server once. */
export function useFetchShift() {
  const scope = useQueryScope();
  return (shiftId) => fetchShift(scope, shiftId);
}
