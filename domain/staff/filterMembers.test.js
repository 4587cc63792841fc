import { filterMembers } from './filterMembers.js';
import { createMember } from './members.js';

const MEMBERS = [
  createMember({
    id: 'asha',
    departmentIds: ['assembly'],
    skillTags: ['Forklift'],
    status: 'active',
  }),
  createMember({ id: 'tom', departmentIds: ['assembly'] }),
  createMember({ id: 'mei', departmentIds: ['packing'], skillTags: ['Forklift'] }),
];

describe('filterMembers', () => {
  it.each([
    [{}, ['asha', 'tom', 'mei']],
    [{ departmentId: 'assembly' }, ['asha', 'tom']],
    [{ skillTag: 'forklift' }, ['asha', 'mei']],
    [{ inviteStatus: 'noEmail' }, ['tom', 'mei']],
    [{ departmentId: 'assembly', skillTag: 'Forklift' }, ['asha']],
  ])('with %j returns %j', (filters, expectedIds) => {
    expect(filterMembers(MEMBERS, filters, 0).map(({ id }) => id)).toEqual(expectedIds);
  });
});
