import { createAnalysisContext } from '@akin/engine';
import { createFingerprint } from '@akin/engine/src/fingerprint';
import { fromByteArray } from 'base64-js';

import type { Track } from '../../repositories/track';
import type { CatalogueDependencies } from './catalogueDependencies';

/** Sends the fingerprint and duration of `track`, and nothing else, and saves the answer. */
export async function identifyTrack(
  { api, featureService, identifications, runtime }: CatalogueDependencies,
  track: Track,
): Promise<void> {
  const { sharedAudio } = await featureService.loadFeatures(track);
  const fingerprint = await createFingerprint(
    sharedAudio,
    createAnalysisContext({ runtime }),
  );
  const identification = await api.identifySong({
    fingerprint: fromByteArray(fingerprint),
    durationMs: track.durationMs,
  });
  await identifications.saveRecord(track.id, identification);
}
