import { createReceipt, updateReceipt } from '../../../../test/server/receipts';
import { setUpTestServer } from '../../../../test/server/testServer';

const server = setUpTestServer();

it.each([
  ['pack10', 10],
  ['pack50', 50],
] as const)('grants %s as %i checks', async (productId, expectedBalance) => {
  const user = await server.signIn();

  const result = await user.submitReceipt(createReceipt(productId));

  expect(result).toMatchObject({
    status: 'granted',
    account: { checkBalance: expectedBalance },
  });
});

it('grants once for 50 concurrent submissions of one receipt', async () => {
  const user = await server.signIn();
  const receipt = createReceipt('pack10', { userId: user.userId });

  const results = await Promise.all(
    Array.from({ length: 50 }, () => user.submitReceipt(receipt)),
  );

  expect(results.map(({ status }) => status)).toEqual(
    Array(50).fill('granted'),
  );
  expect((await user.getAccount()).checkBalance).toBe(10);
});

it('grants an unbound receipt to one of several competing accounts', async () => {
  const users = await Promise.all(
    Array.from({ length: 5 }, () => server.signIn()),
  );
  const receipt = createReceipt('pack10');

  const results = await Promise.all(
    users.map(user => user.submitReceipt(receipt)),
  );

  expect(results.map(({ account }) => account.checkBalance).sort()).toEqual([
    0, 0, 0, 0, 10,
  ]);
});

it('keeps a receipt for its buyer when another account submits it first', async () => {
  const buyer = await server.signIn();
  const otherUser = await server.signIn();
  const receipt = createReceipt('pack10', { userId: buyer.userId });

  expect(await otherUser.submitReceipt(receipt)).toMatchObject({
    status: 'failed',
    reason: 'other_account',
    account: { userId: otherUser.userId, checkBalance: 0 },
  });
  expect((await buyer.submitReceipt(receipt)).account.checkBalance).toBe(10);
});

it("does not let one account change another's purchase", async () => {
  const buyer = await server.signIn();
  const receipt = await buyer.buyProduct('pack10');
  const otherUser = await server.signIn();

  await otherUser.submitReceipt(updateReceipt(receipt, { state: 'refunded' }));

  expect((await buyer.getAccount()).checkBalance).toBe(10);
});

it('fails a token that the store does not know', async () => {
  const user = await server.signIn();

  const result = await user.submitReceipt({
    productId: 'pack10',
    token: 'unknown',
  });

  expect(result).toMatchObject({
    status: 'failed',
    reason: 'invalid',
    account: { checkBalance: 0 },
  });
});

it('grants nothing while a payment is pending', async () => {
  const user = await server.signIn();

  const result = await user.submitReceipt(
    createReceipt('pack10', { state: 'pending' }),
  );

  expect(result).toMatchObject({
    status: 'pending',
    account: { checkBalance: 0 },
  });
});

it('grants a pending purchase once it is paid', async () => {
  const user = await server.signIn();
  const receipt = createReceipt('pack10', { state: 'pending' });
  await user.submitReceipt(receipt);

  const result = await user.submitReceipt(
    updateReceipt(receipt, { state: 'paid' }),
  );

  expect(result).toMatchObject({
    status: 'granted',
    account: { checkBalance: 10 },
  });
});

it('removes only the unspent checks of a refunded pack', async () => {
  const user = await server.signIn();
  const receipt = await user.buyProduct('pack10');
  await user.buyProduct('pack50');
  await server.reserveChecks(user.userId, 4);

  const result = await user.submitReceipt(
    updateReceipt(receipt, { state: 'refunded' }),
  );

  expect(result.account.checkBalance).toBe(50);
});

it('does not grant a refunded receipt again', async () => {
  const user = await server.signIn();
  const receipt = await user.buyProduct('pack10');
  await user.submitReceipt(updateReceipt(receipt, { state: 'refunded' }));

  const result = await user.submitReceipt(receipt);

  expect(result).toMatchObject({
    status: 'failed',
    reason: 'refunded',
    account: { checkBalance: 0 },
  });
});

it('does not grant the receipt of a deleted account again', async () => {
  const deletedUser = await server.signIn();
  const receipt = await deletedUser.buyProduct('pack10');
  await deletedUser.sendRequest('DELETE', '/account');
  const newUser = await server.signIn(deletedUser.email);

  const result = await newUser.submitReceipt(receipt);

  expect(result).toMatchObject({
    status: 'failed',
    reason: 'already_redeemed',
    account: { checkBalance: 0 },
  });
});

it('restores the balance in another session', async () => {
  const user = await server.signIn();
  await user.buyProduct('pack10');
  const secondSession = await server.signIn(user.email);

  const { body } = await secondSession.sendRequest(
    'POST',
    '/purchases/restore',
  );

  expect(body.checkBalance).toBe(10);
});
