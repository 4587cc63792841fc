import { HOUR_MS } from '../time/index.js';
import { getShiftDateRange, getShiftMessageParams, haveShiftDetailsChanged } from './shift.js';

const SHORT_NOTICE_MS = 48 * HOUR_MS;

const SUMMARY_TYPES = {
  shiftAssigned: 'shiftsAssigned',
  shiftPublished: 'shiftsPublished',
  shiftCancelled: 'shiftsCancelled',
  shiftUnassigned: 'shiftsUnassigned',
  shiftChanged: 'shiftsChanged',
};

function getPublishedMemberIds(shift) {
  return new Set(shift?.status === 'published' ? shift.memberIds : []);
}

function listMemberEvents({ before, after }, now) {
  const previousMemberIds = getPublishedMemberIds(before);
  const currentMemberIds = getPublishedMemberIds(after);
  const isShortNotice = [before, after].some(
    (shift) =>
      shift?.status === 'published' && shift.end > now && shift.start - now <= SHORT_NOTICE_MS,
  );
  const events = [];
  for (const memberId of currentMemberIds) {
    if (!previousMemberIds.has(memberId)) {
      const type = before?.status === 'draft' ? 'shiftPublished' : 'shiftAssigned';
      events.push({ memberId, type, shift: after, isShortNotice });
    } else if (haveShiftDetailsChanged(before, after)) {
      events.push({ memberId, type: 'shiftChanged', shift: after, isShortNotice });
    }
  }
  for (const memberId of previousMemberIds) {
    if (currentMemberIds.has(memberId)) continue;
    const type = after?.status === 'published' ? 'shiftUnassigned' : 'shiftCancelled';
    events.push({ memberId, type, shift: before, isShortNotice });
  }
  return events;
}

function summariseEvents(events) {
  const [{ type, shift }] = events;
  if (events.length === 1) {
    return { type, shiftId: shift.id, messageParams: getShiftMessageParams(shift) };
  }

  const target = events.find((event) => event.type === 'shiftAssigned')?.shift;
  const source = events.find((event) => event.type === 'shiftUnassigned')?.shift;
  if (events.length === 2 && target && source) {
    return {
      type: 'shiftMoved',
      shiftId: target.id,
      messageParams: {
        ...getShiftMessageParams(target),
        previousShiftName: source.name,
        previousStartDate: source.startDate,
      },
    };
  }

  return {
    type: events.every((event) => event.type === type) ? SUMMARY_TYPES[type] : 'shiftsChanged',
    shiftId: null,
    messageParams: {
      count: events.length,
      ...getShiftDateRange(events.map((event) => event.shift)),
    },
  };
}

/**
 * Returns one notification per member whose published shifts the changes affect.
 * @param {{ before: ?object, after: ?object }[]} changes
 * @param {number} now
 */
export function buildShiftNotifications(changes, now) {
  const eventsByMemberId = new Map();
  for (const event of changes.flatMap((change) => listMemberEvents(change, now))) {
    if (!eventsByMemberId.has(event.memberId)) eventsByMemberId.set(event.memberId, []);
    eventsByMemberId.get(event.memberId).push(event);
  }
  return [...eventsByMemberId].map(([memberId, events]) => ({
    memberId,
    isShortNotice: events.some((event) => event.isShortNotice),
    ...summariseEvents(events),
  }));
}
