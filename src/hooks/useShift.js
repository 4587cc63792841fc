import { useQueryClient } from '@tanstack/react-query';

import { useIdentity } from './useIdentity';
import { useLiveDocument } from './useLiveDocument';
import { OWN_SHIFTS_ENTRY_NAME } from './useOwnShifts';
import { useShiftsWithDepartments } from './useShiftsWithDepartments';
import { useStableArray } from './useStableArray';

/**
 * Returns one shift, or null when it was deleted or the member may not read it. Until the server
 * answers, and offline, it comes from a loaded roster week or from the member's cached shifts.
 */
export function useShift(shiftId) {
  const queryClient = useQueryClient();
  const { offlineCache } = useIdentity();

  async function readCache() {
    const ownShifts = (await offlineCache.readEntries([OWN_SHIFTS_ENTRY_NAME])) ?? [];
    const loadedShifts = queryClient
      .getQueriesData({ queryKey: ['cachedShifts'] })
      .flatMap(([, shifts]) => shifts ?? []);
    return [...loadedShifts, ...ownShifts].find((shift) => shift.id === shiftId);
  }

  const documentState = useLiveDocument({ collectionName: 'shifts', id: shiftId, readCache });
  const shifts = useStableArray(documentState.data ? [documentState.data] : undefined);
  const listState = useShiftsWithDepartments({ ...documentState, data: shifts });
  return shifts ? { ...listState, data: listState.data?.[0] } : documentState;
}
