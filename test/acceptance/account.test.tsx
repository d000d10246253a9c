import { screen } from '@testing-library/react-native';

import {
  completeSignIn,
  createConnectedPhone,
  openAccount,
} from '../app/connectedPhone';
import { pressButton, renderApp } from '../app/renderApp';
import { storeComparison } from '../app/storedComparisons';
import { dumpDatabase } from '../server/dumpDatabase';
import { createUniqueEmail, setUpTestServer } from '../server/testServer';

const server = setUpTestServer();

async function signInOnNewInstall(email: string) {
  await openAccount(await createConnectedPhone(server));
  await pressButton('Sign in');
  await completeSignIn(server, email);
  await screen.findByRole('button', { name: 'Sign out' });
}

it('acceptance check 1: a fresh install shows the empty state and a balance of 0', async () => {
  await renderApp(await createConnectedPhone(server));

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('0 checks')).toBeOnTheScreen();
});

it('acceptance check 10: a 10 pack raises the balance from 0 to 10, also on a new install', async () => {
  const email = createUniqueEmail();
  await signInOnNewInstall(email);
  expect(screen.getByLabelText('0 catalogue checks')).toBeOnTheScreen();

  await pressButton('Buy 10 checks, £4.99');
  await screen.findByText('10 checks added');
  expect(screen.getByLabelText('10 catalogue checks')).toBeOnTheScreen();

  await screen.unmountAsync();
  await signInOnNewInstall(email);
  await pressButton('Restore purchases');
  await screen.findByText('Purchases restored');
  expect(screen.getByLabelText('10 catalogue checks')).toBeOnTheScreen();
});

it('acceptance check 11: Delete my data empties Home, signs out and deletes the account', async () => {
  const user = await server.signIn();
  await user.buyProduct('pack10');
  const phone = await createConnectedPhone(server, user);
  const { trackA } = await storeComparison(phone);
  await renderApp(phone);
  await screen.findByText('Paper Lanterns');

  await pressButton('Account, 10 checks');
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  await pressButton('Done');

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('0 checks')).toBeOnTheScreen();
  expect(await phone.tokenStore.getToken()).toBeNull();
  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
  expect(await phone.fileStore.hasFile(trackA.localUri)).toBe(false);
  expect(await dumpDatabase(server.database)).not.toContain(user.userId);
});
