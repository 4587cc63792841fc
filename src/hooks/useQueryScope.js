import { useMemo } from 'react';

import { createQueryScope } from '../services/documents';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Returns `{ firestore, orgId, member, getCollection }`, the argument of the query builders. */
export function useQueryScope() {
  const { firestore } = useServices().backend;
  const { member } = useSession();
  return useMemo(() => createQueryScope(firestore, member), [firestore, member]);
}
