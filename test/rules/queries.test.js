import { collection, collectionGroup, getDocs, query, where } from 'firebase/firestore';

import {
  ACTIVE_MEMBERS,
  SUPERVISORS_AND_MANAGER,
  getOrgCollection,
  listAllowedCallers,
} from './rulesEnvironment.js';

const FILTERS = {
  published: where('status', '==', 'published'),
  departmentId: where('departmentId', 'in', ['assembly']),
  twoDepartmentIds: where('departmentId', 'in', ['assembly', 'packing']),
  departmentIds: where('departmentIds', 'array-contains-any', ['assembly']),
  memberId: where('memberId', '==', 'worker'),
  memberIds: where('memberIds', 'array-contains', 'worker'),
  coverMemberId: where('coverMemberId', '==', 'colleague'),
  coverType: where('type', '==', 'cover'),
};

describe('list queries', () => {
  it.each([
    ['sites', [], ACTIVE_MEMBERS],
    ['departments', [], ACTIVE_MEMBERS],
    ['departmentClosures', [], ACTIVE_MEMBERS],
    ['members', ['departmentIds'], SUPERVISORS_AND_MANAGER],
    ['skills', [], SUPERVISORS_AND_MANAGER],
    ['teams', ['departmentId'], SUPERVISORS_AND_MANAGER],
    ['templates', [], SUPERVISORS_AND_MANAGER],
    ['templateRuns', ['departmentId'], SUPERVISORS_AND_MANAGER],
    ['availability', [], SUPERVISORS_AND_MANAGER],
    ['availability', ['memberId'], [...SUPERVISORS_AND_MANAGER, 'worker']],
    ['shifts', ['departmentId'], SUPERVISORS_AND_MANAGER],
    ['shifts', ['memberIds'], SUPERVISORS_AND_MANAGER],
    ['shifts', ['published', 'twoDepartmentIds'], SUPERVISORS_AND_MANAGER],
    ['shifts', ['published', 'departmentId'], [...SUPERVISORS_AND_MANAGER, 'worker', 'colleague']],
    ['shifts', ['published', 'memberIds'], [...SUPERVISORS_AND_MANAGER, 'worker']],
    ['assignments', [], ['manager']],
    ['assignments', ['departmentId'], ['manager', 'supervisor']],
    ['requests', [], ['manager']],
    ['requests', ['departmentIds'], ['manager', 'supervisor']],
    ['requests', ['memberId'], ['manager', 'worker']],
    ['requests', ['coverMemberId'], ['manager']],
    ['requests', ['coverMemberId', 'coverType'], ['manager', 'colleague']],
    ['auditEntries', ['twoDepartmentIds'], ['manager']],
    ['auditEntries', ['departmentId', 'memberIds'], ['manager', 'supervisor']],
    ['autoFillRuns', [], []],
    ['notifications', [], []],
    ['notifications', ['memberId'], ['worker']],
    ['deviceTokens', ['memberId'], ['worker']],
    ['pushMessages', ['memberId'], ['worker']],
  ])(
    '%s filtered by %j is allowed for %j',
    async (collectionName, filterNames, expectedCallers) => {
      const filters = filterNames.map((filterName) => FILTERS[filterName]);
      const runQuery = (firestore) =>
        getDocs(query(getOrgCollection(firestore, collectionName), ...filters));

      expect(await listAllowedCallers(runQuery)).toEqual(expectedCallers);
    },
  );

  it('refuses a list of organisations', async () => {
    expect(await listAllowedCallers((firestore) => getDocs(collection(firestore, 'orgs')))).toEqual(
      [],
    );
  });

  it('refuses a collection group query across organisations', async () => {
    const runQuery = (firestore) => getDocs(collectionGroup(firestore, 'members'));

    expect(await listAllowedCallers(runQuery)).toEqual([]);
  });
});
