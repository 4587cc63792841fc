import { parseIcalFile } from '../../support/exportFiles.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { updateShiftAs } from '../../support/shifts.js';

async function exportDate(plant, date) {
  const input = { scope: 'mine', format: 'ical', fromDate: date, toDate: date };
  const { file } = await callAs(plant.worker, 'exportShifts', input);
  return file;
}

async function exportSingleShift(fields, plantOptions) {
  const plant = await createTestPlant(plantOptions);
  const shift = await plant.addShift({ members: [plant.worker], ...fields });
  return exportDate(plant, shift.startDate);
}

async function exportEvent(plant, shift) {
  return parseIcalFile(await exportDate(plant, shift.startDate)).events[0];
}

it('writes every event time in UTC', async () => {
  const { text } = await exportSingleShift(
    { startDate: '2027-05-12', startTime: '18:00', endTime: '06:00' },
    { timeZone: 'Europe/Vienna' },
  );

  expect(text).toContain('\r\nDTSTART:20270512T160000Z\r\n');
  expect(text).toContain('\r\nDTEND:20270513T040000Z\r\n');
  expect(text).toContain('\r\nDTSTAMP:20270309T053200Z\r\n');
});

it.each(['Europe/London', 'Europe/Oslo', 'America/Argentina/Buenos_Aires', 'UTC'])(
  'names %s in the VTIMEZONE and in X-WR-TIMEZONE',
  async (timeZone) => {
    const { calendar } = parseIcalFile(await exportSingleShift({}, { timeZone }));

    expect(calendar.getFirstSubcomponent('vtimezone').getFirstPropertyValue('tzid')).toBe(timeZone);
    expect(calendar.getFirstPropertyValue('x-wr-timezone')).toBe(timeZone);
  },
);

describe('a note with a line break, a comma and 200 accented letters', () => {
  const notes = `Gate 2, then left;\nEND:VEVENT\n${'é'.repeat(200)}`;

  it('round-trips through an independent parser', async () => {
    const { events } = parseIcalFile(await exportSingleShift({ notes }));

    expect(events).toMatchObject([
      { summary: 'Early · Assembly', location: 'Leeds', description: notes },
    ]);
  });

  it('is folded into CRLF-terminated lines of at most 75 octets', async () => {
    const { text } = await exportSingleShift({ notes });

    const lines = text.split('\r\n');
    expect(lines.pop()).toBe('');
    expect(lines.filter((line) => /[\r\n]/.test(line) || Buffer.byteLength(line) > 75)).toEqual([]);
  });
});

it('removes control characters from text', async () => {
  const { events } = parseIcalFile(await exportSingleShift({ notes: 'Gate\u0007 2' }));

  expect(events[0].description).toBe('Gate 2');
});

it('shares no UID between exports of different shifts', async () => {
  const plant = await createTestPlant();
  const shifts = await plant.addShifts(
    ['2027-03-10', '2027-03-11'].map((startDate) => ({ startDate, members: [plant.worker] })),
  );

  const [first, second] = await Promise.all(shifts.map((shift) => exportEvent(plant, shift)));

  expect(first.uid).not.toBe(second.uid);
});

it('keeps the UID and raises SEQUENCE when the shift changes', async () => {
  const plant = await createTestPlant();
  const shift = await plant.addShift({ members: [plant.worker] });
  const eventBefore = await exportEvent(plant, shift);
  await updateShiftAs(plant.supervisor, shift, { endTime: '15:00' });

  const eventAfter = await exportEvent(plant, shift);

  expect(eventAfter.uid).toBe(eventBefore.uid);
  expect(eventAfter.sequence).toBeGreaterThan(eventBefore.sequence);
});
