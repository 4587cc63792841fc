import { DAY_MS } from '@rotaline/domain';

import { runTransaction } from '../../functions/core/index.js';
import { updateSkillCatalogue } from '../../functions/staff/skillCatalogue.js';
import { getDemoIdentity } from './plant/identities.js';

const ANY_TIME = { mode: 'any' };
const DAY_OFF = { mode: 'none' };
const SCHOOL_HOURS = { mode: 'only', periods: [{ startTime: '08:00', endTime: '17:00' }] };
const NO_EVENING = { mode: 'except', periods: [{ startTime: '18:00', endTime: '22:00' }] };

function buildSkillCatalogue({ context, members }) {
  const changes = members.map((after) => ({ before: null, after }));
  return runTransaction(context, (transactionContext) =>
    updateSkillCatalogue(transactionContext, changes),
  );
}

async function addTrainee({ callAs, manager, now }, { name, inviteAgeDays, ...fields }) {
  const { id: memberId, email } = getDemoIdentity(name);
  const options = { now: now - (inviteAgeDays ?? 3) * DAY_MS };
  const profile = {
    name,
    email,
    jobTitle: 'Trainee',
    departmentIds: ['quality'],
    contractHoursWeek: 16,
    ...fields,
  };
  await callAs(manager, 'addMember', { memberId, ...profile }, options);
  if (inviteAgeDays) await callAs(manager, 'resendInvite', { memberId }, options);
}

/** Adds one person in each invitation state, and a relief worker's availability. */
export async function addDemoData(demo) {
  await buildSkillCatalogue(demo);
  await addTrainee(demo, { name: 'Aisha Rahman', inviteAgeDays: 2 });
  await addTrainee(demo, { name: 'Bartek Wójcik', inviteAgeDays: 9 });
  await addTrainee(demo, { name: 'Alfie Moore' });
  await addTrainee(demo, { name: 'Colin Hirst', email: null });
  await demo.callAs(
    demo.manager,
    'saveAvailability',
    {
      memberId: demo.getMember('Rosa Jiménez').id,
      days: [SCHOOL_HOURS, SCHOOL_HOURS, NO_EVENING, ANY_TIME, ANY_TIME, DAY_OFF, DAY_OFF],
    },
    { now: demo.now - DAY_MS },
  );
}
