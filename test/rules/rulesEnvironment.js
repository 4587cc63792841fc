import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { collection, doc, setDoc, setLogLevel } from 'firebase/firestore';

import { createProjectId } from '../../dev/backend/temporaryProjects.js';

export const ORG_PATH = 'orgs/northfield';

// By member id, which is also the user id. `stored` holds the member document's fields that
// disagree with the token's claims.
const MEMBERS = {
  manager: { appRole: 'manager', departmentIds: [] },
  supervisor: { appRole: 'supervisor' },
  packingSupervisor: { appRole: 'supervisor', departmentIds: ['packing'] },
  worker: { appRole: 'worker' },
  colleague: { appRole: 'worker' },
  packingWorker: { appRole: 'worker', departmentIds: ['packing'] },
  demotedManager: { appRole: 'manager', stored: { appRole: 'worker' } },
  removedManager: { appRole: 'manager', stored: { status: 'removed' } },
  replacedManager: { appRole: 'manager', stored: { userId: 'anotherUser' } },
  foreignManager: { appRole: 'manager', orgId: 'southfield' },
};

const CALLER_NAMES = [...Object.keys(MEMBERS), 'userWithoutClaims', 'signedOut'];

let environment;

/** Writes the document at `path`, bypassing the rules. */
export function seedPath(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );
}

/** Adds a document to a collection of the organisation and returns its path. */
export async function seedDocument(collectionName, fields = {}, id = randomUUID()) {
  const path = `${ORG_PATH}/${collectionName}/${id}`;
  await seedPath(path, fields);
  return path;
}

function getClaims(memberId) {
  const { appRole, orgId = 'northfield' } = MEMBERS[memberId];
  return { orgId, memberId, appRole };
}

export const getFirestoreAs = memoize((callerName) => {
  if (callerName === 'signedOut') return environment.unauthenticatedContext().firestore();
  const claims = callerName in MEMBERS ? getClaims(callerName) : {};
  return environment.authenticatedContext(callerName, claims).firestore();
});

export function getOrgCollection(firestore, collectionName) {
  return collection(firestore, `${ORG_PATH}/${collectionName}`);
}

/** Runs `operation(firestore)` as every caller in turn, and returns those whom the rules allow. */
export async function listAllowedCallers(operation) {
  const allowedCallerNames = [];
  for (const callerName of CALLER_NAMES) {
    try {
      await operation(getFirestoreAs(callerName));
      allowedCallerNames.push(callerName);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedCallerNames;
}

export const SUPERVISORS_AND_MANAGER = ['manager', 'supervisor', 'packingSupervisor'];
export const ACTIVE_MEMBERS = [...SUPERVISORS_AND_MANAGER, 'worker', 'colleague', 'packingWorker'];

beforeAll(async () => {
  // The SDK logs a warning for every refused write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: createProjectId(),
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const [memberId, { departmentIds = ['assembly'], stored }] of Object.entries(MEMBERS)) {
    const { orgId, appRole } = getClaims(memberId);
    const member = { userId: memberId, status: 'active', appRole, departmentIds, ...stored };
    await seedPath(`orgs/${orgId}/members/${memberId}`, member);
  }
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});
