import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import { launchChromium } from '../preview/launchChromium';
import { serveBuiltPage } from '../preview/serveBuiltPage';
import { runScenario } from './runScenario';
import type { Scenario } from './scenario';
import { accountScenarios } from './scenarios/account';
import { analysingScenarios } from './scenarios/analysing';
import { catalogueScenarios } from './scenarios/catalogue';
import { homeScenarios } from './scenarios/home';
import { newComparisonScenarios } from './scenarios/newComparison';
import { passageScenarios } from './scenarios/passagePlayer';
import { recordScenarios } from './scenarios/record';
import { resultsScenarios } from './scenarios/results';

const SCENARIOS = [
  ...homeScenarios,
  ...newComparisonScenarios,
  ...analysingScenarios,
  ...resultsScenarios,
  ...passageScenarios,
  ...recordScenarios,
  ...accountScenarios,
  ...catalogueScenarios,
];

/** A failure is reported and leaves the other scenarios running. */
async function captureScenario(
  scenario: Scenario,
  pageUrl: string,
): Promise<void> {
  const browser = await launchChromium();
  try {
    await runScenario(scenario, browser, pageUrl);
  } catch (error) {
    console.error(`Scenario ${scenario.name} failed:`, error);
    process.exitCode = 1;
  }
  await browser.close();
}

/** Runs the scenarios whose name starts with one of `prefixes`, or all of them. */
async function captureScreenshots(prefixes: readonly string[]): Promise<void> {
  const scenarios = SCENARIOS.filter(
    ({ name }) =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenarios.length === 0) {
    throw new Error(
      `No scenario starts with ${prefixes.join(' or ')}. The names are: ${SCENARIOS.map(({ name }) => name).join(', ')}`,
    );
  }

  const server = await serveBuiltPage(path.join(__dirname, 'page/index.html'));
  const limitConcurrency = pLimit(availableParallelism());
  await Promise.all(
    scenarios.map(scenario =>
      limitConcurrency(captureScenario, scenario, server.url),
    ),
  );
  await server.close();
}

void captureScreenshots(process.argv.slice(2));
