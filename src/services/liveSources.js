import { addDays, hasRole } from '@rotaline/domain';
import { collection, doc } from 'firebase/firestore';

import {
  createDatedListAccessors,
  createDepartmentWeekAccessors,
  createDocumentAccessors,
  createListAccessors,
  createWorkerWeekAccessors,
} from './offline/cacheAccessors';
import {
  createDepartmentShiftQueries,
  createDepartmentWeekQueries,
  createWorkerWeekQueries,
} from './queries/shifts';
import { subscribeToDocument, subscribeToQueries } from './subscriptions';

// A live source pairs a Firestore listener with its entries in the offline cache.

export function createDocumentSource(firestore, offlineCache, path) {
  return {
    queryKey: ['session', path],
    subscribe: (onData, onError) => subscribeToDocument(doc(firestore, path), onData, onError),
    ...createDocumentAccessors(offlineCache, path),
  };
}

export function createCollectionSource(firestore, offlineCache, path) {
  return {
    queryKey: ['session', path],
    subscribe: (onData, onError) =>
      subscribeToQueries([collection(firestore, path)], onData, onError),
    ...createListAccessors(offlineCache, path),
  };
}

/**
 * Holds the shifts that start yesterday or `today` in `departmentIds`, or in every department when
 * that is null. Workers may not read it.
 */
export function createTodayShiftsSource(scope, offlineCache, today, departmentIds) {
  const range = { fromDate: addDays(today, -1), toDate: today };
  return {
    queryKey: ['cachedShifts', range, departmentIds],
    subscribe: (onData, onError) =>
      subscribeToQueries(
        createDepartmentShiftQueries(scope, range, departmentIds),
        onData,
        onError,
      ),
    ...createDatedListAccessors(offlineCache, 'todayShifts', today),
  };
}

/** A worker's source ignores `departmentIds`: it holds every shift that the worker may read. */
export function createRosterWeekSource(scope, offlineCache, weekStartDate, departmentIds) {
  if (hasRole(scope.member, 'supervisor')) {
    return {
      queryKey: ['cachedShifts', weekStartDate, departmentIds],
      subscribe: (onData, onError) =>
        subscribeToQueries(
          createDepartmentWeekQueries(scope, weekStartDate, departmentIds),
          onData,
          onError,
        ),
      ...createDepartmentWeekAccessors(offlineCache, weekStartDate, departmentIds),
    };
  }
  return {
    queryKey: ['cachedShifts', weekStartDate, scope.member.departmentIds],
    subscribe: (onData, onError) =>
      subscribeToQueries(createWorkerWeekQueries(scope, weekStartDate), onData, onError),
    ...createWorkerWeekAccessors(offlineCache, weekStartDate),
  };
}
