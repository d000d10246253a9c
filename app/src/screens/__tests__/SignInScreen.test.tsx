import {
  completeSignIn,
  createConnectedPhone,
  openAccount,
  relaunchApp,
  submitCode,
  submitEmail,
} from '@akin/test/app/connectedPhone';
import { pressButton } from '@akin/test/app/renderApp';
import { createWrongCode } from '@akin/test/server/fakeMailSender';
import {
  createUniqueEmail,
  setUpTestServer,
} from '@akin/test/server/testServer';
import { fireEvent, screen } from '@testing-library/react-native';

const server = setUpTestServer();
let phone;
let email;

beforeEach(async () => {
  email = createUniqueEmail();
  phone = await createConnectedPhone(server);
  await openAccount(phone);
  await pressButton('Sign in');
});
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function requestCode(typedEmail = email) {
  await submitEmail(typedEmail);
  await screen.findByText('Enter your code');
  return server.mailSender.getLatestCode(email);
}

async function lockCode(code: string) {
  for (let index = 0; index < 4; index++) {
    await server.sendRequest('POST', '/auth/verify', {
      email,
      code: createWrongCode(code),
    });
  }
  await submitCode(createWrongCode(code));
  await screen.findByText('Too many attempts. Send a new code.');
}

it('signs in with a capitalised address and a code pasted with spaces', async () => {
  const code = await requestCode(` ${email.toUpperCase()} `);

  await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

it('stays signed in after a relaunch', async () => {
  await completeSignIn(server, email);
  await screen.findByText('Sign out');

  await relaunchApp(phone);
  await pressButton('Account, 0 checks');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

it('replaces typed digits with a pasted code', async () => {
  await requestCode();
  const input = screen.getByLabelText('Six-digit code');

  fireEvent.changeText(input, '40');
  fireEvent.changeText(input, '40123456');

  expect(input).toHaveDisplayValue('123456');
});

it('explains an invalid address', async () => {
  await submitEmail('ada@example');

  expect(await screen.findByText(/Enter a full address/)).toBeOnTheScreen();
});

it('says that a code is wrong', async () => {
  await submitCode(createWrongCode(await requestCode()));

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('disables Sign in after too many attempts', async () => {
  await lockCode(await requestCode());

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('accepts a new code after too many attempts', async () => {
  await lockCode(await requestCode());
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + 30_000);

  await pressButton('Send a new code');
  await screen.findByText(/Send again in/);
  await submitCode(server.mailSender.getLatestCode(email));

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

it('says how long to wait after too many codes', async () => {
  for (let index = 0; index < 5; index++) {
    await server.sendRequest('POST', '/auth/request', { email });
  }

  await submitEmail(email);

  expect(await screen.findByText(/Try again in 1\d minutes/)).toBeOnTheScreen();
});

it('keeps the address after Change email', async () => {
  await requestCode();

  await pressButton('Change email');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});

describe('offline', () => {
  it('sends the code on Retry', async () => {
    phone.network.setOnline(false);
    await submitEmail(email);
    await screen.findByText('Needs a connection');

    phone.network.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });

  it('verifies the typed code on Retry', async () => {
    const code = await requestCode();
    phone.network.setOnline(false);
    await submitCode(code);
    await screen.findByText('Needs a connection');

    phone.network.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  });

  it('returns to the typed address on Back', async () => {
    phone.network.setOnline(false);
    await submitEmail(email);
    await screen.findByText('Needs a connection');

    await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  });
});
