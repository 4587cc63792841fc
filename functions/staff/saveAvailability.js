import { toAvailabilityDays, toAvailabilityRows } from '@rotaline/domain';
import { differenceBy, isEqual, zipObject } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import { recordMemberEvent } from './memberAudit.js';
import { getCurrentMember } from './memberGuards.js';

const WEEKDAY_FIELD_NAMES = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

function getDaysByWeekday(rows) {
  return zipObject(WEEKDAY_FIELD_NAMES, toAvailabilityDays(rows));
}

/** Replaces a member's weekly availability. */
export function saveAvailability(callContext, { memberId, days }) {
  return runTransaction(callContext, async (context) => {
    const { store } = context;
    const member = await getCurrentMember(context, memberId);
    const storedRows = await store.listDocuments(
      store.getCollection('availability').where('memberId', '==', memberId),
    );
    const rows = toAvailabilityRows(days).map((row, index) => ({
      ...row,
      id: `${memberId}_${index}`,
      memberId,
    }));
    const [before, after] = [storedRows, rows].map(getDaysByWeekday);
    if (isEqual(before, after)) return;

    for (const row of rows) store.setDocument('availability', row);
    for (const { id } of differenceBy(storedRows, rows, (row) => row.id)) {
      store.deleteDocument('availability', id);
    }
    recordMemberEvent(context, member, {
      action: 'update',
      eventName: 'availabilityChanged',
      before,
      after,
    });
  });
}
