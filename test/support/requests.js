// Arranges requests through the real callables. Each `submit…` function returns the request's id.

import { createTestId } from './factories.js';
import { callAs } from './server.js';

export const NEXT_TUESDAY = '2027-03-16';
export const NEXT_WEDNESDAY = '2027-03-17';

export async function submitRequest(member, input) {
  const requestId = input.requestId ?? createTestId();
  await callAs(member, 'submitRequest', { ...input, requestId });
  return requestId;
}

export function submitHoliday(member, fields) {
  return submitRequest(member, {
    type: 'holiday',
    fromDate: NEXT_TUESDAY,
    toDate: NEXT_TUESDAY,
    ...fields,
  });
}

export function submitOffer(member, shift) {
  return submitRequest(member, { type: 'offer', shiftId: shift.id });
}

export function submitCover(member, shift, { colleague, swapShift } = {}) {
  return submitRequest(member, {
    type: 'cover',
    shiftId: shift.id,
    coverMemberId: colleague?.id,
    swapShiftId: swapShift?.id,
  });
}

export async function submitAcceptedCover(member, shift, options) {
  const requestId = await submitCover(member, shift, options);
  await callAs(options.colleague, 'answerCoverRequest', { requestId, isAccepted: true });
  return requestId;
}

export function approveRequest(member, requestId, fields) {
  return callAs(member, 'decideRequest', { requestId, decision: 'approve', ...fields });
}

/** Gives the plant's worker shifts next Tuesday and Wednesday, and an approved holiday on both. */
export async function addTwoDayHoliday(plant) {
  const shifts = await plant.addShifts(
    [NEXT_TUESDAY, NEXT_WEDNESDAY].map((startDate) => ({ startDate, members: [plant.worker] })),
  );
  const requestId = await submitHoliday(plant.worker, { toDate: NEXT_WEDNESDAY });
  await approveRequest(plant.supervisor, requestId);
  return { shifts, requestId };
}

export async function listNotificationTypes(plant, member) {
  const notifications = await plant.listDocuments('notifications');
  return notifications
    .filter(({ memberId }) => memberId === member.id)
    .map(({ type }) => type)
    .sort();
}
