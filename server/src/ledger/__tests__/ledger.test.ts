import { renewReceipt, updateReceipt } from '../../../../test/server/receipts';
import { setUpTestServer } from '../../../../test/server/testServer';
import { refundCheck, reserveCheck } from '../ledger';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.signIn();
});

function refundReservation(reservationId: string) {
  return server.database
    .transaction()
    .execute(transaction => refundCheck(transaction, reservationId));
}

describe('reserveCheck', () => {
  it('returns null when the balance is 0', async () => {
    expect(await server.reserveChecks(user.userId, 1)).toEqual([null]);
  });

  it('spends the allowance before an older pack', async () => {
    await user.buyProduct('pack10');
    await user.buyProduct('creator');

    await server.reserveChecks(user.userId, 1);

    expect(await user.getAccount()).toMatchObject({
      checkBalance: 39,
      allowanceUsed: 1,
    });
  });

  it('reserves one of 20 concurrent checks with a balance of 1', async () => {
    await user.buyProduct('pack10');
    await server.reserveChecks(user.userId, 9);

    const reservationIds = await server.reserveChecks(user.userId, 20);

    expect(reservationIds.filter(id => id !== null)).toHaveLength(1);
  });

  it("rolls back with the caller's transaction", async () => {
    await user.buyProduct('pack10');

    const result = server.database.transaction().execute(async transaction => {
      await reserveCheck(transaction, user.userId);
      throw new Error('Later statement failed');
    });

    await expect(result).rejects.toThrow('Later statement failed');
    expect((await user.getAccount()).checkBalance).toBe(10);
  });
});

describe('refundCheck', () => {
  it('refunds once for concurrent calls', async () => {
    await user.buyProduct('pack10');
    const [reservationId] = await server.reserveChecks(user.userId, 3);

    await Promise.all(
      Array.from({ length: 10 }, () => refundReservation(reservationId)),
    );

    expect((await user.getAccount()).checkBalance).toBe(8);
  });

  it('returns a pack check to its pack, not to a newer allowance', async () => {
    await user.buyProduct('pack10');
    const [packReservationId] = await server.reserveChecks(user.userId, 1);
    await user.buyProduct('creator');
    await server.reserveChecks(user.userId, 1);

    await refundReservation(packReservationId);

    expect(await user.getAccount()).toMatchObject({
      checkBalance: 39,
      allowanceUsed: 1,
    });
  });

  it('does not add a check of the previous period to a renewed allowance', async () => {
    const receipt = await user.buyProduct('creator');
    const [reservationId] = await server.reserveChecks(user.userId, 1);
    await user.submitReceipt(renewReceipt(receipt));

    await refundReservation(reservationId);

    expect((await user.getAccount()).checkBalance).toBe(30);
  });

  it('does not make a check of a refunded pack spendable', async () => {
    const receipt = await user.buyProduct('pack10');
    const [reservationId] = await server.reserveChecks(user.userId, 1);
    await user.submitReceipt(updateReceipt(receipt, { state: 'refunded' }));

    await refundReservation(reservationId);

    expect((await user.getAccount()).checkBalance).toBe(0);
  });

  it('succeeds after the account was deleted', async () => {
    await user.buyProduct('pack10');
    const [reservationId] = await server.reserveChecks(user.userId, 1);
    await user.sendRequest('DELETE', '/account');

    await expect(refundReservation(reservationId)).resolves.toBeUndefined();
  });
});
