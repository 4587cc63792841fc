import { NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;
let shiftsByName;

beforeAll(async () => {
  plant = await createTestPlant();
  const members = [plant.worker];
  const shifts = await plant.addShifts([
    { name: 'Ended', startDate: '2027-03-08', members },
    { ...NIGHT_TIMES, name: 'Running', startDate: '2027-03-08', members },
    { name: 'Upcoming', startDate: '2027-12-01', departmentId: plant.packing.id, members },
    { name: 'Draft', status: 'draft', members },
    { name: 'Cancelled', status: 'cancelled', members },
    { name: 'Unassigned' },
  ]);
  shiftsByName = Object.fromEntries(shifts.map((shift) => [shift.name, shift]));
});

async function listTitles(input) {
  const events = await callAs(plant.worker, 'listCalendarEvents', input);
  return events.map((event) => event.title);
}

it('lists the caller’s published shifts that have not ended', async () => {
  expect(await listTitles({})).toEqual(['Running · Assembly', 'Upcoming · Packing']);
});

it('limits the result to shiftId', async () => {
  expect(await listTitles({ shiftId: shiftsByName.Upcoming.id })).toEqual(['Upcoming · Packing']);
});

it.each(['Draft', 'Cancelled', 'Unassigned'])(
  'returns nothing for the shiftId of %s',
  async (name) => {
    expect(await listTitles({ shiftId: shiftsByName[name].id })).toEqual([]);
  },
);
