import { DAY_MS } from '../../../../test/server/receipts';
import { setUpTestServer } from '../../../../test/server/testServer';
import { createAppleSigner } from '../../../../test/stores/appleSigner';
import { startAppStoreServer } from '../../../../test/stores/appStoreServer';

let appStore;
let user;

beforeAll(async () => {
  appStore = await startAppStoreServer();
});
const server = setUpTestServer(() => ({
  overrides: { storeGateway: appStore.createGateway() },
}));
beforeEach(async () => {
  user = await server.signIn();
});
afterAll(() => appStore.close());

async function sendNotification(
  notificationType: string,
  transaction?: object,
) {
  const body = await appStore.createNotification(notificationType, transaction);
  return server.sendRequest('POST', '/notifications/apple', body);
}

describe('packs', () => {
  it('grants a pack that the App Store confirms', async () => {
    const { receipt } = await appStore.addTransaction('pack10', {
      appAccountToken: user.userId,
    });

    expect(await user.submitReceipt(receipt)).toMatchObject({
      status: 'granted',
      account: { checkBalance: 10 },
    });
  });

  it('grants once for two signatures of one transaction', async () => {
    const { transaction, receipt } = await appStore.addTransaction('pack10');
    await user.submitReceipt(receipt);

    const token = await appStore.signPayload(transaction);

    expect(
      (await user.submitReceipt({ ...receipt, token })).account.checkBalance,
    ).toBe(10);
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'pack10' }],
    ['the sandbox', { environment: 'Sandbox' }],
  ])('fails a receipt from %s', async (_description, fields) => {
    const { receipt } = await appStore.addTransaction('pack50', fields);

    expect(await user.submitReceipt(receipt)).toMatchObject({
      status: 'failed',
      reason: 'invalid',
    });
  });

  it('asks the sandbox API when test purchases are accepted', async () => {
    const gateway = appStore.createGateway({ ACCEPT_TEST_PURCHASES: 'true' });
    const { receipt } = await appStore.addTransaction('pack10', {
      environment: 'Sandbox',
    });

    expect(await gateway.fetchTransaction(receipt)).toMatchObject({
      state: 'paid',
    });
  });

  it("fails a receipt with another account's appAccountToken", async () => {
    const buyer = await server.signIn();
    const { receipt } = await appStore.addTransaction('pack10', {
      appAccountToken: buyer.userId.toUpperCase(),
    });

    expect((await user.submitReceipt(receipt)).reason).toBe('other_account');
  });

  it('fails a receipt that was signed before its refund', async () => {
    const { transaction, receipt } = await appStore.addTransaction('pack10');
    transaction.revocationDate = Date.now();

    expect(await user.submitReceipt(receipt)).toMatchObject({
      reason: 'refunded',
      account: { checkBalance: 0 },
    });
  });

  it('returns status 503 while the API does not know a signed transaction', async () => {
    const { transaction } = await appStore.addTransaction('pack10');
    const token = await appStore.signPayload({
      ...transaction,
      transactionId: '1',
    });

    const response = await user.sendRequest('POST', '/purchases', {
      productId: 'pack10',
      token,
    });

    expect(response.status).toBe(503);
  });
});

describe('notifications', () => {
  it('grants a pack on ONE_TIME_CHARGE without the app', async () => {
    const { transaction } = await appStore.addTransaction('pack50', {
      appAccountToken: user.userId,
    });

    await sendNotification('ONE_TIME_CHARGE', transaction);

    expect((await user.getAccount()).checkBalance).toBe(50);
  });

  it('accepts a notification without a transaction', async () => {
    expect((await sendNotification('TEST')).status).toBe(200);
  });

  it('returns status 400 for a notification that Apple did not sign', async () => {
    const foreignSigner = await createAppleSigner();
    const signedPayload = await foreignSigner.signPayload({
      notificationType: 'REFUND',
    });

    expect(
      (
        await server.sendRequest('POST', '/notifications/apple', {
          signedPayload,
        })
      ).status,
    ).toBe(400);
  });
});

describe('after REFUND of a partly spent pack', () => {
  let transaction;

  beforeEach(async () => {
    const purchase = await appStore.addTransaction('pack10');
    await user.submitReceipt(purchase.receipt);
    await server.reserveChecks(user.userId, 3);
    transaction = Object.assign(purchase.transaction, {
      revocationDate: Date.now(),
    });
    await sendNotification('REFUND', transaction);
  });

  it('has removed the unspent checks', async () => {
    expect((await user.getAccount()).checkBalance).toBe(0);
  });

  it('returns the unspent checks on REFUND_REVERSED', async () => {
    delete transaction.revocationDate;

    await sendNotification('REFUND_REVERSED', transaction);

    expect((await user.getAccount()).checkBalance).toBe(7);
  });

  it('ignores a REFUND_REVERSED that the API contradicts', async () => {
    await sendNotification('REFUND_REVERSED', {
      ...transaction,
      revocationDate: undefined,
    });

    expect((await user.getAccount()).checkBalance).toBe(0);
  });
});

describe('with 5 Creator checks spent', () => {
  let transaction;

  beforeEach(async () => {
    const purchase = await appStore.addTransaction('creator');
    transaction = purchase.transaction;
    await user.submitReceipt(purchase.receipt);
    await server.reserveChecks(user.userId, 5);
  });

  it.each([
    ['DID_RENEW', 'creator', 30],
    ['DID_CHANGE_RENEWAL_PREF', 'studio', 150],
  ])(
    'starts a new period on %s to %s',
    async (notificationType, plan, checkBalance) => {
      const { originalTransactionId } = transaction;
      const renewal = await appStore.addTransaction(plan, {
        originalTransactionId,
      });

      await sendNotification(notificationType, renewal.transaction);

      expect(await user.getAccount()).toMatchObject({
        plan,
        checkBalance,
        allowanceUsed: 0,
      });
    },
  );

  it('finds a renewal on restore when its notification was lost', async () => {
    const { originalTransactionId } = transaction;
    await appStore.addTransaction('creator', { originalTransactionId });

    const { body } = await user.sendRequest('POST', '/purchases/restore');

    expect(body.checkBalance).toBe(30);
  });

  it('reports the end date on DID_CHANGE_RENEWAL_STATUS', async () => {
    appStore.setRenewalInfo(transaction, { autoRenewStatus: 0 });

    await sendNotification('DID_CHANGE_RENEWAL_STATUS', transaction);

    expect((await user.getAccount()).planEndsAt).toBe(
      new Date(transaction.expiresDate).toISOString(),
    );
  });

  it('keeps the remaining allowance during a billing grace period', async () => {
    transaction.expiresDate = Date.now() - DAY_MS;
    appStore.setRenewalInfo(transaction, {
      gracePeriodExpiresDate: Date.now() + DAY_MS,
    });

    await sendNotification('DID_FAIL_TO_RENEW', transaction);

    expect(await user.getAccount()).toMatchObject({
      plan: 'creator',
      checkBalance: 25,
    });
  });

  it.each([
    ['EXPIRED', 'expiresDate'],
    ['REVOKE', 'revocationDate'],
  ])('ends the plan on %s', async (notificationType, dateField) => {
    transaction[dateField] = Date.now() - DAY_MS;

    await sendNotification(notificationType, transaction);

    expect(await user.getAccount()).toMatchObject({
      plan: 'none',
      checkBalance: 0,
    });
  });
});
