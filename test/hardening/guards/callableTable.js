import { MANAGER_ROWS } from './managerRows.js';
import { SUPERVISOR_ROWS } from './supervisorRows.js';
import { PUBLIC_ROWS, SIGNED_IN_ROWS, WORKER_ROWS } from './userRows.js';

/**
 * @typedef {object} Row
 * @property {(plant: object) => object | Promise<object>} createInput Returns a valid input for the
 *   result of `createPopulatedPlant`.
 * @property {boolean} [isReadOnly]
 * @property {boolean} [isAudited] False when it writes nothing that belongs in the audit log.
 * @property {boolean} [isIdempotent] False when each call is meant to send another e-mail.
 * @property {?string} [otherOrganisationCode] The refusal of another organisation's manager. Null
 *   when the call is valid in that organisation, as a repeated deletion or a creation is.
 * @property {?object} [otherDepartmentOutcome] The `code` or `result` for the same role in Packing.
 *   Null when the callable is not limited to departments.
 */

const ROWS_BY_ACCESS = {
  public: PUBLIC_ROWS,
  signedIn: SIGNED_IN_ROWS,
  worker: WORKER_ROWS,
  supervisor: SUPERVISOR_ROWS,
  manager: MANAGER_ROWS,
};

/** @type {(Row & { name: string, access: string })[]} */
export const CALLABLE_TABLE = Object.entries(ROWS_BY_ACCESS).flatMap(([access, rows]) =>
  Object.entries(rows).map(([name, row]) => ({
    name,
    access,
    isReadOnly: false,
    isAudited: !row.isReadOnly,
    isIdempotent: true,
    otherOrganisationCode: 'notFound',
    otherDepartmentOutcome: { code: 'departmentForbidden' },
    ...row,
  })),
);
