import {
  createConnectedPhone,
  openAccount,
  relaunchApp,
} from '@akin/test/app/connectedPhone';
import { pressButton } from '@akin/test/app/renderApp';
import { storeComparison } from '@akin/test/app/storedComparisons';
import { dumpDatabase } from '@akin/test/server/dumpDatabase';
import { setUpTestServer } from '@akin/test/server/testServer';
import { screen, waitFor } from '@testing-library/react-native';

import { createServices } from '../../../services/createServices';

const server = setUpTestServer();
let user;
let phone;

beforeEach(async () => {
  user = await server.signIn();
  await user.buyProduct('creator');
  phone = await createConnectedPhone(server, user);
});

async function openDeletionSheet(capabilities = phone) {
  await openAccount(capabilities);
  await pressButton('Delete my data');
}

async function hasAccount() {
  return (await dumpDatabase(server.database, 'accounts')).includes(user.email);
}

it.each([
  ['unused checks', /purchase history and 30 unused checks/],
  ['continued billing', /Your Creator plan keeps billing/],
])('warns about %s', async (_description, expectedText) => {
  await openDeletionSheet();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('deletes nothing on Keep my data', async () => {
  await openDeletionSheet();

  await pressButton('Keep my data');

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(screen.queryByText('Delete my data?')).toBeNull();
});

it('says that deleting an account needs sign-in when signed out', async () => {
  await openDeletionSheet(await createConnectedPhone(server));

  await pressButton('Clear this phone');

  expect(
    await screen.findByText(/^Deleting an account needs sign-in/),
  ).toBeOnTheScreen();
});

it('clears the phone when signed out', async () => {
  const signedOutPhone = await createConnectedPhone(server);
  const { trackA } = await storeComparison(signedOutPhone);
  await openDeletionSheet(signedOutPhone);

  await pressButton('Clear this phone');

  await screen.findByText('This phone is cleared');
  expect(await signedOutPhone.keyValueStore.getAllKeys()).toEqual([]);
  expect(await signedOutPhone.fileStore.hasFile(trackA.localUri)).toBe(false);
});

it('does not claim to have deleted the account of an expired session', async () => {
  await openAccount(phone);
  await pressButton('Restore purchases');
  await screen.findByText('Purchases restored');
  await server.expireSessions(user.userId);

  await pressButton('Delete my data');
  await pressButton('Delete everything');

  expect(
    await screen.findByText(/^Deleting an account needs sign-in/),
  ).toBeOnTheScreen();
});

it('clears the phone at the next launch after an interrupted deletion', async () => {
  const { trackA } = await storeComparison(phone);
  jest
    .spyOn(phone.keyValueStore, 'removeMany')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(
    createServices(phone).deletionService.deleteAllData(),
  ).rejects.toThrow('Interrupted');

  await createServices(phone).synchroniseAccount();

  expect(await phone.fileStore.hasFile(trackA.localUri)).toBe(false);
});

describe('offline', () => {
  beforeEach(async () => {
    phone.network.setOnline(false);
    await openDeletionSheet();
    await pressButton('Delete everything');
    await screen.findByText(/This phone is cleared, but your account remains/);
  });

  it('clears the phone and keeps only the token', async () => {
    expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
    expect(await phone.tokenStore.getToken()).toContain(user.token);
  });

  it('deletes the account on Retry', async () => {
    phone.network.setOnline(true);

    await pressButton('Retry');

    await screen.findByText('Your data is deleted');
    expect(await hasAccount()).toBe(false);
  });

  it('keeps a comparison that was made while the deletion was pending', async () => {
    await screen.unmountAsync();
    const { trackA } = await storeComparison(phone);
    phone.network.setOnline(true);

    await createServices(phone).synchroniseAccount();

    expect(await phone.fileStore.hasFile(trackA.localUri)).toBe(true);
  });

  it('deletes the account and the token at the next launch', async () => {
    phone.network.setOnline(true);

    await relaunchApp(phone);

    await waitFor(async () => {
      expect(await phone.tokenStore.getToken()).toBeNull();
      expect(await hasAccount()).toBe(false);
    });
  });
});
