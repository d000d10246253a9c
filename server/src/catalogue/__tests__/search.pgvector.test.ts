import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compareFeatures, extractFeatures, SAMPLE_RATE_HZ } from '@akin/engine';
import { decodeAudioFile, probeAudioFile } from '@akin/engine-node';
import {
  createFingerprint,
  extractIndexLandmarks,
} from '@akin/engine/src/fingerprint';
import { extractSharedAudio } from '@akin/engine/src/sharedAudio';

import {
  createTemporaryDirectory,
  writeAudioFile,
} from '../../../../test/audio/audioFiles';
import { concatenateAudio } from '../../../../test/audio/editing';
import {
  context,
  prepareTestSignal,
  runtime,
} from '../../../../test/audio/engine';
import { createNoise } from '../../../../test/audio/synthesis';
import {
  completeCheck,
  setUpServerWithWorker,
  signInWithBalance,
} from '../../../../test/server/checkServer';
import {
  closeCatalogues,
  createEmptyCatalogue,
  EXAMPLE_A_PATH,
  getSamplePath,
  importFrom,
} from '../../../../test/server/sampleCatalogue';
import type { TestUser } from '../../../../test/server/testServer';
import { insertPendingPostings } from '../database/pendingPostings';
import type { CatalogueDatabase } from '../database/schema';
import { finishImport } from '../import/finishImport';
import { createPostgresCatalogue } from '../postgresCatalogue';

const STORED_SONG_ID = 1;
const DELETED_SONG_ID = 1000;

const directory = createTemporaryDirectory();
let database: CatalogueDatabase;
let user: TestUser;

async function readSamples(
  filePath: string,
  startSeconds = 0,
  endSeconds = Infinity,
) {
  const { channels } = await decodeAudioFile(filePath);
  return channels[0].slice(
    startSeconds * SAMPLE_RATE_HZ,
    endSeconds * SAMPLE_RATE_HZ,
  );
}

async function compareFiles(...filePaths: string[]) {
  const [featuresA, featuresB] = await Promise.all(
    filePaths.map(async filePath =>
      extractFeatures(await decodeAudioFile(filePath), { runtime }),
    ),
  );
  return compareFeatures(featuresA, featuresB, { runtime, coverCheck: true });
}

async function extractPeaks(samples: Float32Array) {
  return extractSharedAudio(await prepareTestSignal(samples), context);
}

/** Adds the landmarks of `samples` to the posting lists, and nothing else. */
async function indexAudio(songId: number, samples: Float32Array) {
  const landmarks = await extractIndexLandmarks(
    await extractPeaks(samples),
    context,
  );
  await insertPendingPostings(database, songId, landmarks);
  await finishImport(database);
}

async function identifySamples(samples: Float32Array) {
  const durationMs = Math.round((1000 * samples.length) / SAMPLE_RATE_HZ);
  const fingerprint = Buffer.from(
    await createFingerprint(await extractPeaks(samples), context),
  ).toString('base64');
  return (
    await server.sendRequest('POST', '/identify', { fingerprint, durationMs })
  ).body;
}

beforeAll(async () => {
  ({ database } = await createEmptyCatalogue());
  writeAudioFile(
    path.join(directory, 'medley.wav'),
    concatenateAudio(
      await readSamples(getSamplePath('hungarian-dance-5.mp3')),
      await readSamples(getSamplePath('vibe-ace.mp3')),
    ),
  );
  writeFileSync(
    path.join(directory, 'songs.csv'),
    [
      'path,title,artist',
      'medley.wav,Medley,Various',
      `"${getSamplePath('bad-side.mp3')}",Bad Side,Rxbyn`,
      `"${getSamplePath('harbour-air.mp3')}",Harbour Air,Akin`,
    ].join('\n'),
  );
  await importFrom(database, path.join(directory, 'songs.csv'));
});
const server = setUpServerWithWorker(() => ({
  overrides: { catalogue: createPostgresCatalogue(database, 1) },
}));
afterAll(closeCatalogues);
beforeAll(async () => {
  user = await signInWithBalance(server, 10);
});

