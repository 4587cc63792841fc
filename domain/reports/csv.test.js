import { parseCsvFile } from '../../test/support/exportFiles.js';
import { createCsvFile } from './csv.js';
import { formatReportHours } from './reportCsv.js';

const createSingleCellFile = (cell) =>
  createCsvFile({ baseName: 'notes', header: ['Note'], rows: [[cell]] });

describe('createCsvFile', () => {
  it('starts with a byte-order mark and ends each line with CRLF', () => {
    expect(createSingleCellFile('Çağrı')).toEqual({
      fileName: 'notes.csv',
      mimeType: 'text/csv',
      text: '\uFEFFNote\r\nÇağrı\r\n',
    });
  });

  it.each(['Line 1, "B"', 'First\nSecond', 'A-1 = B+2'])('round-trips %j', (cell) => {
    expect(parseCsvFile(createSingleCellFile(cell))).toEqual([{ Note: cell }]);
  });

  it.each([
    '=1+2',
    '+44 113',
    '-1',
    '@SUM(A1)',
    '＝1+2',
    '=1+2\nSecond',
    '\n=1+2',
    ' =1+2',
    '\tA1',
  ])('escapes the formula %j', (cell) => {
    expect(parseCsvFile(createSingleCellFile(cell))).toEqual([{ Note: `'${cell}` }]);
  });
});

describe('formatReportHours', () => {
  it.each([
    [0, '0.0'],
    [5, '5.0'],
    [37.5, '37.5'],
    [7.75, '7.75'],
    [23 / 3, '7.67'],
    [1200, '1200.0'],
  ])('formats %d as %s', (hours, expectedText) => {
    expect(formatReportHours(hours)).toBe(expectedText);
  });
});
