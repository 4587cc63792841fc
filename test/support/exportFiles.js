import ICAL from 'ical.js';
import Papa from 'papaparse';

/** Parses an iCalendar file with ical.js, which shares no code with the library that writes it. */
export function parseIcalFile({ text }) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      location,
      description,
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString(),
    };
  });
  return { calendar, events };
}

/** Returns the rows of a CSV file as objects keyed by column title. */
export function parseCsvFile({ text }) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
