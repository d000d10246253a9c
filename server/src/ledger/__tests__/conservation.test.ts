import { isPlanId, PRODUCT_CHECK_COUNTS, PRODUCT_IDS } from '@akin/protocol';
import fc from 'fast-check';
import { sql } from 'kysely';

import {
  createReceipt,
  renewReceipt,
  updateReceipt,
} from '../../../../test/server/receipts';
import {
  setUpTestServer,
  type TestUser,
} from '../../../../test/server/testServer';
import { refundCheck } from '../ledger';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 25 };

const server = setUpTestServer();

const operationsArbitrary = fc.array(
  fc.oneof(
    fc.tuple(fc.constant('buyProduct'), fc.constantFrom(...PRODUCT_IDS)),
    fc.tuple(fc.constant('reserveChecks'), fc.integer({ min: 1, max: 12 })),
    fc.tuple(
      fc.constantFrom('refundReservation', 'refundPurchase', 'resubmitReceipt'),
      fc.nat(),
    ),
  ),
  { minLength: 8, maxLength: 20 },
);

/** Applies each operation both to the server and to an in-memory model of the rules. */
function createLedgerModel(user: TestUser) {
  const purchases = [];
  const reservations = [];
  const listPlans = () =>
    purchases.filter(({ receipt }) => isPlanId(receipt.productId));

  return {
    getExpectedBalance: () =>
      purchases.reduce(
        (sum, { isActive, checkCount }) => sum + (isActive ? checkCount : 0),
        0,
      ),

    async buyProduct(productId) {
      const previousPlan = isPlanId(productId) && listPlans().at(-1);
      const receipt = previousPlan
        ? renewReceipt(previousPlan.receipt, { productId })
        : createReceipt(productId);
      await user.submitReceipt(receipt);
      if (previousPlan) {
        previousPlan.isActive = false;
      }
      purchases.push({
        receipt,
        isActive: true,
        checkCount: PRODUCT_CHECK_COUNTS[productId],
      });
    },

    async reserveChecks(checkCount) {
      for (let index = 0; index < checkCount; index++) {
        const [id] = await server.reserveChecks(user.userId, 1);
        const source = [...listPlans(), ...purchases].find(
          purchase => purchase.isActive && purchase.checkCount > 0,
        );
        if (source) {
          source.checkCount -= 1;
          reservations.push({ id, source, isRefunded: false });
        }
      }
    },

    async refundReservation(index) {
      const reservation = reservations[index % reservations.length];
      if (reservation) {
        await server.database
          .transaction()
          .execute(transaction => refundCheck(transaction, reservation.id));
        reservation.source.checkCount += reservation.isRefunded ? 0 : 1;
        reservation.isRefunded = true;
      }
    },

    async refundPurchase(index) {
      const purchase = purchases[index % purchases.length];
      if (purchase) {
        await user.submitReceipt(
          updateReceipt(purchase.receipt, { state: 'refunded' }),
        );
        purchase.isActive = false;
      }
    },

    async resubmitReceipt(index) {
      const purchase = purchases[index % purchases.length];
      if (purchase) {
        await user.submitReceipt(purchase.receipt);
      }
    },
  };
}

async function listPurchasesThatDifferFromLedger() {
  const { rows } = await sql`
    select id from purchases
    where remaining_checks <> (select sum(amount) from ledger_entries where purchase_id = purchases.id)
  `.execute(server.database);
  return rows;
}

it('conserves checks over any sequence of purchases, reservations and refunds', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const user = await server.signIn();
      const model = createLedgerModel(user);

      for (const [operationName, argument] of operations) {
        await model[operationName](argument);
        expect((await user.getAccount()).checkBalance).toBe(
          model.getExpectedBalance(),
        );
      }
      expect(await listPurchasesThatDifferFromLedger()).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));
