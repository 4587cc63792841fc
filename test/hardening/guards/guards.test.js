import { APP_ROLES } from '@rotaline/domain';
import { difference, mapValues } from 'es-toolkit';

import { callables } from '../../../functions/callables.js';
import { createTestMember } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { CALLABLE_TABLE } from './callableTable.js';
import { addAuthUser, createPopulatedPlant } from './fixture.js';
import { listMalformedInputs, listOversizedInputs } from './invalidInputs.js';
import { observeCall } from './observeCall.js';

function selectRows(...accessLevels) {
  return CALLABLE_TABLE.filter(({ access }) => accessLevels.includes(access));
}

const MEMBER_ROWS = selectRows(...APP_ROLES);

/** Returns the least privileged caller whom `access` admits. */
function getPermittedCaller({ worker, supervisor, manager }, access) {
  return { public: null, signedIn: worker, worker, supervisor, manager }[access];
}

it('has a row for every callable, under the access that the callable declares', () => {
  const expectedAccess = Object.fromEntries(CALLABLE_TABLE.map((row) => [row.name, row.access]));

  expect(mapValues(callables, ({ access }) => access)).toEqual(expectedAccess);
});

describe.each(CALLABLE_TABLE)('a permitted call of $name', (row) => {
  let outcome;
  let runCall;

  beforeAll(async () => {
    const plant = await createPopulatedPlant();
    const input = await row.createInput(plant);
    runCall = () => observeCall(getPermittedCaller(plant, row.access), row.name, input);
    outcome = await runCall();
  });

  it(row.isReadOnly ? 'succeeds and writes nothing' : 'succeeds and writes', () => {
    expect(outcome.code).toBeUndefined();
    expect(outcome.sideEffects.length === 0).toBe(row.isReadOnly);
  });

  if (row.isAudited) {
    it('writes an audit entry', () => {
      expect(outcome.sideEffects).toContainEqual(expect.stringContaining('/auditEntries/'));
    });
  }

  if (!row.isReadOnly && row.isIdempotent) {
    it('adds no document and sends no e-mail when it is retried', async () => {
      const { sideEffects } = await runCall();

      expect(difference(sideEffects, outcome.sideEffects)).toEqual([]);
    });
  }
});

describe('a forbidden call', () => {
  let plant;

  beforeAll(async () => {
    plant = await createPopulatedPlant();
  });

  async function callRow(caller, { name, createInput }, options) {
    return observeCall(caller, name, await createInput(plant), options);
  }

  async function expectRefusal(caller, row, code) {
    expect(await callRow(caller, row)).toMatchObject({ code, sideEffects: [] });
  }

  it.each(selectRows('signedIn', ...APP_ROLES))('$name refuses a signed-out caller', (row) =>
    expectRefusal(null, row, 'unauthenticated'),
  );

  it.each(selectRows('signedIn'))('$name refuses an unverified address', async (row) => {
    const user = createTestMember();
    await addAuthUser(user, { emailVerified: false });

    await expectRefusal(user, row, 'unauthenticated');
  });

  it.each(MEMBER_ROWS)('$name refuses a token without claims', (row) =>
    expectRefusal({ userId: plant.manager.userId }, row, 'memberInactive'),
  );

  it.each(MEMBER_ROWS)('$name refuses the claims of a member who is another user', (row) =>
    expectRefusal({ ...plant.manager, userId: plant.worker.userId }, row, 'memberInactive'),
  );

  it.each(MEMBER_ROWS)('$name refuses a removed member', (row) =>
    expectRefusal(plant.removedManager, row, 'memberInactive'),
  );

  it.each(MEMBER_ROWS)('$name refuses the token of a demoted manager', (row) =>
    expectRefusal({ ...plant.supervisor, appRole: 'manager' }, row, 'staleClaims'),
  );

  it.each(selectRows('supervisor', 'manager'))('$name refuses a worker', (row) =>
    expectRefusal(plant.worker, row, 'roleForbidden'),
  );

  it.each(selectRows('manager'))('$name refuses a supervisor', (row) =>
    expectRefusal(plant.supervisor, row, 'roleForbidden'),
  );

  it.each(selectRows('worker', 'supervisor').filter((row) => row.otherDepartmentOutcome))(
    '$name denies access to another department',
    async (row) => {
      const caller = row.access === 'worker' ? plant.packingWorker : plant.packingSupervisor;

      const outcome = await callRow(caller, row);

      expect(outcome).toMatchObject({ ...row.otherDepartmentOutcome, sideEffects: [] });
    },
  );

  describe('by the manager of another organisation', () => {
    let otherManager;

    beforeEach(async () => {
      otherManager = (await createTestPlant()).manager;
    });

    it.each(MEMBER_ROWS.filter((row) => row.otherOrganisationCode))(
      '$name refuses the ids of this organisation',
      (row) => expectRefusal(otherManager, row, row.otherOrganisationCode),
    );

    it.each(MEMBER_ROWS.filter((row) => !row.otherOrganisationCode))(
      '$name neither reads nor writes this organisation',
      async (row) => {
        const { code, sideEffects, collectionPaths } = await callRow(otherManager, row);

        expect(code).toBeUndefined();
        expect([...sideEffects, ...collectionPaths].join()).not.toContain(plant.orgId);
      },
    );

    it('refreshClaims refuses the id of this organisation', async () => {
      await addAuthUser(otherManager);
      const row = CALLABLE_TABLE.find(({ name }) => name === 'refreshClaims');

      await expectRefusal(otherManager, row, 'memberInactive');
    });
  });

  it.each(CALLABLE_TABLE)('$name refuses malformed and oversized input', async (row) => {
    const caller = getPermittedCaller(plant, row.access);
    const input = await row.createInput(plant);

    for (const { path, data } of [...listMalformedInputs(input), ...listOversizedInputs(input)]) {
      const { code, sideEffects } = await observeCall(caller, row.name, data);

      expect({ path, code, sideEffects }).toEqual({ path, code: 'invalidInput', sideEffects: [] });
    }
  });
});
