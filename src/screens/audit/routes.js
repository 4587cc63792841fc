import { AuditLogScreen } from './AuditLogScreen';

export const auditRoutes = [
  { name: 'AuditLog', component: AuditLogScreen, minimumRole: 'supervisor' },
];
