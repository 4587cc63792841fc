// Usage: npm run screenshots -- [feature or feature/scenario]... [--width 320|390|tablet]
//   [--text-scale 2] [--pixel-ratio 2] [--color-scheme light|dark]

import { parseArgs } from 'node:util';

import { once } from 'es-toolkit';

import { startCallableServer } from '../backend/callableServer.js';
import { createTestDependencies } from '../backend/createDependencies.js';
import { runScript } from '../backend/processes.js';
import { ensureTestBackend } from '../backend/startBackend.js';
import { createProjectId, deleteProjectData } from '../backend/temporaryProjects.js';
import { seedDemoPlant, seedEmptyPlant } from '../demo/plant/seedDemoPlant.js';
import { importModules } from '../importModules.js';
import { startAppServer } from '../screenshots/appServer.js';
import { launchBrowser, VIEWPORTS } from '../screenshots/launchBrowser.js';
import { runScenario } from '../screenshots/runScenario.js';
import { seedLongNamePlant } from '../screenshots/seedLongNamePlant.js';

const SCENARIOS_URL = new URL('../screenshots/scenarios/', import.meta.url);

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    'text-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    'color-scheme': { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});
const textScale = Number(options['text-scale']);
const outputDirectory = `screenshots/${options.width}${textScale === 1 ? '' : '-large-text'}`;
const projectIds = [];

function matchesFilters(featureName, scenarioName) {
  if (filters.length === 0) return true;
  return filters.some((filter) => {
    const [filterFeatureName, scenarioPrefix = ''] = filter.split('/');
    return filterFeatureName === featureName && (scenarioName?.startsWith(scenarioPrefix) ?? true);
  });
}

async function listScenarios() {
  const features = await importModules(SCENARIOS_URL, (name) => matchesFilters(name));
  return features
    .flatMap(({ name, exports }) =>
      exports.scenarios.map((scenario) => ({ ...scenario, featureName: name })),
    )
    .filter(({ featureName, name }) => matchesFilters(featureName, name));
}

async function createPlant(seedPlant) {
  const projectId = createProjectId();
  projectIds.push(projectId);
  return { ...(await seedPlant(createTestDependencies(projectId))), projectId };
}

const plantFactories = {
  shared: once(() => createPlant(seedDemoPlant)),
  own: () => createPlant(seedDemoPlant),
  empty: () => createPlant(seedEmptyPlant),
  longNames: once(() => createPlant(seedLongNamePlant)),
};

await runScript(async () => {
  const viewport = VIEWPORTS[options.width];
  if (!viewport) throw new Error(`--width must be 320, 390 or tablet, received ${options.width}`);
  const scenarios = await listScenarios();
  if (scenarios.length === 0) throw new Error(`No scenario matches "${filters.join(' ')}"`);

  await ensureTestBackend();
  const [appUrl, functionsPort, browserContext] = await Promise.all([
    startAppServer(),
    startCallableServer(),
    launchBrowser({ viewport, deviceScaleFactor: Number(options['pixel-ratio']) }),
  ]);

  let failureCount = 0;
  for (const scenario of scenarios) {
    const demo = await plantFactories[scenario.plant ?? 'shared']();
    const getImagePath = (name) => `${outputDirectory}/${scenario.featureName}/${name}.png`;
    const errorMessages = await runScenario(scenario, {
      browserContext,
      demo,
      appUrl,
      functionsPort,
      getImagePath,
      textScale,
      colorSchemes: options['color-scheme'],
    });
    console.log(
      `${errorMessages.length === 0 ? '✓' : '✗'} ${scenario.featureName}/${scenario.name}`,
    );
    for (const message of errorMessages) console.error(message);
    if (errorMessages.length > 0) failureCount += 1;
  }

  await browserContext.browser().close();
  // The emulator answers with an error when it cannot notify the listener of a closed page.
  await Promise.allSettled(projectIds.map(deleteProjectData));
  console.log(
    `${scenarios.length - failureCount} of ${scenarios.length} scenarios saved to ${outputDirectory}/`,
  );
  return failureCount === 0 ? 0 : 1;
});
