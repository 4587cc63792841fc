import { addDays, addShiftMember, getLocalDate } from '@rotaline/domain';
import { cloneDeepWith } from 'es-toolkit';

import { buildEntities } from '../demo/plant/buildEntities.js';
import { getRotationShiftId } from '../demo/plant/rotations.js';
import { seedDemoPlant } from '../demo/plant/seedDemoPlant.js';

const LARGE_SHIFT_MEMBER_COUNT = 30;

// Each replacement has 40 characters.
const LONG_NAMES = new Map([
  ['Northfield Works', 'Northfield Precision Engineering Limited'],
  ['Leeds', 'Leeds Cross Green Industrial Estate East'],
  ['Assembly', 'Final assembly and end-of-line test cell'],
  ['Early', 'Early changeover and line start-up shift'],
  ['Asha Patel', 'Ashalatha Venkataraghavan-Krishnamoorthy'],
  ['Tom Reid', 'Thomas Maximilian Reid-Montgomery-Harris'],
  ['Mei Lin', 'Marie-Antoinette Lin de la Rochefoucauld'],
  ['Dev Nair', 'Devendranath Parameswaran Nair-Whitfield'],
  ['Nina Cole', 'Nina Wilhelmina Cole-Abernethy-Fairbanks'],
]);

/** Fills the first shift of the next day in Assembly to `LARGE_SHIFT_MEMBER_COUNT`. */
function enlargeShift({ organisation, members, shifts }, now) {
  const startDate = addDays(getLocalDate(now, organisation.timeZone), 1);
  const shift = shifts.find(({ id }) => id === getRotationShiftId('assembly', startDate, 'Early'));
  const addedMembers = members
    .filter(({ id }) => !shift.memberIds.includes(id))
    .slice(shift.memberIds.length - LARGE_SHIFT_MEMBER_COUNT);
  Object.assign(shift, addedMembers.reduce(addShiftMember, shift), {
    requiredCount: LARGE_SHIFT_MEMBER_COUNT,
  });
}

/** Stores the demo plant with 40-character names and a 30-person shift. Its ids are unchanged. */
export function seedLongNamePlant(dependencies) {
  const now = dependencies.clock.now();
  const entities = cloneDeepWith(buildEntities(now), (value) => LONG_NAMES.get(value));
  enlargeShift(entities, now);
  return seedDemoPlant(dependencies, entities);
}
