import { createMixer } from '@akin/app/src/services/listening/mixer';
import {
  DEFAULT_MIX_SETTINGS,
  listVoices,
  type MixSettings,
} from '@akin/app/src/services/listening/mixSettings';
import { createPair, type Pair } from '@akin/app/src/services/sides';
import { createPitchShiftFactory } from '@akin/dev/preview/listening/audioOutput';
import { SAMPLE_RATE_HZ, type Passage } from '@akin/engine';

import { toClip } from '../../audio/clips';

const RENDER_SECONDS = 5;

export interface OverlayRequest {
  samples: Pair<Float32Array>;
  passage: Pick<Passage, 'pitchShiftSemitones' | 'speedRatio'>;
  settings: Partial<MixSettings>;
}

declare global {
  interface Window {
    renderOverlay(request: OverlayRequest): Promise<Float32Array>;
  }
}

window.renderOverlay = async ({ samples, passage, settings }) => {
  const context = new OfflineAudioContext(
    1,
    RENDER_SECONDS * SAMPLE_RATE_HZ,
    SAMPLE_RATE_HZ,
  );
  const mixer = createMixer({
    context,
    createPitchShiftSource: createPitchShiftFactory(context),
  });
  const clips = createPair(side => toClip(samples[side]));
  await mixer.playVoices(
    listVoices(clips, passage, {
      ...DEFAULT_MIX_SETTINGS,
      mode: 'overlay',
      ...settings,
    }),
    0,
  );
  return (await context.startRendering()).getChannelData(0);
};
