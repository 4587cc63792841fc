import { AutoFillScreen } from './AutoFillScreen';

export const autoFillRoutes = [
  { name: 'AutoFill', component: AutoFillScreen, minimumRole: 'supervisor' },
];
