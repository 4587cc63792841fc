import { onIdTokenChanged } from 'firebase/auth';
import { z } from 'zod';

const STORAGE_KEY = 'identity';

/** The signed-in user with the claims of the ID token, which are null outside an organisation. */
const identitySchema = z.object({
  userId: z.string(),
  email: z.string().nullable(),
  orgId: z.string().nullable(),
  memberId: z.string().nullable(),
  appRole: z.string().nullable(),
});

async function readStoredIdentity(storage) {
  try {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null ? null : identitySchema.parse(JSON.parse(text));
  } catch (error) {
    console.warn('Ignoring the damaged stored identity', error);
    return null;
  }
}

export async function storeIdentity(storage, identity) {
  try {
    if (identity) await storage.setItem(STORAGE_KEY, JSON.stringify(identity));
    else await storage.removeItem(STORAGE_KEY);
  } catch (error) {
    console.warn('Storing the identity failed', error);
  }
}

function createIdentity(user, { orgId = null, memberId = null, appRole = null }) {
  return { userId: user.uid, email: user.email, orgId, memberId, appRole };
}

/** Returns the identity of a Firebase user, also when the device is offline. */
export async function getIdentity(user, storage) {
  try {
    const { claims } = await user.getIdTokenResult();
    return createIdentity(user, claims);
  } catch (error) {
    // An expired token cannot be renewed offline. Auth itself signs out a user that it rejects.
    if (!error.code?.startsWith('auth/')) console.warn('Reading the ID token failed', error);
    const storedIdentity = await readStoredIdentity(storage);
    return createIdentity(user, storedIdentity?.userId === user.uid ? storedIdentity : {});
  }
}

/** Calls `onChange` with the identity, or with null when signed out. Returns the unsubscriber. */
export function subscribeToIdentity({ auth, storage }, onChange) {
  let latestEventIndex = 0;

  // Auth contacts the server before it reports a restored user, which takes up to a minute on a
  // connection that carries no data. The stored identity opens the offline cache meanwhile.
  readStoredIdentity(storage).then((storedIdentity) => {
    if (storedIdentity && latestEventIndex === 0) onChange(storedIdentity);
  });

  const unsubscribe = onIdTokenChanged(auth, async (user) => {
    latestEventIndex += 1;
    const eventIndex = latestEventIndex;
    const identity = user && (await getIdentity(user, storage));
    if (eventIndex === latestEventIndex) onChange(identity);
  });

  return () => {
    latestEventIndex += 1;
    unsubscribe();
  };
}
