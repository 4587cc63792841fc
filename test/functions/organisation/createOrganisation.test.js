import { createStore } from '../../../functions/core/index.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { callAs } from '../../support/server.js';
import { decodeCustomToken, signInByLink } from '../../support/signIn.js';

const VALID_INPUT = {
  creationId: 'creation',
  managerName: 'Paul Grant',
  organisationName: 'Northfield Works',
  firstSiteName: 'Leeds',
  timeZone: 'Europe/Vienna',
};

let user;

beforeEach(async () => {
  user = await signInByLink();
});

async function createOrganisation(caller, fields) {
  const { claims } = decodeCustomToken(
    await callAs(caller, 'createOrganisation', { ...VALID_INPUT, ...fields }),
  );
  const store = createStore(serverDependencies.firestore, claims.orgId);
  return { claims, store, listDocuments: (name) => store.listDocuments(store.getCollection(name)) };
}

describe('createOrganisation', () => {
  it('stores the organisation with its first site', async () => {
    const { store, listDocuments } = await createOrganisation(user);

    expect(await store.getOrganisation()).toMatchObject({
      name: 'Northfield Works',
      timeZone: 'Europe/Vienna',
      createdAt: FROZEN_NOW,
    });
    expect(await listDocuments('sites')).toMatchObject([{ name: 'Leeds', archived: false }]);
  });

  it('stores the default constraints', async () => {
    const { store } = await createOrganisation(user);

    expect(await store.getConstraints()).toMatchObject({
      maxHoursWeek: 48,
      minRestHours: 11,
      maxShiftHours: 12,
      maxConsecutiveDays: 6,
      overtimeAfterHoursWeek: 40,
    });
  });

  it('makes the caller its active manager', async () => {
    const { claims, listDocuments } = await createOrganisation(user);

    expect(claims.appRole).toBe('manager');
    expect(await listDocuments('members')).toMatchObject([
      {
        id: claims.memberId,
        userId: user.userId,
        name: 'Paul Grant',
        appRole: 'manager',
        status: 'active',
      },
    ]);
  });

  it('opens the organisation at the next sign-in', async () => {
    const { claims } = await createOrganisation(user);

    expect((await signInByLink(user.email)).claims).toEqual(claims);
  });

  it('creates and audits once when it is retried', async () => {
    const { claims } = await createOrganisation(user);

    const retry = await createOrganisation(user);

    expect(retry.claims).toEqual(claims);
    expect(await retry.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'organisationCreated', actorName: 'Paul Grant' },
    ]);
  });

  it('creates another organisation for another user with the same creationId', async () => {
    const { claims } = await createOrganisation(user);

    const other = await createOrganisation(await signInByLink());

    expect(other.claims.orgId).not.toBe(claims.orgId);
  });

  it.each([
    ['managerName', ' '],
    ['organisationName', 'x'.repeat(101)],
    ['firstSiteName', ''],
    ['timeZone', 'Europe/Leeds'],
  ])('rejects an invalid %s by field name', async (fieldName, value) => {
    await expect(createOrganisation(user, { [fieldName]: value })).rejects.toMatchObject({
      code: 'invalidInput',
      details: { issues: [{ path: [fieldName] }] },
    });
  });

  it('rejects a caller who is signed out', async () => {
    await expect(createOrganisation(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
