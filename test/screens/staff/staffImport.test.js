import { LIMITS, parseStaffCsv } from '@rotaline/domain';
import { screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl, renderApp, typeText } from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

const STAFF_CSV =
  'Name;Department;Hours;Shoe size\nJosé Núñez;Dispatch;37,5;9\nTom Reid;Packing;lots;8';

let plant;
let app;

beforeEach(async () => {
  plant = await createTestPlant();
  app = await renderApp({ member: plant.manager, route: 'StaffImport' });
});

function pickFile(bytes) {
  app.services.documentPicker.setNextFile({ fileName: 'staff.csv', bytes });
  return pressControl('Choose a CSV file');
}

async function pasteRows(text) {
  await typeText('Pasted rows', text);
  await pressControl('Check these rows');
}

describe('the staff import', () => {
  it('previews new people, new departments, errors and ignored columns', async () => {
    await pickFile(Buffer.from(STAFF_CSV));

    for (const text of [
      'José Núñez',
      'New departments',
      'Row 3 · Hours',
      '“lots” isn’t a number of hours from 0 to 168.',
      'Column not used: Shoe size',
    ]) {
      expect(await findText(text)).toBeOnTheScreen();
    }
  });

  it('imports the valid rows and opens the staff list', async () => {
    await pickFile(Buffer.from(STAFF_CSV));

    await pressControl('Import 1 person');

    await findText('4 people');
    expect(screen.getByText('José Núñez')).toBeOnTheScreen();
  });

  it('updates a person from pasted rows', async () => {
    await pasteRows('Name\tHours\nAsha Patel\t0');
    await findText('Contract hours 40 h → 0 h');

    await pressControl('Import 1 person');

    await findText('Import finished · 1 updated');
    expect(await plant.findDocument('members', plant.worker.id)).toMatchObject({
      contractHoursWeek: 0,
    });
  });

  it('changes only the roles that are ticked', async () => {
    await pasteRows('Name\tApp role\nAsha Patel\tSupervisor\nNina Cole\tWorker');

    await pressControl('Asha Patel');
    await pressControl('Import 1 person');

    await findText(/^Import finished/);
    const members = await plant.listDocuments('members');
    expect(members.filter(({ appRole }) => appRole === 'supervisor')).toHaveLength(2);
  });

  it('has nothing to import when every row is up to date', async () => {
    await pasteRows('Name\tDepartment\nAsha Patel\tAssembly');

    expect(await findLabel('Nothing to import')).toBeDisabled();
  });

  it('keeps pasted rows that have no header, for correction', async () => {
    await pasteRows('Tom Reid');
    await findText(/^There’s no name column/);

    await pressControl('Start again');

    expect(screen.getByDisplayValue('Tom Reid')).toBeOnTheScreen();
  });

  it.each([
    [
      'another encoding',
      () => Buffer.from(STAFF_CSV, 'latin1'),
      /choose Save As, then “CSV UTF-8”/,
    ],
    [
      'too many bytes',
      () => Buffer.alloc(LIMITS.importByteCount + 1),
      /^staff.csv is over the limit of 2 MB/,
    ],
    [
      'too many rows',
      () => Buffer.from(`Name${'\nTom Reid'.repeat(LIMITS.importRowCount + 1)}`),
      /up to 5,000 rows/,
    ],
  ])('explains why a file with %s is refused', async (_, createBytes, expectedMessage) => {
    await pickFile(createBytes());

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });

  it('shares an example file that parses without errors', async () => {
    await pressControl('Share an example file');

    const { text } = await waitUntil(() => app.services.files.sharedFiles[0]);
    expect(parseStaffCsv(text)).toMatchObject({
      rows: [{ name: 'Sam Taylor' }, {}, {}],
      errors: [],
      ignoredColumnNames: [],
    });
  });
});
