import { compact, omit } from 'es-toolkit';

import { LIMITS } from '../../limits.js';
import { UNIQUE_FIELD_NAMES } from '../members.js';
import { parseCell, ROW_FIELD_NAMES } from './cells.js';
import { findColumnIndexes, getHeaderKey, hasNameColumn } from './columns.js';
import { readTable } from './readTable.js';
import { selectPersonRecords } from './selectPersonRecords.js';

/**
 * @typedef {object} StaffRow A blank or missing cell is null, or an empty list.
 * @property {number} rowNumber
 * @property {string} name
 * @property {?string} email
 * @property {?string} phone
 * @property {?string} jobTitle
 * @property {?string} employeeNumber
 * @property {?string} appRole
 * @property {?string} siteName
 * @property {string[]} departmentNames
 * @property {string[]} skillTags
 * @property {?number} contractHoursWeek
 */

/**
 * @typedef {object} StaffImportError
 * @property {string} code Selects the user text `staff.import.errors.<code>`.
 * @property {?number} rowNumber Null when the whole file is refused.
 * @property {string} [columnName] As the file spells it.
 * @property {string} [value]
 * @property {number} [limit]
 * @property {number} [otherRowNumber]
 */

/**
 * Reads a staff list as a spreadsheet saves or copies it. A row with an error is not in `rows`.
 * @param {string} text
 * @returns {{ rows: StaffRow[], errors: StaffImportError[], ignoredColumnNames: string[] }}
 */
export function parseStaffCsv(text) {
  if (exceedsImportByteLimit(text)) {
    return rejectFile('tooLarge', { limit: LIMITS.importByteCount });
  }
  const table = readTable(text);
  if (!table) return rejectFile('missingHeader');

  const { headers } = table;
  const records = selectPersonRecords(table);
  if (records.length === 0) return rejectFile('noRows');
  if (records.length > LIMITS.importRowCount) {
    return rejectFile('tooManyRows', { limit: LIMITS.importRowCount });
  }

  const columnIndexes = findColumnIndexes(headers, records);
  if (!hasNameColumn(columnIndexes)) return rejectFile('missingHeader');
  const usedIndexes = Object.values(columnIndexes);
  const ignoredColumnNames = compact(headers.filter((_, index) => !usedIndexes.includes(index)));
  const usedKeys = usedIndexes.map((index) => getHeaderKey(headers[index]));
  const columnName = ignoredColumnNames.find((name) => usedKeys.includes(getHeaderKey(name)));
  if (columnName) return rejectFile('duplicateColumn', { columnName });

  return { ...parseRecords(records, { headers, columnIndexes }), ignoredColumnNames };
}

/** Returns true when `text` is larger than `LIMITS.importByteCount` in UTF-8. */
export function exceedsImportByteLimit(text) {
  const limit = LIMITS.importByteCount;
  return text.length > limit || new TextEncoder().encode(text).length > limit;
}

function rejectFile(code, details) {
  return { rows: [], errors: [{ code, rowNumber: null, ...details }], ignoredColumnNames: [] };
}

function parseRecords(records, columns) {
  const rows = [];
  const errors = [];
  const rowNumbersByKey = new Map();

  for (const record of records) {
    const { row, rowErrors } = parseRecord(record, columns);
    if (rowErrors.length > 0) {
      errors.push(...rowErrors);
      continue;
    }
    const identifiers = getRowIdentifiers(row, columns);
    const duplicate = identifiers.find(({ key }) => rowNumbersByKey.has(key));
    if (duplicate) {
      const otherRowNumber = rowNumbersByKey.get(duplicate.key);
      errors.push({ ...duplicate.error, rowNumber: row.rowNumber, otherRowNumber });
      continue;
    }
    for (const { key } of identifiers) rowNumbersByKey.set(key, row.rowNumber);
    rows.push(row);
  }
  return { rows, errors };
}

function parseRecord({ rowNumber, cells, hasQuoteError }, { headers, columnIndexes }) {
  if (hasQuoteError) return { rowErrors: [{ code: 'unclosedQuote', rowNumber }] };
  if (cells.slice(headers.length).some(Boolean)) {
    return { rowErrors: [{ code: 'tooManyCells', rowNumber }] };
  }

  const getCell = (fieldName) => cells[columnIndexes[fieldName]] ?? '';
  const row = { rowNumber };
  const rowErrors = [];
  for (const fieldName of ROW_FIELD_NAMES) {
    const cell = fieldName === 'name' ? getFullName(getCell) : getCell(fieldName);
    const { value, errorCode } = parseCell(fieldName, cell);
    row[fieldName] = value;
    if (errorCode) {
      const columnName = headers[columnIndexes[fieldName] ?? columnIndexes.firstName];
      rowErrors.push({
        code: errorCode,
        rowNumber,
        columnName,
        value: cell.slice(0, LIMITS.nameLength),
      });
    }
  }
  return { row, rowErrors };
}

// Beside "Surname" or "First name" alone, a "Name" column holds either the other part or both.
function getFullName(getCell) {
  const [firstName, name, lastName] = ['firstName', 'name', 'lastName'].map(getCell);
  const isInName = (part) => ` ${name.replace(',', '')} `.includes(` ${part} `);
  const parts = compact([firstName, lastName]);
  const isFullName = name !== '' && (parts.length !== 1 || isInName(parts[0]));
  return isFullName ? name : compact([firstName, name, lastName]).join(' ');
}

/** Returns the keys that no other row may share, each with the error for a row that does. */
function getRowIdentifiers(row, { headers, columnIndexes }) {
  const createIdentifier = (fieldName) => ({
    key: `${fieldName}:${row[fieldName]}`,
    error: {
      code: 'duplicateValue',
      columnName: headers[columnIndexes[fieldName]],
      value: row[fieldName],
    },
  });
  const identifiers = UNIQUE_FIELD_NAMES.filter((fieldName) => row[fieldName]).map(
    createIdentifier,
  );
  if (identifiers.length > 0) return identifiers;
  return [{ key: JSON.stringify(omit(row, ['rowNumber'])), error: { code: 'duplicateRow' } }];
}
