import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns `{ member, organisation, timeZone, constraints, sites, departments, sitesById,
 * departmentsById, activeSites, activeDepartments, editableDepartments, isManager, isSupervisor,
 * loadDepartments, signOut }`, or null while no organisation is open. `isSupervisor` is also true
 * for a manager. A worker's lists hold only their own departments and those of loaded shifts.
 */
export function useSession() {
  return useContext(SessionContext);
}
