import { auditRoutes } from '../screens/audit/routes';
import { autoFillRoutes } from '../screens/autoFill/routes';
import { closureRoutes } from '../screens/closures/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { organisationRoutes } from '../screens/organisation/routes';
import { reportRoutes } from '../screens/reports/routes';
import { requestRoutes } from '../screens/requests/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { shiftRoutes } from '../screens/shifts/routes';
import { staffRoutes } from '../screens/staff/routes';
import { templateRoutes } from '../screens/templates/routes';

/** The screens that open above the tabs, each as `{ name, component, minimumRole }`. */
export const stackRoutes = [
  ...auditRoutes,
  ...autoFillRoutes,
  ...closureRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...reportRoutes,
  ...requestRoutes,
  ...settingsRoutes,
  ...shiftRoutes,
  ...staffRoutes,
  ...templateRoutes,
];
