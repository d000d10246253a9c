import {
  completeSignIn,
  createConnectedPhone,
  openAccount,
} from '@akin/test/app/connectedPhone';
import { pressButton, renderApp } from '@akin/test/app/renderApp';
import { createReceipt } from '@akin/test/server/receipts';
import { setUpTestServer } from '@akin/test/server/testServer';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

const server = setUpTestServer();
let user;
let phone;

beforeEach(async () => {
  user = await server.signIn();
  await user.buyProduct('pack10');
  phone = await createConnectedPhone(server, user);
});

describe('balance', () => {
  it('separates the allowance from pack checks', async () => {
    await user.buyProduct('creator');
    await server.reserveChecks(user.userId, 28);

    await openAccount(phone);

    expect(
      await screen.findByLabelText('12 catalogue checks'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Creator · 2 of 30 left')).toBeOnTheScreen();
    expect(screen.getByText('10 · never expire')).toBeOnTheScreen();
  });

  it.each([
    ['Renews 2 February', 'studio'],
    ['Changes to Creator on 2 February', 'creator'],
    ['Ends 2 February', null],
  ] as const)(
    'shows "%s" for a next plan of %s',
    async (expectedText, renewalProductId) => {
      const expiresAtMs = new Date(2100, 1, 2, 12).getTime();
      await user.submitReceipt(
        createReceipt('studio', { period: { expiresAtMs, renewalProductId } }),
      );

      await openAccount(phone);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the last known figure on Home when offline', async () => {
    phone.network.setOnline(false);

    await renderApp(phone);

    expect(await screen.findByText('10 checks')).toBeOnTheScreen();
  });

  it('refreshes on Retry once the connection is back', async () => {
    await server.reserveChecks(user.userId, 1);
    phone.network.setOnline(false);
    await openAccount(phone);
    await screen.findByText('This is your last known balance.');

    phone.network.setOnline(true);
    await fireEventAsync.press(screen.getByLabelText('Retry'));

    expect(
      await screen.findByLabelText('9 catalogue checks'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Needs a connection')).toBeNull();
  });
});

describe('session', () => {
  it('deletes the stored token on Sign out', async () => {
    await openAccount(phone);

    await pressButton('Sign out');

    await screen.findByLabelText('0 catalogue checks');
    expect(await phone.tokenStore.getToken()).toBeNull();
  });

  it('revokes the token on Sign out', async () => {
    await openAccount(phone);

    await pressButton('Sign out');

    await waitFor(async () =>
      expect((await user.sendRequest('GET', '/account')).status).toBe(401),
    );
  });

  it('leads from an expired session to Sign in and back', async () => {
    await server.expireSessions(user.userId);
    await openAccount(phone);
    await screen.findByText('Sign in again');

    await completeSignIn(server, user.email);

    expect(
      await screen.findByLabelText('10 catalogue checks'),
    ).toBeOnTheScreen();
  });

  it('ignores a keychain token left by an uninstalled copy', async () => {
    const newInstall = await createConnectedPhone(server);

    await renderApp({ ...newInstall, tokenStore: phone.tokenStore });

    expect(await screen.findByText('0 checks')).toBeOnTheScreen();
    expect(await phone.tokenStore.getToken()).toBeNull();
  });
});

describe('legal note', () => {
  beforeEach(async () => {
    await openAccount(phone);
    await pressButton('Legal note');
  });

  it('shows the disclaimer, every section and the app version', async () => {
    for (const expectedText of [
      /not a finding of copyright infringement/,
      'What leaves the phone',
      'Purchase and subscription terms',
      'Credits',
      'Version 1.2.3 (45)',
    ]) {
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  });

  it("opens the server's privacy policy", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);

    await pressButton('Privacy policy');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith(
        `${phone.apiBaseUrl}/privacy`,
      ),
    );
  });
});
