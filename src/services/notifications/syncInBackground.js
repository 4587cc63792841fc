import { getLocalDate } from '@rotaline/domain';
import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { createQueryScope, parseDocument } from '../documents';
import { getIdentity } from '../identity';
import { createOwnShiftsQuery } from '../queries/common';
import { clearReminders, displayPushMessage, reconcileReminders } from './localReminders';

async function fetchActiveMember({ backend, storage }) {
  await backend.auth.authStateReady();
  const { currentUser } = backend.auth;
  const identity = currentUser && (await getIdentity(currentUser, storage));
  if (!identity?.memberId) return null;
  try {
    const reference = doc(backend.firestore, 'orgs', identity.orgId, 'members', identity.memberId);
    const snapshot = await getDocFromServer(reference);
    return snapshot.get('status') === 'active' ? parseDocument(snapshot) : null;
  } catch (error) {
    if (error.code === 'permission-denied') return null;
    throw error;
  }
}

async function fetchOwnShifts({ backend: { firestore }, clock }, member) {
  const organisationSnapshot = await getDocFromServer(doc(firestore, 'orgs', member.orgId));
  const today = getLocalDate(clock.now(), organisationSnapshot.get('timeZone'));
  const { docs } = await getDocsFromServer(
    createOwnShiftsQuery(createQueryScope(firestore, member), today),
  );
  return docs.map(parseDocument);
}

/**
 * Updates the scheduled reminders and displays the waiting push messages while the app is closed.
 * With no connection it rejects, and leaves the reminders as they are.
 */
export async function syncInBackground(services) {
  const { pushGateway } = services;
  if ((await pushGateway.permissionStatus()) !== 'granted') return;
  const member = await fetchActiveMember(services);
  if (!member) {
    await clearReminders(services);
    return;
  }

  const { reminderLeadMinutes } = member;
  const shifts = await fetchOwnShifts(services, member);
  await reconcileReminders(services, { shifts, reminderLeadMinutes });
  await pushGateway.register(member.id);
  for (const message of await pushGateway.fetchMessages()) {
    await displayPushMessage(services, message, shifts);
  }
}
