import { ClosureFormScreen } from './ClosureFormScreen';
import { ClosuresScreen } from './ClosuresScreen';

export const closureRoutes = [
  { name: 'Closures', component: ClosuresScreen, minimumRole: 'supervisor' },
  { name: 'ClosureForm', component: ClosureFormScreen, minimumRole: 'supervisor' },
];
