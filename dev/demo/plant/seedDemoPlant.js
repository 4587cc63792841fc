import { getLocalDate, getWeekStartDate } from '@rotaline/domain';

import { seedOrganisation } from '../../backend/seedOrganisation.js';
import { importModules } from '../../importModules.js';
import { buildEntities } from './buildEntities.js';
import { getDemoId } from './identities.js';
import { getRotationShiftId } from './rotations.js';

const FEATURES_URL = new URL('../', import.meta.url);

async function seedEntities(dependencies, entities) {
  const plant = await seedOrganisation(dependencies, entities);
  await dependencies.auth.importUsers(
    plant.members.map(({ userId, email }) => ({ uid: userId, email, emailVerified: true })),
  );

  function getMember(name) {
    const member = plant.members.find((candidate) => candidate.id === getDemoId(name));
    if (!member) throw new Error(`The demo plant has no member with name "${name}"`);
    return member;
  }

  const today = getLocalDate(plant.now, plant.organisation.timeZone);
  return {
    ...plant,
    dependencies,
    today,
    weekStartDate: getWeekStartDate(today),
    getMember,
    getShiftId: getRotationShiftId,
  };
}

/**
 * Stores the demo plant, dated from the clock's today. Each module in dev/demo/ then adds its
 * feature's data with `addDemoData(demo)`.
 */
export async function seedDemoPlant(
  dependencies,
  entities = buildEntities(dependencies.clock.now()),
) {
  const plant = await seedEntities(dependencies, entities);
  const demo = {
    ...plant,
    supervisor: plant.getMember('Nina Cole'),
    worker: plant.getMember('Asha Patel'),
  };
  for (const feature of await importModules(FEATURES_URL)) {
    try {
      await feature.exports.addDemoData(demo);
    } catch (cause) {
      throw new Error(`dev/demo/${feature.name}.js failed`, { cause });
    }
  }
  return demo;
}

/** Stores the demo organisation as it is just after its creation: one site and its manager. */
export function seedEmptyPlant(dependencies) {
  const { organisation, sites, members } = buildEntities(dependencies.clock.now());
  return seedEntities(dependencies, {
    organisation,
    sites: sites.slice(0, 1),
    departments: [],
    members: members.slice(0, 1),
  });
}
