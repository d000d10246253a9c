import { DAY_MS } from '../../../../test/server/receipts';
import {
  createLineItem,
  setUpPlayStore,
} from '../../../../test/stores/playStoreServer';
import { refreshDuePurchases } from '../../purchases/reconciliation';

const { playStore, server } = setUpPlayStore();
let user;

beforeEach(async () => {
  user = await server.signIn();
});

/** Subscribes until `remainingMs` from now and spends 5 checks. */
async function startPlan(productId: string, remainingMs = 20 * DAY_MS) {
  const item = createLineItem(productId, {
    expiryTime: new Date(Date.now() + remainingMs).toISOString(),
  });
  const plan = playStore.addPlan(productId, { lineItems: [item] });
  await user.submitReceipt(plan.receipt);
  await server.reserveChecks(user.userId, 5);
  return { ...plan, item };
}

async function scheduleDowngrade() {
  const { item, receipt } = await startPlan('studio');
  return playStore.addPlan('creator', {
    linkedPurchaseToken: receipt.token,
    lineItems: [
      { productId: 'creator', autoRenewingPlan: { autoRenewEnabled: true } },
      createLineItem('studio', {
        expiryTime: item.expiryTime,
        autoRenewingPlan: {},
        deferredItemReplacement: { productId: 'creator' },
      }),
    ],
  });
}

it('acknowledges a granted plan', async () => {
  const { purchase } = await startPlan('creator');

  expect(purchase.acknowledgementState).toBe(
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

it('grants a pending plan only once it is paid', async () => {
  const { purchase, receipt } = playStore.addPlan('creator', {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItems: [{ productId: 'creator' }],
  });
  expect((await user.submitReceipt(receipt)).status).toBe('pending');

  Object.assign(purchase, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [createLineItem('creator')],
  });
  await refreshDuePurchases(server.dependencies);

  expect((await user.getAccount()).checkBalance).toBe(30);
});

it('resets the allowance when polling finds a renewal order', async () => {
  const { purchase, item } = await startPlan('creator', DAY_MS / 48);
  purchase.lineItems = [
    createLineItem('creator', {
      latestSuccessfulOrderId: `${item.latestSuccessfulOrderId}..0`,
    }),
  ];

  await refreshDuePurchases(server.dependencies);

  expect(await user.getAccount()).toMatchObject({
    checkBalance: 30,
    allowanceUsed: 0,
  });
});

it('extends a plan in its grace period without a new allowance', async () => {
  const { purchase, item } = await startPlan('creator', DAY_MS / 48);
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
  item.expiryTime = new Date(Date.now() + 7 * DAY_MS).toISOString();

  await refreshDuePurchases(server.dependencies);

  expect(await user.getAccount()).toMatchObject({
    checkBalance: 25,
    planRenewsAt: item.expiryTime,
  });
});

it('finds a cancellation in the daily refresh', async () => {
  const { purchase, item } = await startPlan('creator');
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
  await server.database
    .updateTable('purchases')
    .set({ verifiedAt: new Date(Date.now() - 2 * DAY_MS) })
    .execute();

  await refreshDuePurchases(server.dependencies);

  expect((await user.getAccount()).planEndsAt).toBe(item.expiryTime);
});

it('ends a plan that is on hold', async () => {
  const { purchase, item, receipt } = await startPlan('creator');
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
  item.expiryTime = new Date(Date.now() - DAY_MS).toISOString();

  expect(await user.submitReceipt(receipt)).toMatchObject({
    reason: 'expired',
    account: { plan: 'none' },
  });
});

it('replaces the linked plan on an upgrade', async () => {
  const { receipt } = await startPlan('creator');
  const upgrade = playStore.addPlan('studio', {
    linkedPurchaseToken: receipt.token,
  });

  const { account } = await user.submitReceipt(upgrade.receipt);

  expect(account).toMatchObject({ plan: 'studio', checkBalance: 150 });
});

it("grants an upgrade under a deleted account's id to the account that restored the plan", async () => {
  const externalAccountIdentifiers = {
    obfuscatedExternalAccountId: user.userId,
  };
  const { receipt } = playStore.addPlan('creator', {
    externalAccountIdentifiers,
  });
  await user.submitReceipt(receipt);
  await user.sendRequest('DELETE', '/account');
  const newUser = await server.signIn();
  await newUser.submitReceipt(receipt);
  const upgrade = playStore.addPlan('studio', {
    externalAccountIdentifiers,
    linkedPurchaseToken: receipt.token,
  });

  const { account } = await newUser.submitReceipt(upgrade.receipt);

  expect(account).toMatchObject({ plan: 'studio', checkBalance: 150 });
});

it('gives no second allowance for resubscribing within a period', async () => {
  const { receipt } = await startPlan('creator');
  const replacement = playStore.addPlan('creator', {
    linkedPurchaseToken: receipt.token,
  });

  expect(
    (await user.submitReceipt(replacement.receipt)).account.checkBalance,
  ).toBe(25);
});

it('keeps a continued period when its replaced token is verified again', async () => {
  const { item, receipt } = await startPlan('creator');
  await user.submitReceipt(
    playStore.addPlan('creator', { linkedPurchaseToken: receipt.token })
      .receipt,
  );
  item.expiryTime = new Date(Date.now() - 1000).toISOString();

  const { account } = await user.submitReceipt(receipt);

  expect(account).toMatchObject({ plan: 'creator', checkBalance: 25 });
});

it('keeps the current allowance while a downgrade is scheduled', async () => {
  const { receipt } = await scheduleDowngrade();

  const { account } = await user.submitReceipt(receipt);

  expect(account).toMatchObject({
    plan: 'studio',
    nextPlan: 'creator',
    checkBalance: 145,
  });
});

it('starts the lower plan when a scheduled downgrade is paid', async () => {
  const { purchase, receipt } = await scheduleDowngrade();
  await user.submitReceipt(receipt);
  purchase.lineItems[0] = createLineItem('creator');

  const { body } = await user.sendRequest('POST', '/purchases/restore');

  expect(body).toMatchObject({ plan: 'creator', checkBalance: 30 });
});
