import type { KeyValueStore } from '@akin/app/src/services/capabilities/keyValueStore';

export function describeKeyValueStoreContract(
  name: string,
  createEmptyStore: () => KeyValueStore | Promise<KeyValueStore>,
) {
  describe(`KeyValueStore contract: ${name}`, () => {
    let store: KeyValueStore;

    beforeEach(async () => {
      store = await createEmptyStore();
      await store.setItem('track/1', 'Café 🎸');
      await store.setItem('track/2', 'Two');
    });

    it('maps stored keys to their values and other keys to null', async () => {
      expect(await store.getMany(['track/1', 'track/3'])).toEqual({
        'track/1': 'Café 🎸',
        'track/3': null,
      });
    });

    it('replaces a value', async () => {
      await store.setItem('track/1', 'One');

      expect(await store.getMany(['track/1'])).toEqual({ 'track/1': 'One' });
    });

    it('removes only the given keys', async () => {
      await store.removeMany(['track/1', 'track/3']);

      expect(await store.getAllKeys()).toEqual(['track/2']);
    });
  });
}
