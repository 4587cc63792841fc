import { create } from 'zustand';

/** The roster's `{ siteId, departmentId }` by member id, so that a shared phone keeps them apart. */
export const useRosterFilterStore = create(() => ({}));

export function setRosterFilter(memberId, filter) {
  useRosterFilterStore.setState({ [memberId]: filter });
}
