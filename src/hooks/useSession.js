import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns `{ member, organisation, timeZone, constraints, sites, departments, sitesById,
 * departmentsById, editableDepartments, isManager, isSupervisor, signOut }`, or null while no
 * organisation is open.
 */
export function useSession() {
  return useContext(SessionContext);
}
