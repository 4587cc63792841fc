/** Returns a query for the active members with `appRole`. */
export function createActiveRoleQuery(store, appRole) {
  return store
    .getCollection('members')
    .where('status', '==', 'active')
    .where('appRole', '==', appRole);
}

/** Returns the members of any of `departmentIds`, removed ones included. */
export function listDepartmentMembers(store, departmentIds) {
  return store.listDocumentsIn(
    store.getCollection('members'),
    'departmentIds',
    'array-contains-any',
    departmentIds,
  );
}

/** Returns a query for the requests with `status`. */
export function createRequestStatusQuery(store, status) {
  return store.getCollection('requests').where('status', '==', status);
}

/** Returns the departments' approved requests whose dates overlap [fromDate, toDate]. */
export function listApprovedRequests(store, { departmentIds, fromDate, toDate }) {
  // Ordering by toDate first keeps past requests, which accumulate, out of the index scan.
  const query = createRequestStatusQuery(store, 'approved')
    .where('toDate', '>=', fromDate)
    .where('fromDate', '<=', toDate)
    .orderBy('toDate')
    .orderBy('fromDate');
  return store.listDocumentsIn(query, 'departmentIds', 'array-contains-any', departmentIds);
}
