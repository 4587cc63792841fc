import { compact, isEqual, partition, uniq } from 'es-toolkit';

import { normaliseSearchText } from '../../text.js';
import { matchHeaders } from './columns.js';

// Matches all of a total's label except its group name: "Total for Assembly", "Assembly - Total".
const TOTAL_PATTERN = /^(grand |sub-?)?totals?\b( for|:| [-–])?|( [-–])? (sub-?)?totals?:?$/i;
const FOOTNOTE_PATTERN =
  /^([#*]|(exported|generated|printed|end of|confidential)\b|page \d|\d+ \w+$)|: /i;
const WORD_PATTERN = /[a-z]{2}/i;

/**
 * Removes a report's totals, footnotes, repeated headers and group headers. A group header has the
 * shape of a row with only a name, so it is removed only when a total names its group.
 * @param {{ headers: string[], records: { cells: string[] }[] }} table
 */
export function selectPersonRecords({ headers, records }) {
  const columnIndexes = matchHeaders(headers);
  const getValues = ({ cells }) => getLabelAndValues(cells, columnIndexes);
  const [totalRecords, otherRecords] = partition(records, (record) =>
    isTotalRow(getValues(record)),
  );
  const groupKeys = new Set(totalRecords.map((record) => getGroupKey(getValues(record)[0])));
  const isGroupHeader = (values) => values.length === 1 && groupKeys.has(getGroupKey(values[0]));

  return otherRecords.filter(
    (record) =>
      !isEqual(record.cells, headers) &&
      !isFootnote(record.cells) &&
      !isGroupHeader(getValues(record)),
  );
}

// Returns the name and the other values of recognised columns, or every value if the name is blank.
function getLabelAndValues(cells, columnIndexes) {
  const nameIndex = columnIndexes.name ?? columnIndexes.firstName;
  if (!cells[nameIndex]) return compact(cells);
  return compact(uniq([nameIndex, ...Object.values(columnIndexes)]).map((index) => cells[index]));
}

function isTotalRow([label, ...otherValues]) {
  return TOTAL_PATTERN.test(label) && !otherValues.some((value) => WORD_PATTERN.test(value));
}

function isFootnote(cells) {
  const values = compact(cells);
  return values.length === 1 && FOOTNOTE_PATTERN.test(values[0]);
}

function getGroupKey(label) {
  return normaliseSearchText(label.replace(TOTAL_PATTERN, '').trim());
}
