import '../../i18n';
import { describeAuditChanges } from './describeAuditChanges';

const describeChanges = (before, after) => describeAuditChanges({ before, after }, 'Europe/Vienna');

it('lists only the fields that differ', () => {
  const changes = describeChanges(
    { name: 'Late', requiredSkills: ['Forklift'], notes: null },
    { name: 'Night', requiredSkills: ['Forklift'], notes: '' },
  );

  expect(changes).toEqual([
    { fieldName: 'name', label: 'Name', beforeText: 'Late', afterText: 'Night' },
  ]);
});

it('omits the blank fields of a creation', () => {
  expect(describeChanges(null, { name: 'Late', notes: '', requiredSkills: [] })).toMatchObject([
    { beforeText: null, afterText: 'Late' },
  ]);
});

it('has no afterText for a deletion', () => {
  expect(describeChanges({ name: 'Late' }, null)).toMatchObject([
    { beforeText: 'Late', afterText: null },
  ]);
});

it('summarises a change to a long set of names', () => {
  const names = ['Asha', 'Ben', 'Mei', 'Ola'];

  const changes = describeChanges(
    { teamMembers: [...names, 'Tom'] },
    { teamMembers: [...names, 'Dev'] },
  );

  expect(changes).toMatchObject([{ beforeText: null, afterText: 'added Dev; removed Tom' }]);
});

it.each([
  ['startDate', '2027-03-10', 'Wed 10 Mar 2027'],
  ['start', Date.parse('2027-03-10T05:00:00Z'), 'Wed 10 March, 06:00'],
  ['isOpen', false, 'No'],
  ['breakMinutes', 0, '0 min'],
  ['averagingWeeks', 1, '1 week'],
  ['cycleDays', 8, '8 days'],
  ['requiredCount', 4, '4'],
  ['requiredSkills', ['Forklift', 'Welding'], 'Forklift, Welding'],
  ['status', 'pending', 'Waiting'],
  ['appRole', 'supervisor', 'Supervisor'],
  ['monday', { mode: 'none', periods: [] }, 'Not available'],
  [
    'friday',
    { mode: 'only', periods: [{ startTime: '06:00', endTime: '14:00' }] },
    'Only 06:00–14:00',
  ],
  ['notes', '$t(common.save) {{name}}', '$t(common.save) {{name}}'],
])('formats %s %j', (fieldName, value, afterText) => {
  expect(describeChanges({}, { [fieldName]: value })).toMatchObject([
    { beforeText: 'None', afterText },
  ]);
});
