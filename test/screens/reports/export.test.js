import { screen } from '@testing-library/react-native';

import { createFakeCalendar } from '../../../dev/standIns/fakeCalendar';
import { findText, pressControl, renderApp } from '../../support/app';
import { parseCsvFile } from '../../support/exportFiles';
import { LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

const renderExport = (options) => renderApp({ member: plant.worker, route: 'Export', ...options });

describe('file export', () => {
  it('shares the chosen department and range as CSV', async () => {
    const departmentId = plant.packing.id;
    await plant.addShifts([
      { departmentId },
      { departmentId, startDate: '2027-03-17' },
      { startDate: '2027-03-17' },
    ]);
    const { services } = await renderExport({ member: plant.supervisor });

    await pressControl('Department', { index: 0 });
    await pressControl('Department', { index: 1 });
    await pressControl('Packing');
    await pressControl('Dates');
    await pressControl('Next week');
    await pressControl(/^CSV/);
    await pressControl('Export and share');

    await findText('Exported 1 shift');
    const [file] = services.files.sharedFiles;
    expect(file.fileName).toBe('shifts-packing-2027-03-15-to-2027-03-21.csv');
    expect(parseCsvFile(file)).toMatchObject([
      { 'Start date': '2027-03-17', Department: 'Packing' },
    ]);
  });

  it('opens from the roster with its department and month', async () => {
    await plant.addShift({ departmentId: plant.packing.id });
    const params = { screen: 'Roster', params: { departmentId: plant.packing.id } };
    const { services } = await renderApp({ member: plant.manager, route: 'Tabs', params });

    await pressControl('Month');
    await pressControl('More options');
    await pressControl('Export');
    await pressControl('Export and share');

    await findText('Exported 1 shift');
    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'shifts-packing-2027-03-01-to-2027-03-31.csv' },
    ]);
  });

  it('shares nothing for an empty range and says so', async () => {
    const { services } = await renderExport();

    await pressControl('Export and share');

    expect(await findText('No published shifts on these dates')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });

  it('names the missing department of a member who has none', async () => {
    await renderExport({ member: await plant.addMember({ departmentIds: [] }) });

    await pressControl('Department');
    await pressControl('Export and share');

    expect(await findText('Choose a department to export.')).toBeOnTheScreen();
  });

  it('shows an error, not a success, when the file cannot be shared', async () => {
    await plant.addShift({ members: [plant.worker] });
    await renderExport({
      services: { files: { shareFile: () => Promise.reject(new Error('ENOSPC')) } },
    });

    await pressControl('Export and share');

    expect(await findText(/^The file couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Exported 1 shift')).toBeNull();
  });
});

describe('calendar sync', () => {
  let shifts;

  beforeEach(async () => {
    shifts = await plant.addShifts(
      ['2027-03-10', '2027-03-12'].map((startDate) => ({ startDate, members: [plant.worker] })),
    );
  });

  async function syncAllShifts(expectedMessage) {
    await pressControl('Add my shifts to calendar');
    await pressControl(/^Family/);
    await findText(expectedMessage);
  }

  async function renderAndSync() {
    const app = await renderExport();
    await syncAllShifts('Calendar: 2 shifts added');
    return app;
  }

  function changeShift(callableName, shift, fields) {
    return callAs(plant.supervisor, callableName, {
      ...shift,
      shiftId: shift.id,
      expectedUpdatedAt: shift.updatedAt,
      ...fields,
    });
  }

  it('adds every shift to the chosen calendar', async () => {
    const { services } = await renderAndSync();

    expect(services.calendar.getEvents()).toMatchObject(
      shifts.map(({ start, end }) => ({
        calendarId: 'family',
        title: 'Early · Assembly',
        start,
        end,
      })),
    );
  });

  it('duplicates nothing when repeated', async () => {
    const { services } = await renderAndSync();

    await syncAllShifts('Your calendar is up to date');

    expect(services.calendar.getEvents()).toHaveLength(2);
  });

  it('updates a moved shift and removes a cancelled one, but keeps other events', async () => {
    const { calendar } = (await renderAndSync()).services;
    const { start, end } = shifts[1];
    await calendar.createEvent('family', { title: 'Dentist', location: '', notes: '', start, end });
    await changeShift('saveShift', shifts[0], LATE_TIMES);
    await changeShift('deleteShift', shifts[1]);

    await syncAllShifts('Calendar: 1 shift updated, 1 shift removed');

    expect(calendar.getEvents()).toMatchObject([
      { title: 'Late · Assembly', start: Date.parse('2027-03-10T14:00:00Z') },
      { title: 'Dentist' },
    ]);
  });

  it('adds one shift from its detail screen', async () => {
    const { services } = await renderExport({
      route: 'ShiftDetail',
      params: { shiftId: shifts[1].id },
    });

    await pressControl('Add to calendar');
    await pressControl(/^Personal/);

    await findText('Calendar: 1 shift added');
    expect(services.calendar.getEvents()).toMatchObject([{ start: shifts[1].start }]);
  });

  it('removes only the cancelled shift from its detail screen', async () => {
    const app = await renderAndSync();
    await changeShift('deleteShift', shifts[0]);
    await app.navigate('ShiftDetail', { shiftId: shifts[0].id });

    await pressControl('Remove from calendar');

    await findText('Calendar: 1 shift removed');
    expect(app.services.calendar.getEvents()).toMatchObject([{ start: shifts[1].start }]);
  });

  it('explains a denied permission', async () => {
    await renderExport({ services: { calendar: createFakeCalendar({ isGranted: false }) } });

    await pressControl('Add my shifts to calendar');

    expect(await findText('Rotaline can’t use your calendar')).toBeOnTheScreen();
  });

  it('syncs once a denied permission is granted in the settings', async () => {
    const calendar = createFakeCalendar({ isGranted: false });
    await renderExport({ services: { calendar } });
    await pressControl('Add my shifts to calendar');
    await pressControl('Open phone settings');

    await syncAllShifts('Calendar: 2 shifts added');

    expect(calendar.getEvents()).toHaveLength(2);
  });

  it('explains that the phone has no writable calendar', async () => {
    await renderExport({ services: { calendar: createFakeCalendar({ calendars: [] }) } });

    await pressControl('Add my shifts to calendar');

    expect(await findText('No calendar to add to')).toBeOnTheScreen();
  });
});
