import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  Timestamp,
  deleteDoc,
  doc,
  getDoc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { ORG_PATH, getFirestoreAs, listAllowedCallers, seedDocument } from './rulesEnvironment.js';

const readAt = Timestamp.fromMillis(Date.parse('2027-03-09T05:32Z'));

function getWorkerReference(path) {
  return doc(getFirestoreAs('worker'), path);
}

describe.each([
  ['notifications', []],
  ['deviceTokens', ['worker']],
  ['pushMessages', ['worker']],
])('%s', (collectionName, expectedDeleters) => {
  const seedOwnDocument = () => seedDocument(collectionName, { memberId: 'worker' });

  it('is readable only by its member', async () => {
    const path = await seedOwnDocument();

    expect(await listAllowedCallers((firestore) => getDoc(doc(firestore, path)))).toEqual([
      'worker',
    ]);
  });

  it(`is deletable by ${expectedDeleters.join(', ') || 'nobody'}`, async () => {
    const deleteNewDocument = async (firestore) =>
      deleteDoc(doc(firestore, await seedOwnDocument()));

    expect(await listAllowedCallers(deleteNewDocument)).toEqual(expectedDeleters);
  });
});

describe.each(['notifications', 'pushMessages'])('a new document of %s', (collectionName) => {
  it('is refused from every client', async () => {
    const createDocument = (firestore) =>
      setDoc(doc(firestore, `${ORG_PATH}/${collectionName}/new`), { memberId: 'worker' });

    expect(await listAllowedCallers(createDocument)).toEqual([]);
  });
});

describe('updating a notification', () => {
  const seedNotification = (memberId = 'worker') =>
    seedDocument('notifications', { memberId, type: 'shiftAssigned', readAt: null });

  it.each([
    ['worker', ['worker']],
    ['removedManager', []],
  ])('of %s allows readAt from %j', async (memberId, expectedCallers) => {
    const path = await seedNotification(memberId);
    const markRead = (firestore) => updateDoc(doc(firestore, path), { readAt });

    expect(await listAllowedCallers(markRead)).toEqual(expectedCallers);
  });

  it.each([
    ['a readAt that is not a timestamp', { readAt: 'today' }],
    ['another field', { readAt, type: 'shiftCancelled' }],
    ['a new owner', { readAt, memberId: 'colleague' }],
  ])('refuses %s', async (_description, fields) => {
    await assertFails(updateDoc(getWorkerReference(await seedNotification()), fields));
  });

  it('allows a batch of more updates than the limit of 20 document look-ups', async () => {
    const paths = await Promise.all(Array.from({ length: 25 }, () => seedNotification()));
    const batch = writeBatch(getFirestoreAs('worker'));
    for (const path of paths) batch.update(getWorkerReference(path), { readAt });

    await assertSucceeds(batch.commit());
  });
});

describe('writing a device token', () => {
  function saveToken(firestore, token, fields) {
    return setDoc(doc(firestore, `${ORG_PATH}/deviceTokens/${token}`), {
      memberId: 'worker',
      token,
      platform: 'android',
      reminderLeadMinutes: 60,
      ...fields,
    });
  }

  it('is allowed only for the member whom it names', async () => {
    expect(await listAllowedCallers((firestore) => saveToken(firestore, randomUUID()))).toEqual([
      'worker',
    ]);
  });

  it('may overwrite the member’s own token', async () => {
    const token = randomUUID();
    await seedDocument('deviceTokens', { memberId: 'worker' }, token);

    await assertSucceeds(saveToken(getFirestoreAs('worker'), token));
  });

  it('may not overwrite a colleague’s token', async () => {
    const token = randomUUID();
    await seedDocument('deviceTokens', { memberId: 'colleague' }, token);

    await assertFails(saveToken(getFirestoreAs('worker'), token));
  });

  it('may not transfer a token to a colleague', async () => {
    const token = randomUUID();
    await seedDocument('deviceTokens', { memberId: 'worker' }, token);

    await assertFails(saveToken(getFirestoreAs('worker'), token, { memberId: 'colleague' }));
  });

  it.each([
    { token: 'notTheDocumentId' },
    { platform: 'pager' },
    { reminderLeadMinutes: 14 },
    { reminderLeadMinutes: 1_441 },
    { reminderLeadMinutes: '60' },
    { appRole: 'manager' },
  ])('refuses %j', async (fields) => {
    await assertFails(saveToken(getFirestoreAs('worker'), randomUUID(), fields));
  });
});

describe('a push message', () => {
  it('refuses an update by its member', async () => {
    const path = await seedDocument('pushMessages', { memberId: 'worker' });

    await assertFails(updateDoc(getWorkerReference(path), { token: 'another' }));
  });

  it('allows a repeated delete', async () => {
    await assertSucceeds(deleteDoc(getWorkerReference(`${ORG_PATH}/pushMessages/deleted`)));
  });
});
