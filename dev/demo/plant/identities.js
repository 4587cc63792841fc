// The app's test logins import this module too, so it must not depend on Node.

import { normaliseSearchText } from '@rotaline/domain';

export const DEMO_ORG_ID = 'northfield';

/** Returns the id of a demo entity: "Asha Patel" becomes "asha-patel". */
export function getDemoId(name) {
  return normaliseSearchText(name).replaceAll(' ', '-');
}

export function getDemoIdentity(name, appRole = 'worker') {
  const id = getDemoId(name);
  const email = `${id.replace('-', '.')}@northfield.example`;
  return { id, orgId: DEMO_ORG_ID, userId: `user-${id}`, name, email, appRole };
}

export const TEST_LOGINS = [
  getDemoIdentity('Paul Grant', 'manager'),
  getDemoIdentity('Nina Cole', 'supervisor'),
  getDemoIdentity('Asha Patel', 'worker'),
];
