import {
  createReceipt,
  renewReceipt,
  updateReceipt,
} from '../../../../test/server/receipts';
import { setUpTestServer } from '../../../../test/server/testServer';

const PERIOD_END = '2100-02-02T10:00:00.000Z';

const server = setUpTestServer();

it.each([
  ['creator', 30],
  ['studio', 150],
] as const)('gives %s an allowance of %i', async (plan, allowance) => {
  const user = await server.signIn();
  const receipt = createReceipt(plan, {
    period: { expiresAtMs: Date.parse(PERIOD_END) },
  });

  const { account } = await user.submitReceipt(receipt);

  expect(account).toMatchObject({
    plan,
    planRenewsAt: PERIOD_END,
    planEndsAt: null,
    checkBalance: allowance,
    monthlyAllowance: allowance,
    allowanceUsed: 0,
  });
});

describe('with 5 Creator checks spent', () => {
  let user;
  let receipt;

  beforeEach(async () => {
    user = await server.signIn();
    receipt = await user.buyProduct('creator');
    await server.reserveChecks(user.userId, 5);
  });

  it('does not reset the allowance for the same period', async () => {
    const { account } = await user.submitReceipt(receipt);

    expect(account).toMatchObject({ checkBalance: 25, allowanceUsed: 5 });
  });

  it('resets the allowance on renewal, with no carry-over', async () => {
    const { account } = await user.submitReceipt(renewReceipt(receipt));

    expect(account).toMatchObject({ checkBalance: 30, allowanceUsed: 0 });
  });

  it('ignores the previous period after a renewal', async () => {
    await user.submitReceipt(renewReceipt(receipt));

    expect(await user.submitReceipt(receipt)).toMatchObject({
      reason: 'expired',
      account: { checkBalance: 30 },
    });
  });

  it('replaces the allowance on an upgrade', async () => {
    const { account } = await user.submitReceipt(
      renewReceipt(receipt, { productId: 'studio' }),
    );

    expect(account).toMatchObject({
      plan: 'studio',
      checkBalance: 150,
      monthlyAllowance: 150,
    });
  });

  it('keeps an upgrade when the renewal before it is recorded late', async () => {
    const renewal = renewReceipt(receipt);
    await user.submitReceipt(renewReceipt(renewal, { productId: 'studio' }));

    const { account } = await user.submitReceipt(renewal);

    expect(account).toMatchObject({ plan: 'studio', checkBalance: 150 });
  });

  it('keeps a cancelled plan until its period ends', async () => {
    const period = {
      renewalProductId: null,
      expiresAtMs: Date.parse(PERIOD_END),
    };

    const { account } = await user.submitReceipt(
      updateReceipt(receipt, { period }),
    );

    expect(account).toMatchObject({
      checkBalance: 25,
      planRenewsAt: null,
      planEndsAt: PERIOD_END,
    });
  });

  it('leaves only pack checks when the period ends without a verified renewal', async () => {
    await user.buyProduct('pack10');

    await server.database
      .updateTable('purchases')
      .set({ expiresAt: new Date(0) })
      .where('accountId', '=', user.userId)
      .where('productId', '=', 'creator')
      .execute();

    expect(await user.getAccount()).toMatchObject({
      plan: 'none',
      checkBalance: 10,
      monthlyAllowance: 0,
    });
  });

  it('ends a refunded plan', async () => {
    const { account } = await user.submitReceipt(
      updateReceipt(receipt, { state: 'refunded' }),
    );

    expect(account).toMatchObject({ plan: 'none', checkBalance: 0 });
  });
});

describe('after the subscriber has deleted their account', () => {
  let newUser;
  let receipt;

  beforeEach(async () => {
    const deletedUser = await server.signIn();
    receipt = await deletedUser.buyProduct('creator');
    await deletedUser.sendRequest('DELETE', '/account');
    newUser = await server.signIn();
  });

  it('restores the plan without a second allowance for the period', async () => {
    expect(await newUser.submitReceipt(receipt)).toMatchObject({
      status: 'granted',
      account: { plan: 'creator', checkBalance: 0, allowanceUsed: 30 },
    });
  });

  it('gives the next allowance to the new account', async () => {
    await newUser.submitReceipt(receipt);

    const { account } = await newUser.submitReceipt(renewReceipt(receipt));

    expect(account.checkBalance).toBe(30);
  });

  it('refuses the next period to a third account', async () => {
    await newUser.submitReceipt(receipt);
    const thirdUser = await server.signIn();

    const result = await thirdUser.submitReceipt(renewReceipt(receipt));

    expect(result).toMatchObject({
      reason: 'other_account',
      account: { plan: 'none' },
    });
  });
});
