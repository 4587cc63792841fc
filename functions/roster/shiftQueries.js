import { MAX_DISJUNCTION_COUNT, MAX_FILTERED_MEMBER_COUNT } from '@rotaline/domain';

const MAX_UNFILTERED_READS_PER_MEMBER = 5;

/** Returns a query for the shifts whose startDate is in [fromDate, toDate]; `toDate` is optional. */
export function createShiftRangeQuery(store, { fromDate, toDate }) {
  const query = store.getCollection('shifts').where('startDate', '>=', fromDate);
  return toDate ? query.where('startDate', '<=', toDate) : query;
}

/** Returns the departments' shifts of every status whose startDate is in the range. */
export function listDepartmentShifts({ store }, { departmentIds, fromDate, toDate }) {
  return store.listDocumentsIn(
    createShiftRangeQuery(store, { fromDate, toDate }),
    'departmentId',
    'in',
    departmentIds,
  );
}

/**
 * Resolves to whether `query` needs a filter on `memberCount` members. One unfiltered query is faster
 * than several filtered ones while it matches few documents.
 */
export async function shouldFilterByMember(store, query, memberCount) {
  if (memberCount <= MAX_DISJUNCTION_COUNT) return true;
  if (memberCount > MAX_FILTERED_MEMBER_COUNT) return false;
  return (await store.countDocuments(query)) > MAX_UNFILTERED_READS_PER_MEMBER * memberCount;
}

/**
 * Returns the members' shifts of every status whose startDate is in the range. With `fieldNames`,
 * which must include `memberIds`, it reads only those fields.
 */
export async function listMemberShifts({ store }, { memberIds, fromDate, toDate, fieldNames }) {
  const rangeQuery = createShiftRangeQuery(store, { fromDate, toDate });
  const query = fieldNames ? rangeQuery.select(...fieldNames) : rangeQuery;
  if (await shouldFilterByMember(store, rangeQuery, memberIds.length)) {
    return store.listDocumentsIn(query, 'memberIds', 'array-contains-any', memberIds);
  }
  const memberIdSet = new Set(memberIds);
  const shifts = await store.listDocuments(query);
  return shifts.filter((shift) => shift.memberIds.some((memberId) => memberIdSet.has(memberId)));
}
