import { hasRole } from '@rotaline/domain';

import { useIsOffline } from '../hooks';
import { useMembershipGuard } from '../hooks/session/useMembershipGuard';
import { useSessionLoader } from '../hooks/session/useSessionLoader';
import { useSyncStatus } from '../hooks/session/useSyncStatus';
import { SessionContext } from '../hooks/useSession';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { SessionUnavailableScreen } from '../screens/auth/SessionUnavailableScreen';
import { NotificationSync } from '../screens/notifications/NotificationSync';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const MEMBER_ROUTES = [
  { name: 'Tabs', component: TabNavigator, minimumRole: 'worker' },
  ...stackRoutes,
];

/** Loads the session, then shows the screens that the member's role allows. */
export function MemberNavigator({ navigationRef }) {
  const isOffline = useIsOffline();
  const { session, member, ...loader } = useSessionLoader();
  const guard = useMembershipGuard(member);
  useSyncStatus();

  if (guard.error && !isOffline)
    return <SessionUnavailableScreen error={guard.error} onRetry={guard.retry} />;
  if (!session && (isOffline || loader.error)) {
    return <SessionUnavailableScreen error={loader.error} onRetry={loader.retry} />;
  }
  if (!session) return <LaunchScreen />;

  const routes = MEMBER_ROUTES.filter(({ minimumRole }) => hasRole(session.member, minimumRole));
  return (
    <SessionContext value={session}>
      <StackNavigator routes={routes} navigationRef={navigationRef} linking={linking}>
        <NotificationSync />
      </StackNavigator>
    </SessionContext>
  );
}
