import { createWrongCode } from '../../../../test/server/fakeMailSender';
import { setUpTestServer } from '../../../../test/server/testServer';

const server = setUpTestServer();

async function submitForm(fields: Record<string, string>) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function requestDeletionCode(email: string) {
  await submitForm({ email });
  return server.mailSender.getLatestCode(email);
}

it.each([
  ['/privacy', 'Nothing is uploaded'],
  ['/terms', 'not a finding of copyright infringement'],
  ['/delete-account', 'keeps billing until you cancel'],
])('serves %s without a session', async (path, expectedText) => {
  expect((await server.sendRequest('GET', path)).body).toContain(expectedText);
});

describe('deletion page', () => {
  it('deletes the account after its code is entered', async () => {
    const user = await server.signIn();
    const code = await requestDeletionCode(user.email);

    const html = await submitForm({ email: user.email, code });

    expect(html).toContain('Account deleted');
    expect((await user.sendRequest('GET', '/account')).status).toBe(401);
  });

  it('keeps the account after a wrong code', async () => {
    const user = await server.signIn();
    const code = await requestDeletionCode(user.email);

    const html = await submitForm({
      email: user.email,
      code: createWrongCode(code),
    });

    expect(html).toContain('That code is wrong or has expired.');
    expect((await user.sendRequest('GET', '/account')).status).toBe(200);
  });

  it('does not accept a sign-in code', async () => {
    const user = await server.signIn();
    await server.sendRequest('POST', '/auth/request', { email: user.email });

    await submitForm({
      email: user.email,
      code: server.mailSender.getLatestCode(user.email),
    });

    expect((await user.sendRequest('GET', '/account')).status).toBe(200);
  });

  it('shows an invalid address again as text', async () => {
    const html = await submitForm({ email: '"><b>ada' });

    expect(html).toContain('value="&quot;&gt;&lt;b&gt;ada"');
  });
});
