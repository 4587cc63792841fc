import Papa from 'papaparse';

// Papa's default pattern misses multi-line cells, leading whitespace and the full-width signs.
const FORMULA_PATTERN = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

/**
 * @typedef {{ fileName: string, mimeType: string, text: string }} TextFile
 */

/**
 * Returns a CSV file with a byte-order mark, without which Excel does not decode UTF-8. A cell that
 * a spreadsheet would evaluate as a formula is prefixed with an apostrophe.
 * @param {{ baseName: string, header: string[], rows: Array<Array<?(string | number)>> }} table
 * @returns {TextFile}
 */
export function createCsvFile({ baseName, header, rows }) {
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return { fileName: `${baseName}.csv`, mimeType: 'text/csv', text: `\uFEFF${csv}\r\n` };
}
