import { createAvailabilityQuery } from '../../services/queries/staff';
import { useLiveQuery } from '../useLiveQuery';

/** Returns a member's Availability rows. */
export function useAvailability(memberId) {
  return useLiveQuery({
    queryKey: ['availability', memberId],
    createQueries: (scope) => [createAvailabilityQuery(scope, memberId)],
  });
}
