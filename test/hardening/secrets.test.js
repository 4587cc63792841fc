import { inspect } from 'node:util';

import { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createFunctions } from '../../functions/createFunctions.js';
import { serverDependencies } from '../support/emulators.js';
import { createTestEmail, createTestId } from '../support/factories.js';
import { createTestPlant } from '../support/plant.js';
import { getMemberClaims } from '../support/server.js';
import { parseSignInMail, requestCredential } from '../support/signIn.js';

jest.mock('firebase-functions/logger');

const LOG_METHOD_NAMES = ['write', 'debug', 'log', 'info', 'warn', 'error'];
const FAILURE_MESSAGE = 'connection reset';

function serialiseValue(value) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

function readLog() {
  return serialiseValue(LOG_METHOD_NAMES.flatMap((methodName) => logger[methodName].mock.calls));
}

function createFailingMock() {
  return jest.fn().mockRejectedValue(new Error(FAILURE_MESSAGE));
}

function failTransactionMethod(methodName) {
  jest.spyOn(Transaction.prototype, methodName).mockImplementation(() => {
    throw new Error(FAILURE_MESSAGE);
  });
}

/** Runs a function with the wrapper that it is deployed in, which logs its failures. */
function runFunction(name, event, dependencies) {
  return createFunctions(() => ({ ...serverDependencies, ...dependencies }))[name].run(event);
}

function callFunction(member, name, data, dependencies) {
  const auth = member && { uid: member.userId, token: getMemberClaims(member) };
  return runFunction(name, { auth, data, rawRequest: { get: createTestId } }, dependencies);
}

function expectFailureLoggedWithout(secrets) {
  expect(readLog()).toContain(FAILURE_MESSAGE);
  for (const secret of secrets) expect(readLog()).not.toContain(secret);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('a sign-in credential', () => {
  const listSecrets = ({ token, code }) => [token, code, code.replace(' ', '')];

  it('is requested and redeemed without a log entry', async () => {
    const sendMail = jest.fn();
    await callFunction(
      null,
      'requestSignIn',
      { email: createTestEmail() },
      { mailer: { sendMail } },
    );

    await callFunction(null, 'redeemSignIn', parseSignInMail(sendMail.mock.lastCall[0]));

    expect(readLog()).toBe('[]');
  });

  it('is not logged when its e-mail fails', async () => {
    const mailer = { sendMail: createFailingMock() };

    const call = callFunction(null, 'requestSignIn', { email: createTestEmail() }, { mailer });

    await expect(call).rejects.toMatchObject({ details: { code: 'signInMailFailed' } });
    expectFailureLoggedWithout(listSecrets(parseSignInMail(mailer.sendMail.mock.lastCall[0])));
  });

  it('is not logged when its redemption fails', async () => {
    const credential = await requestCredential();
    failTransactionMethod('delete');

    const call = callFunction(null, 'redeemSignIn', credential);

    await expect(call).rejects.toThrow('redeemSignIn failed');
    expectFailureLoggedWithout(listSecrets(credential));
  });
});

describe('an absence reason', () => {
  const PERIOD = { fromDate: '2027-03-10', toDate: '2027-03-10' };
  const ABSENCE = { type: 'absence', absenceKind: 'sickness', reason: 'Migraine', ...PERIOD };
  const DECISION_NOTE = 'See the nurse first';
  const SECRETS = [ABSENCE.absenceKind, ABSENCE.reason, DECISION_NOTE];
  const SECRET_PATTERN = new RegExp(SECRETS.join('|'));
  let plant;
  let shift;

  beforeEach(async () => {
    plant = await createTestPlant();
    shift = await plant.addShift({ members: [plant.worker] });
  });

  async function approveAbsence() {
    const requestId = createTestId();
    await callFunction(plant.worker, 'submitRequest', { requestId, ...ABSENCE });
    const decision = { requestId, decision: 'approve', note: DECISION_NOTE };
    await callFunction(plant.supervisor, 'decideRequest', decision);
  }

  it('is not logged when its request fails', async () => {
    failTransactionMethod('set');

    await expect(approveAbsence()).rejects.toThrow('submitRequest failed');

    expectFailureLoggedWithout(SECRETS);
  });

  it('is not logged, nor is the device token, when its notifications fail', async () => {
    const token = createTestId();
    await plant.addDocument('deviceTokens', { id: token, token, memberId: plant.worker.id });
    await approveAbsence();
    const dependencies = {
      mailer: { sendMail: createFailingMock() },
      pushGateway: { send: createFailingMock() },
    };

    await Promise.all(
      (await plant.listDocuments('notifications')).map(({ id }) => {
        const params = { orgId: plant.orgId, notificationId: id };
        return runFunction('deliverNotification', { params }, dependencies);
      }),
    );

    expectFailureLoggedWithout([...SECRETS, token]);
  });

  it('is stored in its request only', async () => {
    await approveAbsence();

    const reference = serverDependencies.firestore.collection('orgs').doc(plant.orgId);
    const matchingCollectionNames = [];
    for (const { id } of await reference.listCollections()) {
      const text = serialiseValue(await plant.listDocuments(id));
      if (SECRET_PATTERN.test(text)) matchingCollectionNames.push(id);
    }
    expect(matchingCollectionNames).toEqual(['requests']);
  });

  it.each([
    'listCoverCandidates',
    'listCoverColleagues',
    'proposeAutoFill',
    'getReport',
    'getMemberReport',
    'exportShifts',
  ])('is not in the result of %s', async (name) => {
    await approveAbsence();
    // Each schema drops the fields that it does not declare.
    const input = {
      ...PERIOD,
      shiftId: shift.id,
      memberId: plant.worker.id,
      departmentIds: [plant.assembly.id],
      siteId: plant.site.id,
      scope: 'site',
      format: 'csv',
    };

    const result = await callFunction(plant.manager, name, input);

    expect(serialiseValue(result)).not.toMatch(SECRET_PATTERN);
  });

  it('is not in the violation that refuses an assignment', async () => {
    await approveAbsence();
    const input = { shiftId: shift.id, memberId: plant.worker.id };

    const { details } = await callFunction(plant.manager, 'assign', input).catch((error) => error);

    expect(details.violations).toMatchObject([{ ruleName: 'approvedLeave' }]);
    expect(serialiseValue(details)).not.toMatch(SECRET_PATTERN);
  });
});
