import { ExportScreen } from './ExportScreen';
import { MemberReportScreen } from './MemberReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportRoutes = [
  { name: 'Reports', component: ReportsScreen, minimumRole: 'supervisor' },
  { name: 'MemberReport', component: MemberReportScreen, minimumRole: 'supervisor' },
  { name: 'Export', component: ExportScreen, minimumRole: 'worker' },
];