describe('a check of the example song', () => {
  let results;
  beforeAll(async () => {
    ({ results } = await completeCheck(
      server,
      user,
      readFileSync(EXAMPLE_A_PATH),
    ));
  });

  it('ranks another arrangement of its tune first, as High or above', () => {
    expect(results[0].title).toBe('Harbour Air');
    expect(results[0].similarity).toBeGreaterThanOrEqual(50);
  });

  it('gives the score of a comparison with the other-version check', async () => {
    const { score } = await compareFiles(
      EXAMPLE_A_PATH,
      getSamplePath('harbour-air.mp3'),
    );

    expect(results[0].similarity).toBe(score);
  });
});

describe('a check of a song with a 4-second sample from late in a catalogue song', () => {
  const queryPath = path.join(directory, 'query.flac');
  const previewPath = path.join(directory, 'preview.mp3');
  let results;

  beforeAll(async () => {
    const hostPath = getSamplePath('feel-stripped.mp3');
    writeAudioFile(
      queryPath,
      concatenateAudio(
        await readSamples(hostPath, 0, 8),
        await readSamples(getSamplePath('vibe-ace.mp3'), 28, 32),
        await readSamples(hostPath, 8, 16),
      ),
    );
    ({ results } = await completeCheck(server, user, readFileSync(queryPath)));
    const response = await fetch(server.url + results[0].previewUrl, {
      headers: { authorization: `Bearer ${user.token}` },
    });
    writeFileSync(previewPath, Buffer.from(await response.arrayBuffer()));
  });

  it('ranks the sampled song first, as Very high', () => {
    expect(results[0].title).toBe('Medley');
    expect(results[0].similarity).toBeGreaterThanOrEqual(75);
  });

  it('serves only 30 seconds of that song', async () => {
    expect((await probeAudioFile(previewPath)).durationMs).toBe(30_000);
  });

  it('serves the part in which a comparison finds the sample', async () => {
    const { passages } = await compareFiles(queryPath, previewPath);

    expect(passages).toContainEqual(
      expect.objectContaining({
        kind: 'shared_audio',
        aStartMs: expect.closeTo(8000, -3),
      }),
    );
  });
});

it('refunds an upload that is not audio', async () => {
  expect(await completeCheck(server, user, 'not audio')).toMatchObject({
    refundReason: 'unreadable_audio',
  });
});

it('refunds an upload of noise, even if its fingerprint has a chance hit', async () => {
  const noise = createNoise(12);
  await indexAudio(STORED_SONG_ID, noise);
  const noisePath = writeAudioFile(path.join(directory, 'noise.wav'), noise);

  const check = await completeCheck(server, user, readFileSync(noisePath));

  expect(check).toMatchObject({ refundReason: 'no_music' });
});

describe('naming', () => {
  it('identifies a whole file', async () => {
    expect(
      await identifySamples(await readSamples(getSamplePath('bad-side.mp3'))),
    ).toMatchObject({
      title: 'Bad Side',
      artist: 'Rxbyn',
    });
  });

  it('identifies a noisy 10-second excerpt', async () => {
    const excerpt = await readSamples(getSamplePath('bad-side.mp3'), 13, 23);
    const noise = createNoise(10, 0.05);

    expect(
      await identifySamples(
        excerpt.map((sample, index) => sample + noise[index]),
      ),
    ).toMatchObject({ title: 'Bad Side' });
  });

  it('identifies a long song of which the catalogue holds an excerpt', async () => {
    const otherSamples = await readSamples(getSamplePath('feel-stripped.mp3'));
    const excerpt = await readSamples(getSamplePath('bad-side.mp3'));

    expect(
      await identifySamples(
        concatenateAudio(otherSamples, excerpt, otherSamples, otherSamples),
      ),
    ).toMatchObject({ title: 'Bad Side' });
  });

  it('identifies a song although a deleted song matches better', async () => {
    const excerpt = await readSamples(getSamplePath('vibe-ace.mp3'), 3, 15);
    await indexAudio(DELETED_SONG_ID, excerpt);

    expect(await identifySamples(excerpt)).toMatchObject({ title: 'Medley' });
  });

  it('does not identify another performance of a catalogue song', async () => {
    expect(await identifySamples(await readSamples(EXAMPLE_A_PATH))).toEqual({
      status: 'none',
    });
  });
});
