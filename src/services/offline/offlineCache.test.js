import { addDays } from '@rotaline/domain';
import { range } from 'es-toolkit';

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestMember, createTestShift } from '../../../test/support/factories';
import { createDepartmentWeekAccessors } from './cacheAccessors';
import { createOfflineCache, eraseOtherCaches } from './offlineCache';

const IDENTITY = { orgId: 'org', memberId: 'member', appRole: 'manager' };
const WEEK_START_DATE = '2027-03-08';
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

const assemblyShift = createTestShift({ departmentId: 'assembly' });
const packingShift = createTestShift({ departmentId: 'packing' });

let storage;
let cache;

beforeEach(() => {
  storage = createMemoryStorage();
  cache = createOfflineCache(storage, IDENTITY);
});

afterEach(() => jest.restoreAllMocks());

function getWeek({ weekIndex = 0, departmentIds = ['assembly', 'packing'] } = {}) {
  return createDepartmentWeekAccessors(
    cache,
    addDays(WEEK_START_DATE, 7 * weekIndex),
    departmentIds,
  );
}

async function listCachedWeekIndexes(weekCount) {
  const weeks = await Promise.all(
    range(weekCount).map((weekIndex) => getWeek({ weekIndex }).readCache()),
  );
  return range(weekCount).filter((weekIndex) => weeks[weekIndex]);
}

describe('offline cache', () => {
  it('distinguishes an empty week from one that was never loaded', async () => {
    await getWeek().writeCache([]);

    expect(await getWeek().readCache()).toEqual([]);
    expect(await getWeek({ weekIndex: 1 }).readCache()).toBeUndefined();
  });

  it('reads one department of a week that was loaded for several', async () => {
    await getWeek().writeCache([assemblyShift, packingShift]);

    expect(await getWeek({ departmentIds: ['packing'] }).readCache()).toEqual([packingShift]);
  });

  it('misses when one requested department was never loaded', async () => {
    await getWeek({ departmentIds: ['packing'] }).writeCache([packingShift]);

    expect(await getWeek().readCache()).toBeUndefined();
  });

  it('evicts the least recently loaded of 9 weeks', async () => {
    for (const weekIndex of [...range(8), 0, 8])
      await getWeek({ weekIndex }).writeCache([assemblyShift]);

    expect(await listCachedWeekIndexes(9)).toEqual([0, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('stores an evicted week again when its shifts are unchanged', async () => {
    for (const weekIndex of [...range(9), 0])
      await getWeek({ weekIndex }).writeCache([assemblyShift]);

    expect(await getWeek().readCache()).toEqual([assemblyShift]);
  });

  it('rewrites only the department whose shift changed', async () => {
    await getWeek().writeCache([assemblyShift, packingShift]);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await getWeek().writeCache([assemblyShift, { ...packingShift, requiredCount: 9 }]);

    const writtenText = JSON.stringify(multiSet.mock.calls);
    expect(writtenText).toContain(packingShift.id);
    expect(writtenText).not.toContain(assemblyShift.id);
  });

  it('splits a 2,000-person department into values that Android can read', async () => {
    const members = range(500).map(() => createTestMember({ name: '陳'.repeat(100) }));
    const shifts = range(21).map(() => createTestShift({ members }));

    await getWeek().writeCache(shifts);

    const entries = await storage.multiGet(await storage.getAllKeys());
    const maxByteCount = Math.max(...entries.map(([, value]) => Buffer.byteLength(value)));
    expect(maxByteCount).toBeLessThan(ANDROID_MAX_VALUE_BYTES / 2);
    expect(await getWeek().readCache()).toEqual(shifts);
  });

  it.each([
    '{"chunkCount":1,"enti',
    '{"chunkCount":1,"entities":[7]}',
    '{"chunkCount":2,"entities":[]}',
  ])('is discarded when a value is %s', async (damagedValue) => {
    jest.spyOn(console, 'warn').mockImplementation();
    await getWeek().writeCache([assemblyShift, packingShift]);
    await storage.setItem((await storage.getAllKeys())[0], damagedValue);

    expect(await getWeek().readCache()).toBeUndefined();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('warns and resolves when the storage is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await getWeek().writeCache([assemblyShift]);

    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('eraseOtherCaches', () => {
  it('keeps the cache of the same identity', async () => {
    await getWeek().writeCache([assemblyShift]);

    await eraseOtherCaches(storage, IDENTITY);

    expect(await getWeek().readCache()).toEqual([assemblyShift]);
  });

  it.each([
    ['another member', { ...IDENTITY, memberId: 'other' }],
    ['another role', { ...IDENTITY, appRole: 'worker' }],
    ['no identity', null],
  ])('erases the cache, with its pending writes, for %s', async (_description, identity) => {
    await storage.setItem('appearance', 'dark');

    await Promise.all([getWeek().writeCache([assemblyShift]), eraseOtherCaches(storage, identity)]);

    expect(await storage.getAllKeys()).toEqual(['appearance']);
  });

  it('erases a cache of another version', async () => {
    await storage.setItem('offlineCache/v0/org/member/manager/ownShifts#0', '[]');

    await eraseOtherCaches(storage, IDENTITY);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
