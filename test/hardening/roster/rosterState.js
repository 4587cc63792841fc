import { addDays, createPresetRotation } from '@rotaline/domain';
import { capitalize, range, zipObject } from 'es-toolkit';

import { EARLY_TIMES, LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';

// Fixed ids give a seed the same documents, in the same order, on every run.
export const DEPARTMENT_IDS = ['welding', 'painting'];
export const WORKER_IDS = range(4).map((index) => `worker-${index}`);
export const TEMPLATE_ID = 'rotation';
export const SKILL_TAG = 'Forklift';

/** Friday to Monday, so that they span two weeks. */
export const DATES = range(4).map((dayCount) => addDays('2027-03-12', dayCount));

const COLLECTION_NAMES = [
  'shifts',
  'assignments',
  'requests',
  'members',
  'templateRuns',
  'autoFillRuns',
  'departmentClosures',
  'auditEntries',
];

function addWorker(plant, id, index) {
  const skillTags = index % 2 === 0 ? [SKILL_TAG] : [];
  return plant.addMember({ id, name: `Worker ${index}`, departmentIds: DEPARTMENT_IDS, skillTags });
}

/**
 * Stores a plant with two published shifts per worker. Its limits are low enough for a few random
 * assignments to break every rule.
 */
export async function createRosterPlant() {
  const plant = await createTestPlant({ constraints: { maxHoursWeek: 24, maxConsecutiveDays: 2 } });
  const rotation = createPresetRotation('twoDaysTwoNights', capitalize);
  await plant.addDocument('templates', { id: TEMPLATE_ID, name: 'Line rota', ...rotation });
  await plant.addDocuments(
    'departments',
    DEPARTMENT_IDS.map((id) => ({ ...plant.assembly, id, name: capitalize(id) })),
  );
  const workers = await Promise.all(WORKER_IDS.map((id, index) => addWorker(plant, id, index)));
  await plant.addShifts(
    DATES.flatMap((startDate, dateIndex) =>
      [EARLY_TIMES, LATE_TIMES].map((times, index) => ({
        id: `${startDate}-${times.name}`,
        departmentId: DEPARTMENT_IDS[index],
        startDate,
        ...times,
        requiredCount: 2,
        members: [workers[(dateIndex + 2 * index) % workers.length]],
      })),
    ),
  );
  return plant;
}

/** Returns the plant's entities by collection name, and its `constraints`. */
export async function loadRosterState(plant) {
  const [constraints, ...collections] = await Promise.all([
    plant.store.getConstraints(),
    ...COLLECTION_NAMES.map(plant.listDocuments),
  ]);
  return { constraints, ...zipObject(COLLECTION_NAMES, collections) };
}
