import type { ListeningCapabilities } from '../capabilities/listeningCapabilities';
import type { CoreServices } from '../createCoreServices';
import { createPlaybackService, type PlaybackService } from './playbackService';
import { createSpanCache, type SpanCache } from './spanCache';

interface ListeningServices {
  readonly playbackService: PlaybackService;
  readonly spanCache: SpanCache;
}

export function createListeningServices(
  capabilities: ListeningCapabilities,
  { repositories, trackService }: CoreServices,
): ListeningServices {
  const spanCache = createSpanCache(trackService);
  trackService.addDecodingListener(spanCache.evictUnlessTrackMatches);
  repositories.comparisons.subscribe(changes => {
    for (const [comparisonId, comparison] of changes) {
      if (!comparison) {
        spanCache.evictComparison(comparisonId);
      }
    }
  });
  return { playbackService: createPlaybackService(capabilities), spanCache };
}
