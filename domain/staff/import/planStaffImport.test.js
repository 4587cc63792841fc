import { range } from 'es-toolkit';

import { LIMITS } from '../../limits.js';
import { createMember } from '../members.js';
import { parseStaffCsv } from './parseStaffCsv.js';
import { planStaffImport } from './planStaffImport.js';

const MANAGER = createMember({
  id: 'paul',
  orgId: 'org',
  name: 'Paul Grant',
  email: 'paul@example.com',
  appRole: 'manager',
  status: 'active',
});
const SITES = ['Leeds', 'York', 'Hull'].map((name) => ({
  id: name.toLowerCase(),
  name,
  archived: false,
}));
const ASSEMBLY = { id: 'assembly', siteId: 'leeds', name: 'Assembly', archived: false };

function planImport(text, { members = [], departments = [ASSEMBLY] } = {}) {
  return planStaffImport({
    rows: parseStaffCsv(text).rows,
    members: [
      MANAGER,
      ...members.map((fields) => createMember({ id: 'tom', name: 'Tom Reid', ...fields })),
    ],
    sites: SITES,
    departments,
    siteId: 'leeds',
    importId: 'import',
    caller: MANAGER,
  });
}

describe('planStaffImport matching', () => {
  it('adds an unknown person as a worker with no invitation', () => {
    const { additions } = planImport('Name,Department\nTom Reid,assembly');

    expect(additions).toMatchObject([
      {
        member: { id: 'import-2', appRole: 'worker', departmentIds: ['assembly'], invitedAt: null },
      },
    ]);
  });

  it.each([
    ['employeeNumber', 'Employee number', '1042'],
    ['email', 'Email', 'tom@example.com'],
  ])('matches a renamed person by %s', (fieldName, header, value) => {
    const { updates } = planImport(`Name,${header}\nThomas Reid,${value}`, {
      members: [{ [fieldName]: value }],
    });

    expect(updates).toMatchObject([{ member: { id: 'tom' }, changes: { name: 'Thomas Reid' } }]);
  });

  it('matches by name a person who has no identifier yet', () => {
    const { updates } = planImport('Name,Email\nTom Reid,tom@example.com', { members: [{}] });

    expect(updates).toMatchObject([
      { member: { id: 'tom' }, changes: { email: 'tom@example.com' } },
    ]);
  });

  it('adds a person who reuses the employeeNumber of a removed member', () => {
    const { additions } = planImport('Name,ID\nMei Lin,7', {
      members: [{ employeeNumber: '7', status: 'removed' }],
    });

    expect(additions).toMatchObject([{ member: { name: 'Mei Lin', employeeNumber: '7' } }]);
  });

  it('reports removedMember with the stored name of the matching holder of an employeeNumber', () => {
    const removedFields = { employeeNumber: '7', status: 'removed' };

    const { errors } = planImport('Name,ID\nThomas Reid,7', {
      members: [removedFields, { ...removedFields, id: 'mei', name: 'Mei Lin' }],
    });

    expect(errors).toEqual([{ code: 'removedMember', name: 'Tom Reid', rowNumber: 2 }]);
  });

  it('adds and flags a namesake whose employeeNumber differs', () => {
    const { additions } = planImport('Name,Employee number\nTom Reid,2', {
      members: [{ employeeNumber: '1' }],
    });

    expect(additions).toMatchObject([{ hasNamesake: true }]);
  });

  it('matches namesakes without identifiers when their rows are unchanged', () => {
    const members = [{ jobTitle: 'Welder' }, { id: 'tom2', jobTitle: 'Packer' }];

    expect(
      planImport('Name,Job\nTom Reid,Packer\nTom Reid,Welder', { members }).unchangedCount,
    ).toBe(2);
  });

  it.each([
    ['ambiguousName', 'Name,Hours\nTom Reid,20', [{}, { id: 'tom2' }]],
    [
      'identifierConflict',
      'Name,Email,ID\nTom Reid,tom@example.com,7',
      [{ email: 'tom@example.com' }, { id: 'mei', employeeNumber: '7' }],
    ],
    [
      'duplicateRow',
      'Name,Email,ID\nTom Reid,tom@example.com,\nT Reid,,7',
      [{ email: 'tom@example.com', employeeNumber: '7' }],
    ],
    ['numberTaken', 'Name,ID\nMei Lin,7', [{ employeeNumber: '7' }]],
    [
      'numberTaken',
      'Name,ID,Email\nAnna Reid,7,anna@example.com',
      [{ employeeNumber: '7', email: 'tom@example.com' }],
    ],
    ['removedMember', 'Name,ID\nTom Reid,7', [{ employeeNumber: '7', status: 'removed' }]],
    [
      'emailLocked',
      'Name,ID,Email\nTom Reid,7,new@example.com',
      [{ employeeNumber: '7', email: 'tom@example.com', status: 'active' }],
    ],
    ['ownRole', 'Name,App role\nPaul Grant,Worker', []],
  ])('skips a row with the error %s', (code, text, members) => {
    expect(planImport(text, { members })).toMatchObject({
      errors: [{ code }],
      additions: [],
      updates: [],
      roleChanges: [],
    });
  });
});

