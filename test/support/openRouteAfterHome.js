import { createFakeNotifier } from '../../dev/standIns/fakeNotifier';
import { findText, renderApp } from './app';

/** Opens `route` once Home has started all its queries, so that later reads are the route's own. */
export async function openRouteAfterHome(member, route) {
  // Registering the device for push messages reads documents at an unpredictable time.
  const notifier = createFakeNotifier({ permissionStatus: 'denied' });
  const app = await renderApp({ member, services: { notifier } });
  await findText(/^(Open roster|No shifts yet)$/);
  await app.navigate(route);
}
