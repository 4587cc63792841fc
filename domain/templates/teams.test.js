import { listWorkersWithoutTeam, splitIntoTeams } from '../index.js';

function createWorker(id, fields) {
  const defaults = { appRole: 'worker', status: 'active', departmentIds: ['packing'] };
  return { id, name: id, skillTags: [], ...defaults, ...fields };
}

describe('splitIntoTeams', () => {
  it('creates teams whose sizes differ by at most one', () => {
    const members = ['a', 'b', 'c', 'd', 'e'].map((id) => createWorker(id));
    expect(splitIntoTeams(members, 3)).toEqual([['a', 'd'], ['b', 'e'], ['c']]);
  });

  it('puts two people with the same skill in different teams', () => {
    const members = ['a', 'b', 'c', 'd'].map((id, index) =>
      createWorker(id, { skillTags: index % 2 === 0 ? ['Forklift'] : [] }),
    );
    expect(splitIntoTeams(members, 2)).toEqual([
      ['b', 'a'],
      ['d', 'c'],
    ]);
  });
});

it('listWorkersWithoutTeam returns only current workers of the department with no team', () => {
  const members = [
    createWorker('withoutTeam'),
    createWorker('inTeam'),
    createWorker('removed', { status: 'removed' }),
    createWorker('supervisor', { appRole: 'supervisor' }),
    createWorker('otherDepartment', { departmentIds: ['assembly'] }),
  ];
  const teams = [{ memberIds: ['inTeam'] }];
  expect(listWorkersWithoutTeam({ members, teams, departmentId: 'packing' })).toEqual([members[0]]);
});
