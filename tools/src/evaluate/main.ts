import type { Dataset } from '../dataset/dataset';
import { runDatasetCommand } from '../dataset/runDatasetCommand';
import type { Metric } from './metrics';
import { evaluateCatalogue } from './sections/catalogue';
import { evaluateHarmony } from './sections/harmony';
import { evaluateMelody } from './sections/melody';
import { evaluateNaming } from './sections/naming';
import { evaluateOtherVersion } from './sections/otherVersion';
import { evaluateRhythm } from './sections/rhythm';
import { evaluateScore } from './sections/score';
import { evaluateSharedAudio } from './sections/sharedAudio';
import { evaluateSound } from './sections/sound';

const SECTIONS: Readonly<
  Record<string, (dataset: Dataset) => Promise<Metric[]>>
> = {
  harmony: evaluateHarmony,
  melody: evaluateMelody,
  rhythm: evaluateRhythm,
  sound: evaluateSound,
  shared_audio: evaluateSharedAudio,
  other_version: evaluateOtherVersion,
  score: evaluateScore,
  catalogue: evaluateCatalogue,
  naming: evaluateNaming,
};

const NAME_COLUMN_WIDTH = 60;

function formatTarget({ value, target }: Metric): string {
  if (!target) {
    return '';
  }
  const isMet = 'min' in target ? value >= target.min : value <= target.max;
  const bound = 'min' in target ? `≥ ${target.min}` : `≤ ${target.max}`;
  return isMet ? bound : `${bound} (missed)`;
}

runDatasetCommand({
  name: 'evaluate',
  description: 'Prints the accuracy table.',
  sectionNames: Object.keys(SECTIONS),
  async runSections(dataset, sectionNames) {
    console.log(`${'Measure'.padEnd(NAME_COLUMN_WIDTH)} Akin    Target`);
    for (const sectionName of sectionNames) {
      for (const metric of await SECTIONS[sectionName](dataset)) {
        console.log(
          `${metric.name.padEnd(NAME_COLUMN_WIDTH)} ${metric.value.toFixed(3)}   ${formatTarget(metric)}`,
        );
      }
    }
  },
});
