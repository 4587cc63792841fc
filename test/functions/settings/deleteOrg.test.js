import { MINUTE_MS } from '@rotaline/domain';

import { issueCredential } from '../../../functions/auth/credentials.js';
import { finishOrganisationDeletions } from '../../../functions/settings/deleteOrganisation.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

const { firestore } = serverDependencies;
let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

afterEach(() => jest.restoreAllMocks());

function deleteOrg(organisationName = 'Northfield Works', caller = plant.manager) {
  return callAs(caller, 'deleteOrg', { organisationName });
}

/** Lists the organisation's documents under `orgs/` and in every root collection. */
async function listDocumentPaths(orgId) {
  const reference = firestore.collection('orgs').doc(orgId);
  const rootQueries = (await firestore.listCollections()).map((collection) =>
    collection.where('orgId', '==', orgId),
  );
  const snapshots = await Promise.all(
    [...rootQueries, ...(await reference.listCollections())].map((query) => query.get()),
  );
  return [await reference.get(), ...snapshots.flatMap(({ docs }) => docs)]
    .filter(({ exists }) => exists)
    .map(({ ref }) => ref.path);
}

async function countSignInTokens(email) {
  return (await firestore.collection('signInTokens').where('email', '==', email).get()).size;
}

/** Runs `deleteOrg` with a failure of every attempt after the members have been deleted. */
async function interruptDeletion() {
  const recursiveDelete = firestore.recursiveDelete.bind(firestore);
  const spy = jest
    .spyOn(firestore, 'recursiveDelete')
    .mockImplementationOnce(recursiveDelete)
    .mockRejectedValue(new Error('connection reset'));
  await expect(deleteOrg()).rejects.toThrow('connection reset');
  spy.mockRestore();
}

describe('deleteOrg', () => {
  it('leaves no document of the organisation', async () => {
    const shift = await plant.addShift();
    await callAs(plant.manager, 'assign', { shiftId: shift.id, memberId: plant.worker.id });

    await deleteOrg();

    expect(await listDocumentPaths(plant.orgId)).toEqual([]);
  });

  it('leaves no document when recursiveDelete fails once', async () => {
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('1 delete failed'));

    await deleteOrg();

    expect(await listDocumentPaths(plant.orgId)).toEqual([]);
  });

  it('keeps every document of another organisation with a shared address', async () => {
    const otherPlant = await createTestPlant();
    const sharedMember = await otherPlant.addMember({ email: plant.worker.email });
    const expectedPaths = await listDocumentPaths(otherPlant.orgId);

    await deleteOrg();

    expect(expectedPaths).toContain(`memberships/${otherPlant.orgId}_${sharedMember.id}`);
    expect(await listDocumentPaths(otherPlant.orgId)).toEqual(expectedPaths);
  });

  it('deletes the sign-in tokens of its members', async () => {
    await issueCredential(plant.context, plant.worker.email);

    await deleteOrg();

    expect(await countSignInTokens(plant.worker.email)).toBe(0);
  });

  it('keeps the sign-in token of an address with another membership', async () => {
    await (await createTestPlant()).addMember({ email: plant.worker.email });
    await issueCredential(plant.context, plant.worker.email);

    await deleteOrg();

    expect(await countSignInTokens(plant.worker.email)).toBe(1);
  });

  it('deletes nothing when organisationName differs', async () => {
    const expectedPaths = await listDocumentPaths(plant.orgId);

    await expect(deleteOrg('Northfield')).rejects.toMatchObject({
      code: 'organisationNameMismatch',
    });

    expect(await listDocumentPaths(plant.orgId)).toEqual(expectedPaths);
  });

  it('rejects a supervisor', async () => {
    await expect(deleteOrg('Northfield Works', plant.supervisor)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  });

  it('has revoked access when it is interrupted', async () => {
    await interruptDeletion();

    await expect(
      callAs(plant.manager, 'saveSite', { siteId: 'hull', name: 'Hull' }),
    ).rejects.toMatchObject({ code: 'memberInactive' });
  });
});

describe('finishOrganisationDeletions', () => {
  it('finishes an interrupted deletion', async () => {
    await plant.addShift({ members: [plant.worker] });
    await interruptDeletion();

    await finishOrganisationDeletions({
      firestore,
      clock: { now: () => FROZEN_NOW + 15 * MINUTE_MS },
    });

    expect(await listDocumentPaths(plant.orgId)).toEqual([]);
  });
});
