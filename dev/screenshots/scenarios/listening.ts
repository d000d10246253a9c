import type { Scenario } from '../scenario';
import { passageScenarios } from './passagePlayer';
import { recordScenarios } from './record';
import { resultsScenarios } from './results';

export const listeningScenarios: Scenario[] = [
  ...resultsScenarios,
  ...passageScenarios,
  ...recordScenarios,
];
