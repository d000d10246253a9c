import type { Page } from 'playwright-core';

import type { ComparisonSeed, SeededComparison } from './page/seedComparison';

/** An empty phone. In `page.evaluate`, `window.akin` gives access to its capabilities. */
export interface ScenarioContext {
  readonly page: Page;
  /** Stores a comparison of the example pair. Call it before `launchApp`. */
  seedComparison(seed: ComparisonSeed): Promise<SeededComparison>;
  launchApp(): Promise<void>;
  /** Reloads the page, which keeps stored data and resets the capabilities. */
  closeApp(): Promise<void>;
  /** Presses the last visible button whose whole accessible name is `name`. */
  pressButton(name: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Saves the screen as `<scenario>-<stateName>` in each colour scheme and size. */
  captureState(stateName: string): Promise<void>;
}

export interface Scenario {
  readonly name: string;
  run(context: ScenarioContext): Promise<void>;
}
