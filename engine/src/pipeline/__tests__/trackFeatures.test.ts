import { getTrackProfile } from '../trackFeatures';

it('does not name drums in a track without a drum pattern', () => {
  const profile = getTrackProfile({
    harmony: { chords: [], progression: [] },
    melody: { hasMelody: false },
    rhythm: { drumPattern: null },
    sound: { instruments: ['drums', 'guitar'] },
  });
  expect(profile.instruments).toEqual(['guitar']);
});
