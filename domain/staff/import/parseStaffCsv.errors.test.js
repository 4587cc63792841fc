import { range } from 'es-toolkit';

import { LIMITS } from '../../limits.js';
import { parseStaffCsv } from './parseStaffCsv.js';

function createNameCsv(rowCount) {
  return ['Name', ...range(rowCount).map((index) => `Person ${index}`)].join('\n');
}

describe('parseStaffCsv errors', () => {
  it.each([
    ['invalidEmail', 'Work email', 'asha.example.com'],
    ['invalidPhone', 'Mobile', 'ask Nina'],
    ['scientificNotation', 'Mobile', '4.47701E+11'],
    ['invalidRole', 'App role', 'Boss'],
    ['invalidHours', 'Hours', 'full time'],
    ['invalidHours', 'Hours', '169'],
    ['formulaError', 'Department', '#REF!'],
    ['garbledText', 'Job title', 'M\uFFFDcanicien'],
  ])('reports %s for the column %s with the value %s', (code, columnName, value) => {
    const { errors } = parseStaffCsv(`Name,${columnName}\nAsha Patel,${value}`);

    expect(errors).toEqual([{ code, rowNumber: 2, columnName, value }]);
  });

  it('returns the valid rows around an invalid one', () => {
    const { rows } = parseStaffCsv('Name,Hours\nAsha Patel,40\nTom Reid,many\nMei Lin,20');

    expect(rows.map((row) => row.name)).toEqual(['Asha Patel', 'Mei Lin']);
  });

  it.each([
    ['missingName', 'Name,Hours\n,40'],
    ['tooLong', `Name\n${'a'.repeat(LIMITS.nameLength + 1)}`],
    ['tooManyCells', 'Name,Hours\nAsha Patel,37,5'],
    ['unclosedQuote', 'Name,Hours\n"Asha Patel,40\nTom Reid,40'],
  ])('reports %s with its rowNumber', (code, text) => {
    expect(parseStaffCsv(text)).toMatchObject({ rows: [], errors: [{ code, rowNumber: 2 }] });
  });

  it('reports a repeated address with both row numbers', () => {
    const { errors } = parseStaffCsv(
      'Name,Email\nAsha Patel,asha@example.com\nTom Reid,ASHA@example.com',
    );

    expect(errors).toMatchObject([{ code: 'duplicateValue', rowNumber: 3, otherRowNumber: 2 }]);
  });

  it('reports an identical row', () => {
    const { errors } = parseStaffCsv('Name,Dept\nTom Reid,Assembly\nTom Reid,Assembly');

    expect(errors).toEqual([{ code: 'duplicateRow', rowNumber: 3, otherRowNumber: 2 }]);
  });

  it('accepts a namesake whose row differs', () => {
    const { rows } = parseStaffCsv('Name,Dept\nTom Reid,Assembly\nTom Reid,Packing');

    expect(rows).toHaveLength(2);
  });

  it.each([
    ['missingHeader', ''],
    ['missingHeader', 'Asha Patel,asha@example.com'],
    ['missingHeader', 'Asha Patel,Worker\nTom Reid,Supervisor'],
    ['missingHeader', 'Worker,Asha Patel\nSupervisor,Tom Reid'],
    ['missingHeader', 'Asha Patel,Team member\nTom Reid,Welder'],
    ['missingHeader', 'Who,Site,Role\nAsha Patel,Factory,Worker\nTom Reid,Factory,Supervisor'],
    ['missingHeader', 'Employee,Email\n1042,asha@example.com'],
    ['noRows', 'Name,Email\n'],
    ['duplicateColumn', 'Name,Email,E-mail\nAsha Patel,a@example.com,b@example.com'],
    ['tooManyRows', createNameCsv(LIMITS.importRowCount + 1)],
    ['tooLarge', `Name,Notes\nAsha Patel,${'é'.repeat(LIMITS.importByteCount / 2)}`],
  ])('rejects the whole file with %s', (code, text) => {
    expect(parseStaffCsv(text)).toMatchObject({ rows: [], errors: [{ code, rowNumber: null }] });
  });

  it('accepts exactly importRowCount rows', () => {
    expect(parseStaffCsv(createNameCsv(LIMITS.importRowCount)).rows).toHaveLength(
      LIMITS.importRowCount,
    );
  });
});
