import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/backend/environments.js';
import { waitUntil } from './waitUntil.js';

const INBOX_URL = `http://${LOOPBACK_HOST}:${TEST_ENVIRONMENT.ports.inbox}`;

/** Resolves to the `{ subject, text, html }` of each e-mail to `address`, oldest first. */
export async function listMail(address) {
  const response = await fetch(`${INBOX_URL}/email?to.address=${encodeURIComponent(address)}`);
  return response.json();
}

/** Waits until `address` has received `mailCount` e-mails, and resolves to the newest. */
export function waitForMail(address, mailCount = 1) {
  return waitUntil(async () => {
    const mails = await listMail(address);
    return mails.length >= mailCount && mails.at(-1);
  });
}
