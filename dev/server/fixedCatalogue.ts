import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Catalogue, CatalogueMatch } from '@akin/server';

const PREVIEW_PATH = path.join(__dirname, '../catalogue/harbour-air.mp3');

const SONGS = [
  ['Harbour Air', 'Akin', 78],
  ['Glass Harbour', 'Northline', 64],
  ['Amber Static', 'Field Radio', 57],
  ['Slow Orbit', 'Parallel Rooms', 49],
  ['Tin Roof', 'Late Arrivals', 44],
  ['Second Winter', 'Small Hours Club', 31],
  ['Open Water', 'Northline', 19],
] as const;

export const FIXED_MATCHES: readonly CatalogueMatch[] = SONGS.map(
  ([title, artist, similarity], index) => ({
    externalId: `fixed-${index}`,
    title,
    artist,
    similarity,
    previewStartMs: 0,
  }),
);

/** Returns the same invented songs for any audio. With `isFailing`, searching and naming fail. */
export function createFixedCatalogue({ isFailing = false } = {}): Catalogue {
  async function listMatches(): Promise<CatalogueMatch[]> {
    if (isFailing) {
      throw new Error('The fixed catalogue is set to fail');
    }
    return [...FIXED_MATCHES];
  }

  return {
    countSongs: async () => FIXED_MATCHES.length,
    identifySong: async () => (await listMatches())[0],
    searchSongs: listMatches,
    readPreview: () => readFile(PREVIEW_PATH),
    close: async () => {},
  };
}
