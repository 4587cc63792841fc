import { minBy, Mutex, unionBy } from 'es-toolkit';
import { shallow } from 'zustand/shallow';

import { createChunks, readChunks } from './cacheChunks';

// Increase the version when the shape of a cached entity changes: other versions are discarded.
const CACHE_VERSION = 1;
const ROOT_PREFIX = 'offlineCache/';
const MAX_WEEK_COUNT = 8;
const LOADED_WEEKS_ENTRY = 'loadedWeeks';
const UPDATES_PART = 'updates';

// Operations run one at a time, so that a queued write cannot land after an erasure.
const mutex = new Mutex();

// A storage failure, such as a full disk, must not stop the app: the server has all the data.
async function runExclusively(operation) {
  await mutex.acquire();
  try {
    return await operation();
  } catch (error) {
    console.warn('Offline cache operation failed', error);
    return undefined;
  } finally {
    mutex.release();
  }
}

function getOwnerPrefix({ orgId, memberId, appRole }) {
  return `${ROOT_PREFIX}v${CACHE_VERSION}/${orgId}/${memberId}/${appRole}/`;
}

async function removeKeys(storage, shouldRemove) {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Returns the name of an entry that is evicted together with its week. */
export function getWeekEntryName(weekStartDate, partName) {
  return `weeks/${weekStartDate}/${partName}`;
}

/** Erases every cache but the current version of `identity`'s own. A null `identity` erases all. */
export function eraseOtherCaches(storage, identity) {
  const isOwnKey = (key) => identity !== null && key.startsWith(getOwnerPrefix(identity));
  return runExclusively(() =>
    removeKeys(storage, (key) => key.startsWith(ROOT_PREFIX) && !isOwnKey(key)),
  );
}

/** Returns the cache of one member in one role. Each entry is a named array of entities. */
export function createOfflineCache(storage, identity) {
  const ownerPrefix = getOwnerPrefix(identity);
  const writtenEntitiesByName = new Map();

  async function removeEntries(namePrefix) {
    for (const entryName of writtenEntitiesByName.keys()) {
      if (entryName.startsWith(namePrefix)) writtenEntitiesByName.delete(entryName);
    }
    await removeKeys(storage, (key) => key.startsWith(ownerPrefix + namePrefix));
  }

  async function readEntries(entryNames) {
    const entryKeys = entryNames.map((entryName) => ownerPrefix + entryName);
    try {
      return await readChunks(storage, entryKeys);
    } catch (error) {
      console.warn('Discarding the damaged offline cache', error);
      await removeEntries('');
      return undefined;
    }
  }

  // Unchanged entities keep their identity, so one edit rewrites one entry and not the whole week.
  async function writeEntries(entitiesByName) {
    const changedEntries = Object.entries(entitiesByName).filter(
      ([entryName, entities]) => !shallow(entities, writtenEntitiesByName.get(entryName)),
    );
    if (changedEntries.length === 0) return;
    await storage.multiSet(
      changedEntries.flatMap(([entryName, entities]) =>
        createChunks(ownerPrefix + entryName, entities),
      ),
    );
    changedEntries.forEach(([entryName, entities]) =>
      writtenEntitiesByName.set(entryName, entities),
    );
  }

  // Resolves with `[{ id: entryName, updatedAt }]`.
  async function readWeekUpdates(weekStartDate) {
    return (await readEntries([getWeekEntryName(weekStartDate, UPDATES_PART)])) ?? [];
  }

  async function readUpdatedAt(weekStartDate, entryNames) {
    const updates = (await readWeekUpdates(weekStartDate)).filter(({ id }) =>
      entryNames.includes(id),
    );
    return minBy(updates, (update) => update.updatedAt)?.updatedAt;
  }

  async function writeWeek(weekStartDate, entitiesByName, updatedAt) {
    const updates = unionBy(
      Object.keys(entitiesByName).map((entryName) => ({ id: entryName, updatedAt })),
      await readWeekUpdates(weekStartDate),
      (update) => update.id,
    );
    const previousWeeks = (await readEntries([LOADED_WEEKS_ENTRY])) ?? [];
    const weeks = unionBy([{ id: weekStartDate }], previousWeeks, (week) => week.id);
    for (const evictedWeek of weeks.slice(MAX_WEEK_COUNT)) {
      await removeEntries(getWeekEntryName(evictedWeek.id, ''));
    }
    await writeEntries({
      ...entitiesByName,
      [getWeekEntryName(weekStartDate, UPDATES_PART)]: updates,
      [LOADED_WEEKS_ENTRY]: weeks.slice(0, MAX_WEEK_COUNT),
    });
  }

  return {
    /** Resolves with the entities of all the entries, or with undefined when one is absent. */
    readEntries: (entryNames) => runExclusively(() => readEntries(entryNames)),
    writeEntries: (entitiesByName) => runExclusively(() => writeEntries(entitiesByName)),
    /** Writes the entries of a week, and evicts all but the 8 most recently loaded weeks. */
    writeWeek: (weekStartDate, entitiesByName, updatedAt) =>
      runExclusively(() => writeWeek(weekStartDate, entitiesByName, updatedAt)),
    /** Resolves with the earliest `updatedAt` among the entries of a week, or with undefined. */
    readUpdatedAt: (weekStartDate, entryNames) =>
      runExclusively(() => readUpdatedAt(weekStartDate, entryNames)),
  };
}
