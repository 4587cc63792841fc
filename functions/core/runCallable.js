import { DomainError } from '@rotaline/domain';
import { pick } from 'es-toolkit';

import { authoriseRequest } from './guards.js';

/**
 * @typedef {object} Dependencies What an entry point hands to the functions.
 * @property {FirebaseFirestore.Firestore} firestore
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {{ now: () => number }} clock
 * @property {{ sendMail: (message: object) => Promise<void> }} mailer
 * @property {object} pushGateway
 * @property {{ signInPageUrl: string }} config
 */

/**
 * @typedef {Dependencies & {
 *   now: number,
 *   ipAddress: string,
 *   user?: { userId: string },
 *   orgId?: string,
 *   caller?: import('@rotaline/domain/entities.js').Member,
 *   store?: ReturnType<import('./store.js').createStore>,
 * }} Context `user` needs a signed-in caller; `orgId`, `caller` and `store` need a member.
 */

/**
 * @typedef {object} Callable
 * @property {'public' | 'signedIn' | 'worker' | 'supervisor' | 'manager'} access
 * @property {import('zod').ZodType} schema
 * @property {(context: Context, input: object) => Promise<*>} handler
 * @property {import('firebase-functions/https').CallableOptions} [runtimeOptions]
 */

const MAX_REPORTED_ISSUE_COUNT = 10;
const ISSUE_FIELD_NAMES = [
  'code',
  'path',
  'message',
  'params',
  'origin',
  'format',
  'expected',
  'minimum',
  'maximum',
  'inclusive',
];

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => pick(issue, ISSUE_FIELD_NAMES));
  const message = issues
    .map((issue) => `${issue.path.join('.') || 'data'}: ${issue.params?.code ?? issue.message}`)
    .join('; ');
  throw new DomainError('invalidInput', message, { issues });
}

/**
 * Runs a callable's guard, then its schema, then its handler.
 * @param {Callable} callable
 * @param {Dependencies} dependencies
 * @param {{ auth?: { uid: string, token: object }, data: *, ipAddress: string }} request
 */
export async function runCallable({ access, schema, handler }, dependencies, request) {
  const identity = await authoriseRequest(dependencies.firestore, request.auth, access);
  const input = parseInput(schema, request.data);
  return handler(
    { ...dependencies, ...identity, now: dependencies.clock.now(), ipAddress: request.ipAddress },
    input,
  );
}
