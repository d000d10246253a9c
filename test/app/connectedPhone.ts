import { createServices } from '@akin/app/src/services/createServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { startNetworkProxy } from '../server/networkProxy';
import type { TestServer, TestUser } from '../server/testServer';
import {
  createTestCapabilities,
  pressButton,
  renderApp,
  type TestCapabilities,
} from './renderApp';

const networks: { close(): void }[] = [];

afterEach(() => networks.splice(0).forEach(network => network.close()));

/**
 * Creates a phone that reaches `server` until `network.setOnline(false)`.
 * With `user`, an earlier launch has signed in.
 */
export async function createConnectedPhone(
  server: TestServer,
  user?: TestUser,
  phone: TestCapabilities = createTestCapabilities(),
) {
  const network = await startNetworkProxy(server.url);
  networks.push(network);
  const capabilities = { ...phone, apiBaseUrl: network.url };
  if (user) {
    await createServices(capabilities).sessionService.setSession({
      status: 'signed_in',
      token: user.token,
      account: await user.getAccount(),
    });
  }
  return Object.assign(capabilities, { network });
}

export async function relaunchApp(phone: TestCapabilities) {
  await screen.unmountAsync();
  await renderApp(phone);
}

/** Launches the app and opens Account. */
export async function openAccount(phone: TestCapabilities) {
  await renderApp(phone);
  await pressButton(/^Account, /);
}

export async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

export async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  await pressButton('Sign in');
}

/** Completes the open Sign in screen. */
export async function completeSignIn(server: TestServer, email: string) {
  await submitEmail(email);
  await screen.findByText('Enter your code');
  await submitCode(server.mailSender.getLatestCode(email));
}
