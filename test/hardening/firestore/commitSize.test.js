// Production Firestore refuses a commit above 10 MiB, index entries included. The emulator does not.

import { addDays, LIMITS } from '@rotaline/domain';
import { omit, range } from 'es-toolkit';
import { Transaction } from 'firebase-admin/firestore';

import { createTestId, createTestMember } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { getIndexedDocumentSize } from './storageSize.js';

const MAX_COMMIT_SIZE = 10 * 1024 * 1024;

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

afterEach(() => jest.restoreAllMocks());

function addWorkers(workerCount) {
  const fields = { orgId: plant.orgId, departmentIds: [plant.assembly.id] };
  return plant.addDocuments(
    'members',
    range(workerCount).map(() => createTestMember(fields)),
  );
}

/** Runs a callable, and returns the size of the documents that each of its transactions stores. */
async function listCommitSizes(name, input) {
  const spies = ['create', 'set'].map((methodName) =>
    jest.spyOn(Transaction.prototype, methodName),
  );
  await callAs(plant.manager, name, input);

  const sizesByTransaction = new Map();
  for (const { mock } of spies) {
    mock.calls.forEach(([{ path }, entity], callIndex) => {
      const transaction = mock.contexts[callIndex];
      const size = getIndexedDocumentSize(path, omit(entity, ['id']));
      sizesByTransaction.set(transaction, (sizesByTransaction.get(transaction) ?? 0) + size);
    });
  }
  return [...sizesByTransaction.values()];
}

async function expectCommitsWithinLimit(name, input) {
  const commitSizes = await listCommitSizes(name, input);

  expect(commitSizes.length).toBeGreaterThan(1);
  expect(Math.max(...commitSizes)).toBeLessThan(MAX_COMMIT_SIZE);
}

describe('every commit stays under 10 MiB', () => {
  it('when many shifts with the longest notes are created', async () => {
    const notes = '注'.repeat(LIMITS.noteLength);
    await plant.addShifts(range(60).map(() => ({ notes })));

    await expectCommitsWithinLimit('copyWeek', {
      weekStartDate: '2027-03-08',
      targetWeekStartDate: '2027-03-15',
      weekCount: 12,
      departmentIds: [plant.assembly.id],
      includesPeople: false,
    });
  });

  it('when many members are each assigned and notified', async () => {
    const workers = await addWorkers(1_200);
    const shifts = await plant.addShifts(
      range(3).map((dayCount) => ({
        startDate: addDays('2027-03-15', dayCount),
        requiredCount: 400,
      })),
    );

    await expectCommitsWithinLimit('applyAutoFill', {
      runId: createTestId(),
      assignments: workers.map(({ id }, index) => ({
        shiftId: shifts[index % 3].id,
        memberId: id,
      })),
    });
  });

  it('when an open shift is announced to a large department', async () => {
    await addWorkers(2_500);
    const shift = await plant.addShift();

    await expectCommitsWithinLimit('announceOpenShift', { shiftId: shift.id });
  });

  it('when people with the most skills are imported', async () => {
    const skillTags = range(LIMITS.skillTagCount).map((index) => `Skill ${index}`);
    const rows = range(600).map((index) => `Worker ${index},Assembly,${skillTags.join('|')}`);

    await expectCommitsWithinLimit('importStaff', {
      siteId: plant.site.id,
      text: ['Name,Department,Skills', ...rows].join('\n'),
    });
  });
});
