import type { CoreCapabilities } from '../capabilities/coreCapabilities';
import type { CoreServices } from '../createCoreServices';

const EXAMPLE_TITLES = { A: 'County Down', B: 'Night Ferry' };

/** Imports the bundled pair, starts its comparison and resolves to the comparison id. */
export async function startExampleComparison(
  { exampleAudio }: CoreCapabilities,
  { comparisonService, storageCleaner, trackService }: CoreServices,
  coverCheck: boolean,
): Promise<string> {
  const trackIds: string[] = [];
  try {
    for (const side of ['A', 'B'] as const) {
      const uri = await exampleAudio.copyExampleFile(side);
      const { id } = await trackService.importTrack({
        uri,
        source: 'file',
        title: EXAMPLE_TITLES[side],
      });
      storageCleaner.retainRecord(id);
      trackIds.push(id);
    }
    const [trackAId, trackBId] = trackIds;
    return await comparisonService.startComparison({
      trackAId,
      trackBId,
      coverCheck,
    });
  } finally {
    trackIds.forEach(storageCleaner.releaseRecord);
  }
}
