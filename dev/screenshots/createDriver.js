import { TEST_ENVIRONMENT } from '../backend/environments.js';
import { denyCollection } from '../backend/temporaryProjects.js';
import { scaleText, waitForStableDom } from './pageScripts.js';

const BUSY_SELECTOR =
  ':is([role=progressbar]:not([aria-valuenow]), [aria-busy=true]):not([aria-hidden=true] *)';
const ACCESSIBLE_SELECTOR = ':visible:not([aria-hidden=true] *)';
const CALLABLE_PATH = '/us-central1/';

/**
 * Returns the `app` argument of a scenario.
 * @param {import('playwright-core').Page} page
 * @param {{ projectId: string, getImagePath: Function, textScale: number, colorSchemes: string[] }} options
 */
export function createDriver(page, { projectId, getImagePath, textScale, colorSchemes }) {
  const pendingCalls = [];
  const stalledRoutes = [];
  const orderedSchemes = [...colorSchemes];
  let isLoadingExpected = false;
  page.on('request', (request) => {
    if (request.url().includes(CALLABLE_PATH)) pendingCalls.push(request);
  });

  const selectAccessible = (locator, index = -1) =>
    locator.and(page.locator(ACCESSIBLE_SELECTOR)).nth(index);
  const locateElement = (name, { index } = {}) =>
    selectAccessible(
      page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true })),
      index,
    );
  const waitForRender = (debounceMs = 200) =>
    page.evaluate(waitForStableDom, { debounceMs, timeoutMs: 2_500 });

  async function waitUntilIdle() {
    await waitForRender();
    if (isLoadingExpected) return;
    const busyElements = page.locator(BUSY_SELECTOR).filter({ visible: true });
    if (pendingCalls.length === 0 && (await busyElements.count()) === 0) return;
    await Promise.all(pendingCalls.splice(0).map((request) => request.response()));
    await busyElements.first().waitFor({ state: 'detached' });
    await waitUntilIdle();
  }

  async function navigateToRoute(name, params) {
    await page.evaluate(
      (route) => window.rotaline.navigationRef.navigate(route.name, route.params, { pop: true }),
      { name, params },
    );
    await waitForRender();
  }

  async function goBack() {
    await page.evaluate(() => window.rotaline.navigationRef.goBack());
    await waitForRender();
  }

  /** Saves the screen in each of `colorSchemes`. */
  async function captureScreen(name, { isPointerKept = false } = {}) {
    if (!isPointerKept) await page.mouse.move(0, 0);
    await waitUntilIdle();
    for (const colorScheme of orderedSchemes) {
      await page.emulateMedia({ colorScheme });
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      await waitForRender(120);
      await page.screenshot({ path: getImagePath(`${name}-${colorScheme}`) });
    }
    // The next capture starts with the current scheme, which saves a render of the whole app.
    orderedSchemes.reverse();
  }

  async function stallRequests(urlPart) {
    await waitUntilIdle();
    isLoadingExpected = true;
    await page.route(
      (url) => url.href.includes(urlPart),
      (route) => stalledRoutes.push(route),
    );
  }

  return {
    page,
    locateElement,
    waitUntilIdle,
    waitForText: (text) => selectAccessible(page.getByText(text)).waitFor(),
    navigate: navigateToRoute,
    openTab: (screen, params) => navigateToRoute('Tabs', { screen, params }),
    goBack,
    pressControl: (name, options) => locateElement(name, options).click(),
    typeText: (label, text) =>
      selectAccessible(
        page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')),
      ).fill(text),
    /** Picks a `yyyy-MM-dd` date or an `HH:mm` time in the field with the label. */
    async pickValue(label, value) {
      await selectAccessible(page.getByLabel(label, { exact: true })).click();
      await page.getByTestId('date-time-picker').fill(value);
      await locateElement('Done').click();
    },
    async scrollBy(deltaY) {
      await waitUntilIdle();
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.6);
      await page.mouse.wheel(0, deltaY);
      await waitForRender();
    },
    async goOffline() {
      await stallRequests(`:${TEST_ENVIRONMENT.ports.firestore}/`);
      await page.evaluate(() => window.rotaline.services.network.setConnected(false));
    },
    /** Leaves later Firestore queries unanswered, for a loading state. */
    stallQueries: () => stallRequests(`:${TEST_ENVIRONMENT.ports.firestore}/`),
    /** Leaves the callable unanswered, for a loading or saving state. */
    stallCallable: (name) => stallRequests(CALLABLE_PATH + name),
    /** Closing the page would otherwise send these requests, and change the shared plant. */
    abortStalledRequests: () => Promise.all(stalledRoutes.map((route) => route.abort())),
    failQueries: (collectionName) => denyCollection(projectId, collectionName),
    failCallable: (name, details = { code: 'unexpected' }) =>
      page.route(`**${CALLABLE_PATH}${name}`, (route) =>
        route.fulfill({
          status: 400,
          json: { error: { status: 'FAILED_PRECONDITION', message: name, details } },
        }),
      ),
    captureScreen,
    /** Opens the route, captures it and returns to the current screen. */
    async captureRoute(name, routeName, params) {
      await navigateToRoute(routeName, params);
      await captureScreen(name);
      await goBack();
    },
  };
}
