import { findText, pressControl, renderApp } from '../support/app';
import { parseIcalFile } from '../support/exportFiles';
import { EARLY_TIMES, LATE_TIMES, NIGHT_TIMES } from '../support/factories';
import { createTestPlant } from '../support/plant';

it('exports a worker’s 3 published shifts as 3 VEVENTs with their start and end', async () => {
  const plant = await createTestPlant();
  const members = [plant.worker];
  await plant.addShifts([
    { ...EARLY_TIMES, startDate: '2027-03-10', members },
    { ...NIGHT_TIMES, startDate: '2027-03-12', members },
    { ...LATE_TIMES, startDate: '2027-04-01', members },
    { ...LATE_TIMES, startDate: '2027-03-11', members: [plant.supervisor] },
  ]);
  const { services } = await renderApp({ member: plant.worker });

  await pressControl(/^More/);
  await pressControl('Export');
  await pressControl('My shifts');
  await pressControl(/^iCal/);
  await pressControl('Export and share');

  await findText('Exported 3 shifts');
  expect(parseIcalFile(services.files.sharedFiles[0]).events).toMatchObject([
    { start: '2027-03-10T06:00:00.000Z', end: '2027-03-10T14:00:00.000Z' },
    { start: '2027-03-12T22:00:00.000Z', end: '2027-03-13T06:00:00.000Z' },
    { start: '2027-04-01T13:00:00.000Z', end: '2027-04-01T21:00:00.000Z' },
  ]);
});
