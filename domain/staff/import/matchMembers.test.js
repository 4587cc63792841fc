import { matchMembers } from './matchMembers.js';

const MEMBER = { name: 'Tom Reid', email: 'tom@example.com', employeeNumber: '0042' };

function matchRow(fields, members = [MEMBER]) {
  const row = { rowNumber: 2, email: null, ...fields };
  return matchMembers({ rows: [row], members, isUnchanged: () => false }).get(row);
}

describe('matchMembers by employeeNumber', () => {
  it('matches a renamed person whose number lacks its leading zeros', () => {
    expect(matchRow({ name: 'Tom Brown', employeeNumber: '42' })).toEqual({ member: MEMBER });
  });

  it('prefers the exact number to one that differs in leading zeros', () => {
    const namesake = { name: 'Tom Reid', email: null, employeeNumber: '42' };

    expect(matchRow(namesake, [MEMBER, namesake])).toEqual({ member: namesake });
  });

  it('matches a person with a new email and a reordered name', () => {
    const match = matchRow({ name: 'Reid, Tom', email: 'new@example.com', employeeNumber: '0042' });

    expect(match).toEqual({ member: MEMBER });
  });
});
