import { createCoreDoubles } from '@akin/test/app/coreDoubles';
import { createListeningDoubles } from '@akin/test/app/listeningDoubles';
import { createPassage } from '@akin/test/app/resultFixtures';
import { importTestTrack, SONG_B_PATH } from '@akin/test/app/storedComparisons';

import { createCoreServices } from '../../createCoreServices';
import { createListeningServices } from '../createListeningServices';
import { splitPassages } from '../excerpts';

it('frees the cached passages when another track is decoded', async () => {
  const phone = createCoreDoubles();
  const services = createCoreServices(phone);
  const { spanCache } = createListeningServices(
    createListeningDoubles(),
    services,
  );
  const track = await importTestTrack(services);
  const excerpts = splitPassages([createPassage()]);
  const playlist = {
    comparisonId: 'id',
    tracks: { A: track, B: track },
    excerpts,
  };
  await spanCache.loadClip(playlist, excerpts[0][0], 'A');

  await importTestTrack(services, SONG_B_PATH);
  const decodeFile = jest.spyOn(phone.audioDecoder, 'decodeFile');
  await spanCache.loadClip(playlist, excerpts[0][0], 'A');

  expect(decodeFile).toHaveBeenCalledTimes(1);
});
