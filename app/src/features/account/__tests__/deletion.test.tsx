import { screen, waitFor } from '@testing-library/react-native';

import {
  createConnectedPhone,
  openAccount,
  relaunchApp,
} from '../../../../../test/app/connectedPhone';
import { pressButton } from '../../../../../test/app/renderApp';
import { storeComparison } from '../../../../../test/app/storedComparisons';
import { dumpDatabase } from '../../../../../test/server/dumpDatabase';
import { setUpTestServer } from '../../../../../test/server/testServer';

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

it('warns about unused checks and continued billing', async () => {
  await openDeletionSheet();

  expect(
    await screen.findByText(/purchase history and 30 unused checks/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Your Creator plan keeps billing/)).toBeOnTheScreen();
});

it('deletes nothing on Keep my data', async () => {
  await openDeletionSheet();

  await pressButton('Keep my data');

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(screen.queryByText('Delete my data?')).toBeNull();
});

it('clears the phone when signed out and says that an account needs sign-in', async () => {
  const signedOutPhone = await createConnectedPhone(server);
  const { trackA } = await storeComparison(signedOutPhone);
  await openDeletionSheet(signedOutPhone);

  await pressButton('Clear this phone');

  expect(
    await screen.findByText(/^Deleting an account needs sign-in/),
  ).toBeOnTheScreen();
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

  it('deletes the account and the token at the next launch', async () => {
    phone.network.setOnline(true);

    await relaunchApp(phone);

    await waitFor(async () => {
      expect(await phone.tokenStore.getToken()).toBeNull();
      expect(await hasAccount()).toBe(false);
    });
  });
});
