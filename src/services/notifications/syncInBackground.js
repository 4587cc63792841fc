import { getLocalDate, HOUR_MS } from '@rotaline/domain';
import { doc, getDocFromServer, getDocsFromServer, waitForPendingWrites } from 'firebase/firestore';

import { createQueryScope, parseDocument } from '../documents';
import { getIdentity } from '../identity';
import { createUpcomingShiftsQuery } from '../queries/shifts';
import { clearReminders, displayPushMessage, reconcileReminders } from './localReminders';

const STORAGE_KEY = 'backgroundSyncKey';
const FULL_SYNC_INTERVAL_MS = 12 * HOUR_MS;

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
    createUpcomingShiftsQuery(createQueryScope(firestore, member), { today }),
  );
  return docs.map(parseDocument);
}

function getSyncKey({ id, reminderLeadMinutes }, now) {
  return [id, reminderLeadMinutes, Math.floor(now / FULL_SYNC_INTERVAL_MS)].join();
}

/**
 * Updates the scheduled reminders and displays the waiting push messages while the app is closed.
 * A change to the member's shifts sends a push message, so without one it reads the shifts only once
 * per FULL_SYNC_INTERVAL_MS. With no connection it rejects, and leaves the reminders as they are.
 */
export async function syncInBackground(services) {
  const { backend, pushGateway, storage, clock } = services;
  if ((await pushGateway.permissionStatus()) !== 'granted') return;
  const member = await fetchActiveMember(services);
  if (!member) {
    await clearReminders(services);
    return;
  }

  const syncKey = getSyncKey(member, clock.now());
  const isCurrent = (await storage.getItem(STORAGE_KEY)) === syncKey;
  if (isCurrent && !(await pushGateway.hasMessages(member.id))) return;
  await storage.removeItem(STORAGE_KEY);

  const { reminderLeadMinutes } = member;
  const shifts = await fetchOwnShifts(services, member);
  await reconcileReminders(services, { shifts, reminderLeadMinutes });
  await pushGateway.register(member.id);
  const messages = await pushGateway.fetchMessages();
  for (const message of messages) await displayPushMessage(services, message, shifts);
  // The process may end with this task, and a message whose deletion is lost would show again.
  await waitForPendingWrites(backend.firestore);
  // A message can be newer than `shifts`, so the next run reads them again.
  if (messages.length === 0) await storage.setItem(STORAGE_KEY, syncKey);
}
