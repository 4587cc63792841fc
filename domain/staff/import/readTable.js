import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { cleanCell } from './cells.js';
import { isHeaderRow, matchHeaders } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
// An empty cell, a ruled line, or the code fence around rows pasted from a chat.
const FILLER_PATTERN = /^[-–—=_:` ]*$/;
// Excel hides this line, so it takes no row number.
const SEPARATOR_HINT_PATTERN = /^\ufeff?"?sep=.*\n/i;

/**
 * Finds the header row and splits the rows below it into cleaned cells, without the empty rows.
 * @param {string} text
 * @returns {?{ headers: string[], records: { rowNumber: number, cells: string[], hasQuoteError: boolean }[] }}
 *   Null when no row has a name column. `rowNumber` is the one that a spreadsheet shows.
 */
export function readTable(text) {
  const csv = text.replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT_PATTERN, '');
  const header = findHeader(csv);
  if (!header) return null;

  const { data, errors } = Papa.parse(csv, { delimiter: header.delimiter, newline: '\n' });
  const quoteErrorIndexes = new Set(errors.map((error) => error.row));
  const records = [];
  for (let rowIndex = header.rowIndex + 1; rowIndex < data.length; rowIndex += 1) {
    const cells = data[rowIndex].map(cleanCell);
    if (cells.every((cell) => FILLER_PATTERN.test(cell))) continue;
    records.push({
      rowNumber: rowIndex + 1,
      cells,
      hasQuoteError: quoteErrorIndexes.has(rowIndex),
    });
  }
  return { headers: header.cells, records };
}

// Papa Parse infers a delimiter from cell counts, which a title row or a list of skills skews.
// The header is the row that names the most fields under any delimiter.
function findHeader(csv) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse(csv, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const rows = data.map((cells) => cells.map(cleanCell));
    return rows
      .map((cells, rowIndex) => ({ delimiter, rowIndex, cells }))
      .filter(({ cells, rowIndex }) => isHeaderRow(cells, rows.slice(rowIndex + 1)));
  });
  return maxBy(candidates, ({ cells }) => Object.keys(matchHeaders(cells)).length);
}
