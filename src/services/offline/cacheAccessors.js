import { groupBy } from 'es-toolkit';

import { getWeekEntryName } from './offlineCache';

// Each function returns the `readCache` and `writeCache` of a live source.

export function createListAccessors(offlineCache, entryName) {
  return {
    readCache: () => offlineCache.readEntries([entryName]),
    writeCache: (entities) => offlineCache.writeEntries({ [entryName]: entities }),
  };
}

/** The entry is a cache miss on any date but the one for which it was written. */
export function createDatedListAccessors(offlineCache, entryName, date) {
  const dateEntryName = `${entryName}Date`;
  return {
    async readCache() {
      const isCurrent = (await offlineCache.readEntries([dateEntryName]))?.[0].id === date;
      return isCurrent ? offlineCache.readEntries([entryName]) : undefined;
    },
    writeCache: (entities) =>
      offlineCache.writeEntries({ [entryName]: entities, [dateEntryName]: [{ id: date }] }),
  };
}

export function createDocumentAccessors(offlineCache, entryName) {
  return {
    readCache: async () => (await offlineCache.readEntries([entryName]))?.[0],
    writeCache: (entity) => offlineCache.writeEntries({ [entryName]: entity ? [entity] : [] }),
  };
}

/** A worker loads the same shifts under every filter, so the week is one entry. */
export function createWorkerWeekAccessors(offlineCache, weekStartDate) {
  const entryName = getWeekEntryName(weekStartDate, 'worker');
  return {
    readCache: () => offlineCache.readEntries([entryName]),
    readUpdatedAt: () => offlineCache.readUpdatedAt(weekStartDate, [entryName]),
    writeCache: (shifts, updatedAt) =>
      offlineCache.writeWeek(weekStartDate, { [entryName]: shifts }, updatedAt),
  };
}

/** One entry per department lets a week that was loaded under one filter open under another. */
export function createDepartmentWeekAccessors(offlineCache, weekStartDate, departmentIds) {
  const getEntryName = (departmentId) =>
    getWeekEntryName(weekStartDate, `departments/${departmentId}`);
  return {
    readCache: () => offlineCache.readEntries(departmentIds.map(getEntryName)),
    readUpdatedAt: () => offlineCache.readUpdatedAt(weekStartDate, departmentIds.map(getEntryName)),
    writeCache(shifts, updatedAt) {
      const shiftsByDepartmentId = groupBy(shifts, (shift) => shift.departmentId);
      const entries = departmentIds.map((departmentId) => [
        getEntryName(departmentId),
        shiftsByDepartmentId[departmentId] ?? [],
      ]);
      return offlineCache.writeWeek(weekStartDate, Object.fromEntries(entries), updatedAt);
    },
  };
}
