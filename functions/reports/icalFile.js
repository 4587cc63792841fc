import { describeShiftEvent } from '@rotaline/domain';
import { ICalCalendar } from 'ical-generator';
import { tzlib_get_ical_block as getTimeZoneBlock } from 'timezones-ical-library';

const CRLF = '\r\n';
const PRODUCT_ID = { company: 'Rotaline', product: 'Rotaline', language: 'EN' };

// RFC 5545 allows no control character in a text value, except a tab and an escaped line break.
function removeControlCharacters(text) {
  return text.replace(/[^\P{Cc}\t\r\n]/gu, '');
}

function createEvent({ shift, department, site }, { orgId, now }) {
  const { title, location, notes, start, end } = describeShiftEvent(shift, department, site);
  return {
    id: `${shift.id}@${orgId}.rotaline`,
    sequence: shift.revisionNumber,
    stamp: new Date(now),
    start: new Date(start),
    end: new Date(end),
    summary: removeControlCharacters(title),
    location: removeControlCharacters(location),
    description: removeControlCharacters(notes) || null,
  };
}

function createTimeZoneLines(timeZone) {
  // For a linked zone the library returns the link's target: Europe/Berlin for Europe/Oslo.
  const [block] = getTimeZoneBlock(timeZone);
  const namedBlock = block.replace(/^(TZID|X-LIC-LOCATION):.*$/gm, `$1:${timeZone}`);
  return `X-WR-TIMEZONE:${timeZone}${CRLF}${namedBlock}${CRLF}`;
}

/**
 * Returns an iCalendar file with one VEVENT per shift, in UTC, and a VTIMEZONE for `timeZone`.
 * @param {import('./exportRecords.js').ExportRecord[]} records At least one.
 * @param {{ baseName: string, timeZone: string, orgId: string, now: number }} options
 */
export function createIcalFile(records, { baseName, timeZone, orgId, now }) {
  const calendar = new ICalCalendar({
    prodId: PRODUCT_ID,
    events: records.map((record) => createEvent(record, { orgId, now })),
  });
  // ical-generator's `timezone` option writes DTSTAMP in the server's local time and puts properties
  // after the VTIMEZONE, both against RFC 5545. The library also omits the last CRLF.
  const text = calendar
    .toString()
    .replace('BEGIN:VEVENT', `${createTimeZoneLines(timeZone)}BEGIN:VEVENT`);
  return { fileName: `${baseName}.ics`, mimeType: 'text/calendar', text: text + CRLF };
}
