import { billing } from '../billing';
import NativeBilling from '../specs/NativeBilling';

jest.mock('../specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  buy: jest.fn(),
  restore: jest.fn(),
  getUnfinishedReceipts: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  observeReceipts: jest.fn(),
  onReceipt: jest.fn(),
}));

const USER_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';
const RECEIPT = { productId: 'pack10', token: 'token', transactionId: '1' };
const UNKNOWN_RECEIPT = { ...RECEIPT, productId: 'pack500' };

it('requests packs and plans as separate lists', async () => {
  NativeBilling.getProducts.mockResolvedValue([]);

  await billing.products();

  expect(NativeBilling.getProducts).toHaveBeenCalledWith(
    ['pack10', 'pack50'],
    ['creator', 'studio'],
  );
});

it.each([
  { productId: 'pack50', isPlan: false, isUpgrade: false },
  { productId: 'creator', isPlan: true, isUpgrade: false },
  { productId: 'studio', isPlan: true, isUpgrade: true },
])(
  'buys $productId with isPlan $isPlan and isUpgrade $isUpgrade',
  async ({ productId, isPlan, isUpgrade }) => {
    NativeBilling.buy.mockResolvedValue({ status: 'cancelled' });

    await billing.buy(productId, USER_ID);

    expect(NativeBilling.buy).toHaveBeenLastCalledWith(
      productId,
      USER_ID,
      isPlan,
      isUpgrade,
    );
  },
);

it.each([
  ['network', 'network'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'failed'],
])(
  'maps the native error code %s to a BillingError with code %s',
  async (code, expectedCode) => {
    NativeBilling.buy.mockRejectedValue({ code, message: 'Store error' });

    await expect(billing.buy('pack10', USER_ID)).rejects.toMatchObject({
      name: 'BillingError',
      code: expectedCode,
    });
  },
);

it.each(['restore', 'getUnfinishedReceipts'])(
  'omits unknown products from %s',
  async method => {
    NativeBilling[method].mockResolvedValue([RECEIPT, UNKNOWN_RECEIPT]);

    expect(await billing[method]()).toEqual([RECEIPT]);
  },
);

it('finishes a transaction by its id', async () => {
  await billing.finishTransaction(RECEIPT);

  expect(NativeBilling.finishTransaction).toHaveBeenCalledWith('1');
});

it('delivers a receipt that the store emits as soon as it is observed', () => {
  NativeBilling.onReceipt.mockImplementation(emitReceipt => {
    NativeBilling.observeReceipts.mockImplementation(() =>
      emitReceipt(RECEIPT),
    );
    return { remove: jest.fn() };
  });
  const listener = jest.fn();

  billing.addReceiptListener(listener);

  expect(listener).toHaveBeenCalledWith(RECEIPT);
});
