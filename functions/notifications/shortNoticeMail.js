import {
  addDays,
  compareShiftsByStart,
  getLocalDate,
  getShiftMessageParams,
} from '@rotaline/domain';

import { renderMail } from '../mail/renderMail.js';
import { listMemberShifts } from '../roster/index.js';

const LISTED_DAY_COUNT = 7;

const HEADINGS_BY_TYPE = {
  shiftAssigned: 'You have a new shift',
  shiftPublished: 'You have a new shift',
  shiftChanged: 'Your shift has changed',
  shiftMoved: 'You have been moved to another shift',
  shiftCancelled: 'Your shift is cancelled',
  shiftUnassigned: 'You have been taken off a shift',
};

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function describeShift({ shiftName, startDate, startTime, endTime }) {
  return `${shiftName}, ${dateFormat.format(new Date(startDate))}, ${startTime}–${endTime}`;
}

function describeUpcomingShifts(shifts) {
  const period = `in the next ${LISTED_DAY_COUNT} days`;
  if (shifts.length === 0) return `You now have no shifts ${period}.`;
  const lines = shifts.map((shift) => describeShift(getShiftMessageParams(shift)));
  return [`Your shifts ${period} are now:`, ...lines].join('\n');
}

async function listUpcomingShifts(context, memberId, timeZone) {
  const today = getLocalDate(context.now, timeZone);
  const shifts = await listMemberShifts(context, {
    memberIds: [memberId],
    fromDate: addDays(today, -1),
    toDate: addDays(today, LISTED_DAY_COUNT - 1),
  });
  return shifts
    .filter((shift) => shift.status === 'published' && shift.end > context.now)
    .sort(compareShiftsByStart);
}

/**
 * E-mails a roster change to its member, with the shifts that they now have.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('@rotaline/domain/entities.js').Notification} notification
 */
export async function sendShortNoticeMail(context, { memberId, type, messageParams }) {
  const { store, mailer } = context;
  const [member, organisation] = await Promise.all([
    store.getDocument('members', memberId),
    store.getOrganisation(),
  ]);
  if (!member.email || member.status === 'removed') return;

  const upcomingShifts = await listUpcomingShifts(context, memberId, organisation.timeZone);
  const heading = HEADINGS_BY_TYPE[type] ?? 'Your roster has changed';
  const changedShiftLines = type in HEADINGS_BY_TYPE ? [describeShift(messageParams)] : [];
  await mailer.sendMail({
    to: member.email,
    ...renderMail({
      subject: [heading, ...changedShiftLines].join(': '),
      heading,
      paragraphs: [...changedShiftLines, describeUpcomingShifts(upcomingShifts)],
      footer: `${organisation.name} e-mails you when a shift changes within 48 hours of its start.`,
    }),
  });
}
