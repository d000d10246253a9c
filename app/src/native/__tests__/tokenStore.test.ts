import { tokenStore } from '../tokenStore';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
  setGenericPassword: async (username, password, options) =>
    mockItems.set(options.service, { username, password, ...options }),
}));

beforeEach(() => mockItems.clear());

it('returns the stored token', async () => {
  await tokenStore.setToken('token');

  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null after the token is deleted', async () => {
  await tokenStore.setToken('token');

  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('binds the token to this device', async () => {
  await tokenStore.setToken('token');

  const [item] = mockItems.values();
  expect(item.accessible).toMatch(/ThisDeviceOnly$/);
});
