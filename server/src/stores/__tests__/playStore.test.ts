import { setUpPlayStore } from '../../../../test/stores/playStoreServer';
import {
  applyStoreRefunds,
  refreshDuePurchases,
} from '../../purchases/reconciliation';

const { playStore, server } = setUpPlayStore();
let user;

beforeEach(async () => {
  Object.assign(playStore.state, { failingMethods: [], voidedPurchases: [] });
  user = await server.signIn();
});

describe('packs', () => {
  it('grants a paid pack', async () => {
    const { receipt } = playStore.addPack('pack10', {
      obfuscatedExternalAccountId: user.userId,
    });

    expect((await user.submitReceipt(receipt)).account.checkBalance).toBe(10);
  });

  it('consumes a granted pack', async () => {
    const { purchase, receipt } = playStore.addPack('pack10');

    await user.submitReceipt(receipt);

    expect(purchase.consumptionState).toBe(1);
  });

  it.each([
    ['a quantity of 2', { quantity: 2 }, { account: { checkBalance: 100 } }],
    ['a pending payment', { purchaseState: 2 }, { status: 'pending' }],
    ['a cancelled payment', { purchaseState: 1 }, { reason: 'cancelled' }],
    ['another product', { productId: 'pack10' }, { reason: 'invalid' }],
    ['a licence tester', { purchaseType: 0 }, { reason: 'invalid' }],
  ])(
    'reports the result for %s',
    async (_description, fields, expectedResult) => {
      const { receipt } = playStore.addPack('pack50', fields);

      expect(await user.submitReceipt(receipt)).toMatchObject(expectedResult);
    },
  );

  it.each(['?', '#', '/.'])(
    'treats a token with "%s" appended as unknown',
    async suffix => {
      const { receipt } = playStore.addPack('pack10');

      const result = await user.submitReceipt({
        ...receipt,
        token: receipt.token + suffix,
      });

      expect(result.reason).toBe('invalid');
    },
  );

  it("does not consume another account's pack", async () => {
    const buyer = await server.signIn();
    const { purchase, receipt } = playStore.addPack('pack10', {
      obfuscatedExternalAccountId: buyer.userId,
    });

    await user.submitReceipt(receipt);

    expect(purchase.consumptionState).toBe(0);
  });

  it('returns status 503 while Google Play is failing', async () => {
    playStore.state.failingMethods = ['GET'];

    const response = await user.sendRequest(
      'POST',
      '/purchases',
      playStore.addPack('pack10').receipt,
    );

    expect(response.status).toBe(503);
  });

  it('grants a completed pending payment by polling', async () => {
    const { purchase, receipt } = playStore.addPack('pack10', {
      purchaseState: 2,
    });
    await user.submitReceipt(receipt);
    purchase.purchaseState = 0;

    await refreshDuePurchases(server.dependencies);

    expect((await user.getAccount()).checkBalance).toBe(10);
  });

  it('retries a failed consumption by polling', async () => {
    const { purchase, receipt } = playStore.addPack('pack10');
    playStore.state.failingMethods = ['POST'];
    await user.submitReceipt(receipt);
    playStore.state.failingMethods = [];

    await refreshDuePurchases(server.dependencies);

    expect(purchase.consumptionState).toBe(1);
  });

  it('consumes a pack that a deleted account left unconsumed', async () => {
    const { purchase, receipt } = playStore.addPack('pack10');
    playStore.state.failingMethods = ['POST'];
    await user.submitReceipt(receipt);
    await user.sendRequest('DELETE', '/account');
    playStore.state.failingMethods = [];
    const newUser = await server.signIn();

    await newUser.submitReceipt(receipt);

    expect(purchase.consumptionState).toBe(1);
  });

  it('reuses its access token', async () => {
    await user.submitReceipt(playStore.addPack('pack10').receipt);
    await user.submitReceipt(playStore.addPack('pack50').receipt);

    expect(playStore.state.tokenRequestCount).toBe(1);
  });
});

describe('voided purchases', () => {
  it('refunds packs and plans from every page', async () => {
    const pack = playStore.addPack('pack10');
    const plan = playStore.addPlan('creator');
    for (const { receipt } of [pack, plan, playStore.addPack('pack50')]) {
      await user.submitReceipt(receipt);
    }
    playStore.state.voidedPurchases = [
      { purchaseToken: pack.receipt.token, orderId: 'GPA.1' },
      {
        purchaseToken: plan.receipt.token,
        orderId: plan.purchase.lineItems[0].latestSuccessfulOrderId,
      },
    ];

    await applyStoreRefunds(server.dependencies);

    expect(await user.getAccount()).toMatchObject({
      plan: 'none',
      checkBalance: 50,
    });
  });

  it('never grants a pack that was voided before its submission', async () => {
    const { receipt } = playStore.addPack('pack10');
    playStore.state.voidedPurchases = [{ purchaseToken: receipt.token }];
    await applyStoreRefunds(server.dependencies);

    expect((await user.submitReceipt(receipt)).status).toBe('failed');
  });
});
