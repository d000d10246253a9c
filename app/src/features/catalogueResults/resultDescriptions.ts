import { formatCount, getBand } from '@akin/engine';

import type { SavedCheck } from '../../repositories/catalogueCheck';

type SearchOutcome = Pick<SavedCheck, 'results' | 'chanceSimilarity'>;
type ResultGroup = 'close' | 'chance' | 'low';

const GROUP_TITLES: Readonly<Record<ResultGroup, string | null>> = {
  close: null,
  chance: 'Could be chance',
  low: 'Low similarity',
};

/** Returns the group of each result. */
function classifyResults({
  results,
  chanceSimilarity,
}: SearchOutcome): ResultGroup[] {
  return results.map(({ similarity }) => {
    if (getBand(similarity) === 'Low') {
      return 'low';
    }
    return similarity > (chanceSimilarity ?? 0) ? 'close' : 'chance';
  });
}

/** Returns the section title above each result, or null. The page title introduces the first group. */
export function listSectionTitles(outcome: SearchOutcome): (string | null)[] {
  return classifyResults(outcome).map((group, index, groups) =>
    index > 0 && group !== groups[index - 1] ? GROUP_TITLES[group] : null,
  );
}

export function describeResults(
  outcome: SearchOutcome,
  trackTitle: string,
): { title: string; description: string } {
  const groups = classifyResults(outcome);
  if (groups.every(group => group === 'low')) {
    return {
      title: 'Nothing close found',
      description: `Even the nearest songs to “${trackTitle}” score Low.`,
    };
  }
  const closeCount = groups.filter(group => group === 'close').length;
  const scale =
    outcome.chanceSimilarity === null
      ? 'Scored from 0 to 100, as in a comparison.'
      : `In a search this wide, unrelated songs can score up to about ${outcome.chanceSimilarity} out of 100.`;
  return closeCount > 0
    ? {
        title: `${formatCount(closeCount, 'song')} like\n${trackTitle}`,
        description: `${scale}\nPlay a song to compare it closely.`,
      }
    : {
        title: 'No song stands out',
        description: `${scale}\nThese are the nearest to “${trackTitle}”.`,
      };
}