describe('planStaffImport changes', () => {
  it('keeps the stored value of a blank cell', () => {
    const members = [{ jobTitle: 'Welder', skillTags: ['Forklift'], departmentIds: ['assembly'] }];

    expect(planImport('Name,Job,Skills,Department\nTom Reid,,,', { members }).unchangedCount).toBe(
      1,
    );
  });

  it('keeps the leading zeros that a spreadsheet dropped', () => {
    const members = [{ employeeNumber: '0042', phone: '07700 900123' }];

    expect(planImport('Name,ID,Phone\nTom Reid,42,7700900123', { members }).unchangedCount).toBe(1);
  });

  it('separates a role change from the other changes', () => {
    const { updates, roleChanges } = planImport('Name,App role,Hours\nTom Reid,Manager,20', {
      members: [{}],
    });

    expect(updates[0].changes).toEqual({ contractHoursWeek: 20 });
    expect(roleChanges).toMatchObject([{ member: { id: 'tom' }, appRole: 'manager' }]);
  });

  it('spells a skill as its first holder does', () => {
    const { additions } = planImport('Name,Skills\nMei Lin,FORKLIFT; Crane\nRaj Shah,crane', {
      members: [{ skillTags: ['Forklift'] }],
    });

    expect(additions.map(({ member }) => member.skillTags)).toEqual([
      ['Forklift', 'Crane'],
      ['Crane'],
    ]);
  });
});

describe('planStaffImport departments', () => {
  const yorkAssembly = { ...ASSEMBLY, id: 'yorkAssembly', siteId: 'york' };

  it('creates an unknown department once, in the default site', () => {
    const { newDepartments } = planImport('Name,Department\nTom Reid,Packing\nMei Lin,PACKING');

    expect(newDepartments).toMatchObject([{ name: 'Packing', siteId: 'leeds' }]);
  });

  it('creates an unknown site with its department', () => {
    const { newSites, newDepartments } = planImport(
      'Name,Site,Department\nTom Reid,Derby,Assembly',
    );

    expect(newSites).toMatchObject([{ name: 'Derby' }]);
    expect(newDepartments).toMatchObject([{ name: 'Assembly', siteId: newSites[0].id }]);
  });

  it('creates no department for a skipped row', () => {
    expect(
      planImport('Name,App role,Department\nPaul Grant,Worker,Packing').newDepartments,
    ).toEqual([]);
  });

  it('matches a department whose name contains a comma', () => {
    const { additions } = planImport('Name;Department\nTom Reid;Goods in, North', {
      departments: [{ ...ASSEMBLY, name: 'Goods in, North' }],
    });

    expect(additions[0].member.departmentIds).toEqual(['assembly']);
  });

  it('keeps a person in their own department when two sites share its name', () => {
    const plan = planImport('Name,Department\nTom Reid,Assembly', {
      members: [{ departmentIds: ['yorkAssembly'] }],
      departments: [ASSEMBLY, yorkAssembly],
    });

    expect(plan.unchangedCount).toBe(1);
  });

  it.each([
    ['archived', [{ ...ASSEMBLY, archived: true }]],
    ['ambiguousDepartment', [yorkAssembly, { ...ASSEMBLY, siteId: 'hull' }]],
  ])('skips a row with the error %s', (code, departments) => {
    expect(planImport('Name,Department\nTom Reid,Assembly', { departments }).errors).toEqual([
      { code, rowNumber: 2, value: 'Assembly' },
    ]);
  });

  it('rejects an import that exceeds memberCount', () => {
    const members = range(LIMITS.memberCount - 1).map((index) => ({
      id: `member${index}`,
      name: `Person ${index}`,
    }));

    expect(() => planImport('Name\nMei Lin', { members })).toThrow(
      'memberCount must be at most 10000',
    );
  });

  it('rejects an import that exceeds departmentCount', () => {
    const lines = range(LIMITS.departmentCount).map((index) => `Person ${index},Line ${index}`);

    expect(() => planImport(['Name,Department', ...lines].join('\n'))).toThrow(
      'departmentCount must be at most 200',
    );
  });
});
