import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../backend/environments.js';
import { createEmulatorToken } from '../backend/memberTokens.js';
import { loadRules } from '../backend/temporaryProjects.js';
import { createDriver } from './createDriver.js';

/**
 * @typedef {object} Scenario One visit to the app.
 * @property {string} name
 * @property {?string} [member] A role, the name of a demo member, or nothing to stay signed out.
 * @property {'shared' | 'own' | 'empty' | 'longNames'} [plant] By default, the shared demo plant.
 * @property {string} [permissionStatus] The notification permission.
 * @property {(demo: object) => Promise<void>} [prepare] Runs before the app opens.
 * @property {(app: ReturnType<createDriver>, demo: object) => Promise<void>} run
 */

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

// The offline and error scenarios cause these.
const EXPECTED_MESSAGE_PATTERN = /Failed to load resource|@firebase\/firestore/;

function collectErrors(page) {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack));
  page.on('console', (message) => {
    const isUnexpected =
      message.type() === 'error' && !EXPECTED_MESSAGE_PATTERN.test(message.text());
    if (isUnexpected) errorMessages.push(message.text());
  });
  return errorMessages;
}

async function openApp(page, scenario, { demo, appUrl, functionsPort, textScale }) {
  const member = scenario.member && (demo[scenario.member] ?? demo.getMember(scenario.member));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript((screenshotOptions) => Object.assign(window, { screenshotOptions }), {
    backendOptions: {
      projectId: demo.projectId,
      host: LOOPBACK_HOST,
      ports: { ...TEST_ENVIRONMENT.ports, functions: functionsPort },
    },
    now: TEST_ENVIRONMENT.frozenNow,
    customToken: member && createEmulatorToken(member),
    permissionStatus: scenario.permissionStatus,
    textScale,
  });
  await page.goto(appUrl);
  if (member) await page.getByTestId('tab-Home').waitFor();
}

/**
 * @param {Scenario} scenario
 * @returns {Promise<string[]>} The scenario's failure and the browser's errors.
 */
export async function runScenario(
  scenario,
  { browserContext, demo, appUrl, functionsPort, getImagePath, ...driverOptions },
) {
  const page = await browserContext.newPage();
  const errorMessages = collectErrors(page);
  try {
    await loadRules(demo.projectId);
    await scenario.prepare?.(demo);
    const app = createDriver(page, { projectId: demo.projectId, getImagePath, ...driverOptions });
    await openApp(page, scenario, {
      demo,
      appUrl,
      functionsPort,
      textScale: driverOptions.textScale,
    });
    await scenario.run(app, demo);
    await app.abortStalledRequests();
  } catch (error) {
    errorMessages.push(error.stack);
    await page.screenshot({ path: getImagePath(`${scenario.name}-failure`) });
  }
  await page.close();
  return errorMessages;
}
