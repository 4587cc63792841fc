import { DAY_MS, HOUR_MS } from '../time/index.js';
import { createPushMessage, selectCurrentMessages } from './pushMessages.js';
import { getReminderId } from './reminders.js';

const NOW = Date.parse('2027-03-09T05:32:00Z');

function createMessage(fields) {
  return {
    id: 'first',
    type: 'shiftAssigned',
    messageParams: {},
    shiftId: 'early',
    requestId: null,
    createdAt: NOW,
    expiresAt: NOW + HOUR_MS,
    ...fields,
  };
}

describe('createPushMessage', () => {
  it('gives a reminder the id that the phone schedules it under, and its start as expiresAt', () => {
    const shift = { id: 'early', start: NOW + HOUR_MS };
    const notification = createMessage({
      type: 'shiftReminder',
      messageParams: { start: shift.start },
    });

    expect(createPushMessage(notification, shift)).toMatchObject({
      id: getReminderId(shift),
      expiresAt: shift.start,
    });
  });

  it('expires a message when its shift ends', () => {
    expect(createPushMessage(createMessage(), { end: NOW + 9 * HOUR_MS }).expiresAt).toBe(
      NOW + 9 * HOUR_MS,
    );
  });

  it('expires a message without a shift after a day', () => {
    expect(createPushMessage(createMessage({ shiftId: null }), null).expiresAt).toBe(NOW + DAY_MS);
  });
});

describe('selectCurrentMessages', () => {
  const selectIds = (messages) => selectCurrentMessages(messages, NOW).map(({ id }) => id);

  it('omits a message whose expiresAt is now', () => {
    expect(selectIds([createMessage({ expiresAt: NOW })])).toEqual([]);
  });

  it('keeps only the latest message about a shift', () => {
    expect(
      selectIds([createMessage({ id: 'second', createdAt: NOW + 1 }), createMessage()]),
    ).toEqual(['second']);
  });

  it('keeps messages about different shifts, oldest first', () => {
    expect(
      selectIds([
        createMessage({ id: 'second', createdAt: NOW + 1, shiftId: 'late' }),
        createMessage(),
      ]),
    ).toEqual(['first', 'second']);
  });

  it('keeps a message that only a reminder for its shift follows', () => {
    expect(
      selectIds([
        createMessage({ id: 'second', createdAt: NOW + 1, type: 'shiftReminder' }),
        createMessage(),
      ]),
    ).toEqual(['first', 'second']);
  });
});
