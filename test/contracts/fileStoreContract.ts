import type { FileStore } from '@akin/app/src/services/capabilities/fileStore';

const ABC_BYTES = [97, 98, 99];
const ABC_SHA256 =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** `createTemporaryFile` returns the URI of a file outside the store, as the picker does. */
export function describeFileStoreContract(
  name: string,
  createEmptyStore: () => FileStore | Promise<FileStore>,
  createTemporaryFile: (bytes: Uint8Array) => string | Promise<string>,
) {
  describe(`FileStore contract: ${name}`, () => {
    let store: FileStore;
    const readBytes = async (path: string, maxByteCount?: number) => [
      ...(await store.readFile(path, maxByteCount)),
    ];

    beforeEach(async () => {
      store = await createEmptyStore();
      await store.writeFile('audio/one.bin', Uint8Array.from(ABC_BYTES));
    });

    it('reads the bytes that were written', async () => {
      expect(await readBytes('audio/one.bin')).toEqual(ABC_BYTES);
    });

    it.each([
      [2, [97, 98]],
      [64, ABC_BYTES],
    ])(
      'reads at most the first %i bytes',
      async (maxByteCount, expectedBytes) => {
        expect(await readBytes('audio/one.bin', maxByteCount)).toEqual(
          expectedBytes,
        );
      },
    );

    it('rejects reading a missing file', async () => {
      await expect(store.readFile('audio/missing.bin')).rejects.toBeDefined();
    });

    it('replaces a file with exactly the bytes of a view', async () => {
      await store.writeFile(
        'audio/one.bin',
        Uint8Array.of(1, 255, 3).subarray(1, 2),
      );

      expect(await readBytes('audio/one.bin')).toEqual([255]);
    });

    it('imports a temporary file', async () => {
      await store.importFile(
        await createTemporaryFile(Uint8Array.of(7)),
        'imports/two.bin',
      );

      expect(await readBytes('imports/two.bin')).toEqual([7]);
    });

    it('moves a file', async () => {
      await store.moveFile('audio/one.bin', 'audio/two.bin');

      expect(await store.listFiles('audio')).toEqual(['two.bin']);
    });

    it('lists no files in a missing directory', async () => {
      expect(await store.listFiles('features')).toEqual([]);
    });

    it('computes the SHA-256 digest', async () => {
      expect(await store.computeSha256('audio/one.bin')).toBe(ABC_SHA256);
    });

    it('deletes a file idempotently', async () => {
      await store.deleteFile('audio/one.bin');
      await store.deleteFile('audio/one.bin');

      expect(await store.hasFile('audio/one.bin')).toBe(false);
    });

    it('holds only later files after deleteAllFiles', async () => {
      await store.deleteAllFiles();
      await store.writeFile('audio/two.bin', Uint8Array.of(1));

      expect(await store.listFiles('audio')).toEqual(['two.bin']);
    });
  });
}
