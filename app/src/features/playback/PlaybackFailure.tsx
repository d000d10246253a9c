import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';

/** Android's player lacks some formats that the decoder has, such as ALAC. */
export function PlaybackFailure(): ReactElement {
  return (
    <Notice
      title="This song could not be played"
      message="Its file is missing, or this phone can analyse its format but not play it. An MP3 copy will play."
    />
  );
}
