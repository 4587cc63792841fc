import { createCsvFile } from '../../reports/index.js';
import { parseStaffCsv } from './parseStaffCsv.js';

const CLEAN_CSV = `Name,E-mail,Employee number,Skills,Contract hours
Çağrı Öztürk,cagri@example.com,0042,Forklift; First aid,37.5
`;

function parseFirstRow(text) {
  const { rows, errors } = parseStaffCsv(text);
  expect(errors).toEqual([]);
  return rows[0];
}

describe('parseStaffCsv', () => {
  it('parses every field', () => {
    const row =
      parseFirstRow(`Name,E-mail,Phone,Job title,Employee number,App role,Site,Departments,Skills,Contract hours
Asha Patel,Asha@Example.com,07700 900123,"Lead, nights",0042,Supervisor,Leeds,Assembly; Packing,Forklift,37.5`);

    expect(row).toEqual({
      rowNumber: 2,
      name: 'Asha Patel',
      email: 'asha@example.com',
      phone: '07700 900123',
      jobTitle: 'Lead, nights',
      employeeNumber: '0042',
      appRole: 'supervisor',
      siteName: 'Leeds',
      departmentNames: ['Assembly', 'Packing'],
      skillTags: ['Forklift'],
      contractHoursWeek: 37.5,
    });
  });

  it.each([
    [
      'semicolons and a decimal comma',
      'Name;E-mail;Employee number;Skills;Contract hours\nÇağrı Öztürk;cagri@example.com;0042;Forklift, First aid;37,5',
    ],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['pipes', CLEAN_CSV.replaceAll(',', ' | ')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['a sep= line', `sep=,\n${CLEAN_CSV}`],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
    ['title rows', `Staff list; March\nName,Northfield Works\n\n${CLEAN_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['trailing delimiters', CLEAN_CSV.replaceAll('\n', ',,\n')],
    ['non-breaking and extra spaces', CLEAN_CSV.replaceAll(' ', '\u00a0').replaceAll(',', ' , ')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['a repeated header', `${CLEAN_CSV}${CLEAN_CSV.split('\n')[0]}`],
    ['a totals row', `${CLEAN_CSV}Total,,,,37.5`],
    ['a footnote', `${CLEAN_CSV}Exported on 9 March 2027`],
    ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\``],
    ['a formula that preserves leading zeros', CLEAN_CSV.replace('0042', '="0042"')],
    [
      'other headers in another order',
      'HOURS/WEEK,Payroll No.,skill_tags,Work Email,Full name\n37.5,0042,Forklift|First aid,cagri@example.com,Çağrı Öztürk',
    ],
  ])('parses a file with %s like the clean file', (_, text) => {
    const [cleanRow] = parseStaffCsv(CLEAN_CSV).rows;

    expect(parseStaffCsv(text)).toEqual({
      rows: [{ ...cleanRow, rowNumber: expect.any(Number) }],
      errors: [],
      ignoredColumnNames: [],
    });
  });

  it.each([
    ['Surname,First name', 'Patel,Asha'],
    ['Name,Surname', 'Asha,Patel'],
    ['Name,First name', 'Patel,Asha'],
    ['Name,Surname', 'Asha Patel,Patel'],
    ['Name,First name,Last name', ',Asha,Patel'],
    ['Employee,First name,Surname', '1042,Asha,Patel'],
    ['Employee,First name,Surname', 'APATEL,Asha,Patel'],
    ['Preferred name,First name,Surname', 'Ash,Asha,Patel'],
  ])('joins the name from the columns %s with the cells %s', (header, cells) => {
    expect(parseFirstRow(`${header}\n${cells}`).name).toBe('Asha Patel');
  });

  it.each([
    'Employee',
    'Legal name',
    'Operator name',
    'Team member',
    'Preferred name',
    '"Surname, Forename"',
    '"Name (Last, First)"',
  ])('parses the column %s as name', (header) => {
    expect(parseFirstRow(`ID,${header},Role\n1042,Asha Patel,Worker`).name).toBe('Asha Patel');
  });

  it('parses a leading Employee column as name when no other header is recognised', () => {
    expect(parseFirstRow('Employee,Locker\nAsha Patel,12').name).toBe('Asha Patel');
  });

  it.each([
    ['Employee,First name,Surname', 'E1042,Asha,Patel'],
    ['Worker #,First name,Surname', 'E1042,Asha,Patel'],
    ['Employee,Name', 'E1042,Asha Patel'],
    ['Employee,Payroll name', 'E1042,Asha Patel'],
  ])('parses the first of the columns %s as employeeNumber in the row %s', (header, cells) => {
    expect(parseFirstRow(`${header}\n${cells}`).employeeNumber).toBe('E1042');
  });

  it.each(['Assembly Total', 'ASSEMBLY - subtotal:', 'Total Assembly', 'Total for Assembly'])(
    'skips a group header and its total row %s',
    (label) => {
      const { rows } = parseStaffCsv(`Name,Hours\nAssembly,\nAsha Patel,40\n${label},40`);

      expect(rows).toMatchObject([{ name: 'Asha Patel' }]);
    },
  );

  it('skips a group header and its total row beside an ignored column', () => {
    const { rows } = parseStaffCsv(
      'Month,Hours,Name\nMarch,,Assembly\nMarch,40,Asha Patel\nMarch,40,Assembly Total',
    );

    expect(rows).toMatchObject([{ name: 'Asha Patel' }]);
  });

  it('keeps a person who has a total row of their own', () => {
    const { rows } = parseStaffCsv('Name,Hours\nAsha Patel,40\nAsha Patel Total,40');

    expect(rows).toMatchObject([{ name: 'Asha Patel' }]);
  });

  it('keeps a row with only a name that no total row repeats', () => {
    expect(parseFirstRow('Name,Hours\nTom Reid,\nAsha Patel,40\nTotal,40').name).toBe('Tom Reid');
  });

  it.each(['37,5', '37.50', '37.5 hrs', '37:30', '37:30:00', '37h30', '3.75E+01'])(
    'parses %s as 37.5 contract hours',
    (cell) => {
      expect(parseFirstRow(`Name;Hours\nAsha Patel;${cell}`).contractHoursWeek).toBe(37.5);
    },
  );

  it('keeps zero contract hours distinct from a blank cell', () => {
    const { rows } = parseStaffCsv('Name,Hours\nAsha Patel,0\nTom Reid,');

    expect(rows.map((row) => row.contractHoursWeek)).toEqual([0, null]);
  });

  it.each(['n/a', '-', 'NULL'])('parses the placeholder %s as a blank cell', (cell) => {
    expect(parseFirstRow(`Name,E-mail,Skills\nNa,${cell},${cell}`)).toMatchObject({
      name: 'Na',
      email: null,
      skillTags: [],
    });
  });

  it('extracts the address from a cell with a display name', () => {
    expect(parseFirstRow('Name,Email\nAsha Patel,Asha <asha@example.com>').email).toBe(
      'asha@example.com',
    );
  });

  it('parses a Role column of app roles as appRole', () => {
    expect(parseFirstRow('Name,Role\nPaul Grant,Manager\nTom Reid,Worker')).toMatchObject({
      appRole: 'manager',
      jobTitle: null,
    });
  });

  it('parses a Role column of job titles as jobTitle', () => {
    expect(parseFirstRow('Name,Role\nPaul Grant,Manager\nTom Reid,Welder')).toMatchObject({
      appRole: null,
      jobTitle: 'Manager',
    });
  });

  it.each([
    'Employee #',
    'Staff ID#',
    'Phone (mobile)',
    'E-mail (optional)',
    'Contracted hrs (weekly)',
    'Department(s)',
  ])('recognises the header %s', (header) => {
    expect(parseStaffCsv(`Name*,${header}\nAsha Patel,`)).toMatchObject({
      rows: [{ name: 'Asha Patel' }],
      ignoredColumnNames: [],
    });
  });

  it('prefers the mobile number to the other phone column', () => {
    expect(parseFirstRow('Name,Phone,Mobile\nAsha Patel,0113 496 0000,07700 900123').phone).toBe(
      '07700 900123',
    );
  });

  it('lists the columns that it ignores, a Title of honorifics included', () => {
    const { ignoredColumnNames } = parseStaffCsv(
      'Title,Name,Manager name\nMs,Asha Patel,Nina Cole',
    );

    expect(ignoredColumnNames).toEqual(['Title', 'Manager name']);
  });

  it('removes the apostrophe with which a CSV export guards a leading plus sign', () => {
    const { text } = createCsvFile({
      baseName: 'staff',
      header: ['Name', 'Phone'],
      rows: [['Asha Patel', '+44 7700 900123']],
    });

    expect(parseFirstRow(text).phone).toBe('+44 7700 900123');
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseStaffCsv(
      'sep=,\nStaff list\nName,Skills\n\nAsha Patel,"Forklift\nFirst aid"\nTom Reid,',
    );

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 5]);
  });
});
