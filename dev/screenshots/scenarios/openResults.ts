import { getBand, type ComparisonResult } from '@akin/engine';
import { computeScore } from '@akin/engine/src/result/score';
import { writeSummary } from '@akin/engine/src/summary/writeSummary';

import type { ScenarioContext } from '../scenario';

/**
 * Opens Results for the example pair. `getChanges` replaces measurements of its
 * real result, and the score and summary follow from them.
 */
export async function openResults(
  {
    page,
    seedComparison,
    launchApp,
    pressButton,
    waitForText,
  }: ScenarioContext,
  getChanges: (
    result: ComparisonResult,
  ) => Partial<ComparisonResult> = () => ({}),
  titleA = 'County Down',
): Promise<void> {
  const { comparison } = await seedComparison({
    titleA,
    titleB: 'Night Ferry',
    result: {},
    comparison: { coverCheck: true },
  });
  const resultId = comparison.resultId ?? '';
  const realResult = await page.evaluate(
    id => window.akin.services.repositories.results.getRecord(id),
    resultId,
  );
  if (!realResult) {
    throw new Error(`No result was stored with resultId ${resultId}`);
  }
  const measurements = { ...realResult, ...getChanges(realResult) };
  const score = computeScore(measurements.dimensions);
  const scored = { ...measurements, score, band: getBand(score) };
  await page.evaluate(
    ({ id, result }) =>
      window.akin.services.repositories.results.saveRecord(id, result),
    {
      id: resultId,
      result: { ...scored, summary: writeSummary(scored) },
    },
  );
  await launchApp();
  await pressButton(/Night Ferry/);
  await waitForText('What is alike');
}
