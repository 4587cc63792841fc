import { DomainError } from '@rotaline/domain';
import { BulkWriter, DocumentReference, Transaction, WriteBatch } from 'firebase-admin/firestore';

import { serverDependencies } from '../../support/emulators.js';
import { callAs } from '../../support/server.js';

const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

function spyOnWrites({ prototype }) {
  return WRITE_METHOD_NAMES.map((methodName) => jest.spyOn(prototype, methodName));
}

function listFirstArguments(spy) {
  return spy.mock.calls.map(([argument]) => argument);
}

/**
 * Runs a callable, and returns its `result` or its refusal's `code`, with what it touched.
 * @returns {Promise<{ result?: *, code?: string, sideEffects: *[], collectionPaths: string[] }>}
 *   `sideEffects` holds the path of each written document and each sent e-mail.
 */
export async function observeCall(caller, name, data, options) {
  const referenceSpies = spyOnWrites(DocumentReference);
  const writerSpies = [BulkWriter, Transaction, WriteBatch].flatMap(spyOnWrites);
  const collectionSpy = jest.spyOn(serverDependencies.firestore, 'collection');
  const sendMail = jest.fn();
  const getObservations = () => ({
    sideEffects: [
      ...referenceSpies.flatMap((spy) => spy.mock.contexts).map(({ path }) => path),
      ...writerSpies.flatMap(listFirstArguments).map(({ path }) => path),
      ...listFirstArguments(sendMail),
    ],
    collectionPaths: listFirstArguments(collectionSpy),
  });

  try {
    const result = await callAs(caller, name, data, { mailer: { sendMail }, ...options });
    return { result, ...getObservations() };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { code: error.code, ...getObservations() };
  } finally {
    jest.restoreAllMocks();
  }
}
