import { randomUUID } from 'node:crypto';

import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import {
  ACTIVE_MEMBERS,
  ORG_PATH,
  SUPERVISORS_AND_MANAGER,
  listAllowedCallers,
  seedDocument,
  seedPath,
} from './rulesEnvironment.js';

const DEPARTMENT_EDITORS = ['manager', 'supervisor'];
const shift = { status: 'published', departmentId: 'assembly', memberIds: ['worker'] };
const request = {
  type: 'absence',
  memberId: 'worker',
  departmentIds: ['assembly'],
  coverMemberId: null,
};

const SERVER_WRITTEN_COLLECTIONS = [
  ['sites', ACTIVE_MEMBERS, {}],
  ['departments', ACTIVE_MEMBERS, {}],
  ['constraints', ACTIVE_MEMBERS, {}],
  ['departmentClosures', ACTIVE_MEMBERS, {}],
  ['members', SUPERVISORS_AND_MANAGER, { userId: null }],
  ['availability', [...SUPERVISORS_AND_MANAGER, 'worker'], { memberId: 'worker' }],
  ['skills', SUPERVISORS_AND_MANAGER, {}],
  ['teams', SUPERVISORS_AND_MANAGER, { departmentId: 'assembly' }],
  ['templates', SUPERVISORS_AND_MANAGER, {}],
  ['templateRuns', SUPERVISORS_AND_MANAGER, { departmentId: 'assembly' }],
  ['shifts', [...SUPERVISORS_AND_MANAGER, 'worker', 'colleague'], shift],
  ['assignments', DEPARTMENT_EDITORS, { departmentId: 'assembly', memberId: 'worker' }],
  ['requests', [...DEPARTMENT_EDITORS, 'worker'], request],
  ['auditEntries', DEPARTMENT_EDITORS, { departmentId: 'assembly', actorId: 'worker' }],
  ['autoFillChunks', [], {}],
];

function listReaders(path) {
  return listAllowedCallers((firestore) => getDoc(doc(firestore, path)));
}

async function listWriters(path, fields = {}) {
  return [
    ...(await listAllowedCallers((firestore) => setDoc(doc(firestore, `${path}New`), fields))),
    ...(await listAllowedCallers((firestore) => updateDoc(doc(firestore, path), { name: 'New' }))),
    ...(await listAllowedCallers((firestore) => deleteDoc(doc(firestore, path)))),
  ];
}

describe.each(SERVER_WRITTEN_COLLECTIONS)('%s', (collectionName, expectedReaders, fields) => {
  it(`is readable by ${expectedReaders.join(', ') || 'nobody'}`, async () => {
    const path = await seedDocument(collectionName, fields);

    expect(await listReaders(path)).toEqual(expectedReaders);
  });

  it('is writable by nobody', async () => {
    const path = await seedDocument(collectionName, fields);

    expect(await listWriters(path, fields)).toEqual([]);
  });
});

describe('the organisation', () => {
  beforeAll(() => seedPath(ORG_PATH, { name: 'Northfield Works' }));

  it('is readable by its active members', async () => {
    expect(await listReaders(ORG_PATH)).toEqual(ACTIVE_MEMBERS);
  });

  it('is writable by nobody', async () => {
    expect(await listWriters(ORG_PATH)).toEqual([]);
  });
});

describe.each(['memberships', 'signInTokens', 'rateLimits', 'orgDeletions'])('%s', (name) => {
  it('is closed to every client', async () => {
    const path = `${name}/${randomUUID()}`;
    await seedPath(path, { orgId: 'northfield', memberId: 'manager' });

    expect([...(await listReaders(path)), ...(await listWriters(path))]).toEqual([]);
  });
});

describe('a member document', () => {
  it.each(['worker', 'demotedManager', 'removedManager'])(
    'is readable by its own %s',
    async (memberId) => {
      expect(await listReaders(`${ORG_PATH}/members/${memberId}`)).toEqual([
        ...SUPERVISORS_AND_MANAGER,
        memberId,
      ]);
    },
  );

  it('is not readable through a memberId claim once its userId has changed', async () => {
    expect(await listReaders(`${ORG_PATH}/members/replacedManager`)).toEqual(
      SUPERVISORS_AND_MANAGER,
    );
  });

  it('refuses a role change by its own member and by a manager', async () => {
    const promoteWorker = (firestore) =>
      updateDoc(doc(firestore, `${ORG_PATH}/members/worker`), { appRole: 'manager' });

    expect(await listAllowedCallers(promoteWorker)).toEqual([]);
  });
});

describe('a shift', () => {
  it('is hidden from every worker while it is a draft', async () => {
    const path = await seedDocument('shifts', { ...shift, status: 'draft' });

    expect(await listReaders(path)).toEqual(SUPERVISORS_AND_MANAGER);
  });

  it('stays readable by a worker once it is cancelled', async () => {
    const path = await seedDocument('shifts', { ...shift, status: 'cancelled' });

    expect(await listReaders(path)).toContain('worker');
  });

  it('is readable by an assigned worker from another department', async () => {
    const path = await seedDocument('shifts', { ...shift, memberIds: ['packingWorker'] });

    expect(await listReaders(path)).toContain('packingWorker');
  });
});

describe('a request', () => {
  it('is readable by the colleague whom a cover request names', async () => {
    const path = await seedDocument('requests', {
      ...request,
      type: 'cover',
      coverMemberId: 'colleague',
    });

    expect(await listReaders(path)).toEqual([...DEPARTMENT_EDITORS, 'worker', 'colleague']);
  });

  it('hides an absence even from a colleague whom it names', async () => {
    const path = await seedDocument('requests', { ...request, coverMemberId: 'colleague' });

    expect(await listReaders(path)).toEqual([...DEPARTMENT_EDITORS, 'worker']);
  });

  it('is hidden from its requester after removal', async () => {
    const path = await seedDocument('requests', { ...request, memberId: 'removedManager' });

    expect(await listReaders(path)).toEqual(DEPARTMENT_EDITORS);
  });
});

describe('an organisation-wide audit entry', () => {
  it('is readable by managers only', async () => {
    const path = await seedDocument('auditEntries', { departmentId: null });

    expect(await listReaders(path)).toEqual(['manager']);
  });
});

describe('an auto-fill run', () => {
  it('is readable only by the member who applied it', async () => {
    const path = await seedDocument('autoFillRuns', {}, 'supervisor');

    expect(await listReaders(path)).toEqual(['supervisor']);
  });

  it('is writable by nobody', async () => {
    const path = await seedDocument('autoFillRuns', {}, 'supervisor');

    expect(await listWriters(path)).toEqual([]);
  });
});

describe.each(['shifts', 'requests'])('a missing document of %s', (collectionName) => {
  it('reads as missing for active members', async () => {
    expect(await listReaders(`${ORG_PATH}/${collectionName}/missing`)).toEqual(ACTIVE_MEMBERS);
  });
});
