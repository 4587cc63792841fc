import { createMemberSampleQuery } from '../../services/queries/staff';
import { useLiveQuery } from '../useLiveQuery';

/** Returns whether the organisation has a second member, or undefined until that is known. */
export function useHasColleagues() {
  const { data } = useLiveQuery({
    queryKey: ['memberSample'],
    createQueries: (scope) => [createMemberSampleQuery(scope)],
  });
  return data && data.length > 1;
}
