import { createPresetRotation } from '@rotaline/domain';
import { capitalize, range, sortBy } from 'es-toolkit';

import { serverDependencies } from './emulators.js';
import { createTestId, createTestMember } from './factories.js';
import { createTestPlant } from './plant.js';
import { callAs } from './server.js';

export function createTestTemplate(presetId = 'fourOnFourOffDays') {
  return { id: createTestId(), name: 'Line rota', ...createPresetRotation(presetId, capitalize) };
}

async function addTeam(plant, letter, teamSize) {
  const departmentId = plant.assembly.id;
  const members = range(teamSize).map((index) =>
    createTestMember({
      orgId: plant.orgId,
      name: `Worker ${letter}${index + 1}`,
      departmentIds: [departmentId],
    }),
  );
  await plant.addDocuments('members', members);
  const memberIds = members.map(({ id }) => id);
  const team = await plant.addDocument('teams', {
    departmentId,
    name: `Crew ${letter}`,
    memberIds,
  });
  return { ...team, members };
}

/** Stores a plant with a template and its teams in Assembly. `input` is for 1 to 28 April 2027. */
export async function createRotationPlant({ presetId, teamSize = 2, constraints } = {}) {
  const plant = await createTestPlant({ constraints });
  const templateFields = { ...createTestTemplate(presetId), orgId: plant.orgId };
  const template = await plant.addDocument('templates', templateFields);
  const teams = await Promise.all(
    template.teamOffsets.map((_, teamIndex) => addTeam(plant, 'ABCD'[teamIndex], teamSize)),
  );
  const input = {
    runId: createTestId(),
    templateId: template.id,
    departmentId: plant.assembly.id,
    fromDate: '2027-04-01',
    toDate: '2027-04-28',
    crews: teams.map((team, teamIndex) => ({ teamIndex, teamId: team.id })),
  };
  return { plant, template, teams, input };
}

/** Returns `input` with the `conflictDigests` of its preview. */
export async function addPreviewDigests(plant, input) {
  const { conflictDigests } = await callAs(plant.supervisor, 'previewTemplateRun', input);
  return { ...input, conflictDigests };
}

export async function previewAndApply(plant, input, options) {
  return callAs(plant.supervisor, 'applyTemplate', await addPreviewDigests(plant, input), options);
}

export async function listSortedShifts(plant) {
  return sortBy(await plant.listDocuments('shifts'), ['start']);
}

/** Returns a Firestore client that awaits `callback` before it starts its second transaction. */
export function interceptSecondTransaction(callback) {
  const { firestore } = serverDependencies;
  let transactionCount = 0;
  return {
    collection: (path) => firestore.collection(path),
    getAll: (...references) => firestore.getAll(...references),
    async runTransaction(operation) {
      transactionCount += 1;
      if (transactionCount === 2) await callback();
      return firestore.runTransaction(operation);
    },
  };
}

/** Stores a run of 48 shifts whose commit failed after the 29 shifts of its first chunk. */
export async function createInterruptedRun() {
  const rotation = await createRotationPlant({ teamSize: 50 });
  const input = { ...rotation.input, toDate: '2027-05-18' };
  const firestore = interceptSecondTransaction(() => Promise.reject(new Error('connection lost')));
  const call = previewAndApply(rotation.plant, input, { firestore });
  await expect(call).rejects.toThrow('connection lost');
  return { ...rotation, input };
}
