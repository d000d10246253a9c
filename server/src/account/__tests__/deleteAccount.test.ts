import { dumpDatabase } from '../../../../test/server/dumpDatabase';
import { setUpTestServer } from '../../../../test/server/testServer';

const server = setUpTestServer();

it("leaves the user's address and id in no table", async () => {
  const user = await server.signIn();
  await user.buyProduct('pack10');
  await user.buyProduct('studio');
  await server.reserveChecks(user.userId, 2);
  await server.sendRequest('POST', '/auth/request', { email: user.email });
  expect(await dumpDatabase(server.database)).toContain(user.email);

  await user.sendRequest('DELETE', '/account');

  const contents = await dumpDatabase(server.database);
  expect(contents).not.toContain(user.email);
  expect(contents).not.toContain(user.userId);
});

it('ends the sessions on other devices', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.sendRequest('DELETE', '/account');

  expect((await tablet.sendRequest('GET', '/account')).status).toBe(401);
});

it('leaves other accounts unchanged', async () => {
  const otherUser = await server.signIn();
  await otherUser.buyProduct('pack10');
  const user = await server.signIn();

  await user.sendRequest('DELETE', `/account?userId=${otherUser.userId}`, {
    userId: otherUser.userId,
  });

  expect(await otherUser.getAccount()).toMatchObject({
    email: otherUser.email,
    checkBalance: 10,
  });
});
