import { authCallables } from './auth/callables.js';
import { autoFillCallables } from './autoFill/callables.js';
import { closureCallables } from './closures/callables.js';
import { notificationCallables } from './notifications/callables.js';
import { organisationCallables } from './organisation/callables.js';
import { reportCallables } from './reports/callables.js';
import { requestCallables } from './requests/callables.js';
import { settingsCallables } from './settings/callables.js';
import { shiftCallables } from './shifts/callables.js';
import { staffCallables } from './staff/callables.js';
import { templateCallables } from './templates/callables.js';

/** Every callable by its wire name. @type {Record<string, import('./core/runCallable.js').Callable>} */
export const callables = {
  ...authCallables,
  ...autoFillCallables,
  ...closureCallables,
  ...notificationCallables,
  ...organisationCallables,
  ...reportCallables,
  ...requestCallables,
  ...settingsCallables,
  ...shiftCallables,
  ...staffCallables,
  ...templateCallables,
};
