import {
  createConnectedPhone,
  openAccount,
} from '@akin/test/app/connectedPhone';
import { pressButton, renderApp } from '@akin/test/app/renderApp';
import { setUpTestServer } from '@akin/test/server/testServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BillingError } from '../../../services/capabilities/billing';

const BUY_PACK = 'Buy 10 checks, £4.99';

const server = setUpTestServer();
let user;
let phone;

beforeEach(async () => {
  user = await server.signIn();
  phone = await createConnectedPhone(server, user);
});

describe('buying', () => {
  it('finishes the store transaction once it is granted', async () => {
    await openAccount(phone);

    await pressButton(BUY_PACK);

    await screen.findByText('10 checks added');
    expect(await phone.billing.getUnfinishedReceipts()).toEqual([]);
  });

  it('starts one purchase for a double tap', async () => {
    await openAccount(phone);
    const button = await screen.findByLabelText(BUY_PACK);

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('10 checks added');
    expect(phone.showPaymentSheet).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['decline', 'The purchase did not go through'],
    ['defer', 'Payment pending'],
  ])(
    'leaves the balance at 0 after "%s" and says "%s"',
    async (choice, expectedText) => {
      phone.showPaymentSheet.mockResolvedValue(choice);
      await openAccount(phone);

      await pressButton(BUY_PACK);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByLabelText('0 catalogue checks')).toBeOnTheScreen();
    },
  );

  it('grants a pending purchase when the store approves it', async () => {
    phone.showPaymentSheet.mockResolvedValue('defer');
    await openAccount(phone);
    await pressButton(BUY_PACK);
    await screen.findByText('Payment pending');

    phone.billing.approveDeferredPayments();

    expect(await screen.findByText('You have 10 checks.')).toBeOnTheScreen();
  });

  it('opens Sign in when signed out', async () => {
    await openAccount(await createConnectedPhone(server));

    await pressButton(BUY_PACK);

    expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
  });

  it('loads the prices on Retry after the store was unavailable', async () => {
    jest
      .spyOn(phone.billing, 'products')
      .mockRejectedValueOnce(
        new BillingError('unavailable', 'No store account'),
      );
    await openAccount(phone);
    await screen.findByText('The store is unavailable');

    await pressButton('Retry');

    expect(await screen.findByText('£4.99')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  beforeEach(async () => {
    await openAccount(phone);
    await pressButton('Buy Studio, £29.99 a month');
    await screen.findByText('Studio is active');
  });

  it('does not offer the current plan again', () => {
    expect(screen.getByLabelText('Current plan, Studio')).toBeDisabled();
  });

  it('keeps the allowance until a downgrade takes effect', async () => {
    await pressButton('Buy Creator, £9.99 a month');

    expect(await screen.findByText('Plan change confirmed')).toBeOnTheScreen();
    expect(screen.getByLabelText('150 catalogue checks')).toBeOnTheScreen();
  });

  it('withdraws a downgrade on Keep', async () => {
    await pressButton('Buy Creator, £9.99 a month');

    await pressButton('Keep plan, Studio');

    await screen.findByText('Studio is active');
    expect(screen.getByText(/^Renews \d+ /)).toBeOnTheScreen();
  });

  it('says so when the store leaves a downgrade in place', async () => {
    await pressButton('Buy Creator, £9.99 a month');
    await screen.findByText('Plan change confirmed');
    const [receipt] = await phone.billing.restore();
    phone.billing.buy = async () => ({ status: 'purchased', receipt });

    await pressButton('Keep plan, Studio');

    expect(
      await screen.findByText('The store still has a plan change scheduled'),
    ).toBeOnTheScreen();
  });

  it('shows the end date after a cancellation in the store', async () => {
    await pressButton('Manage subscription');

    expect(await screen.findByText(/^Ends \d+ /)).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  async function payAndLoseConnection() {
    phone.showPaymentSheet.mockImplementation(async () => {
      phone.network.setOnline(false);
      return 'pay';
    });
    await openAccount(phone);
    await pressButton(BUY_PACK);
    await screen.findByText(/Your payment is safe/);
  }

  it('takes no payment while the server is unreachable', async () => {
    await openAccount(phone);
    phone.network.setOnline(false);

    await pressButton(BUY_PACK);

    await screen.findByText('Buying and restoring need the internet.');
    expect(phone.showPaymentSheet).not.toHaveBeenCalled();
  });

  it('grants on Retry, without a second payment, after the connection is lost', async () => {
    await payAndLoseConnection();

    phone.network.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('You have 10 checks.')).toBeOnTheScreen();
    expect(phone.showPaymentSheet).toHaveBeenCalledTimes(1);
  });

  it('shows the balance on Retry when the server had already granted and consumed the purchase', async () => {
    await payAndLoseConnection();
    const [receipt] = await phone.billing.getUnfinishedReceipts();
    await user.submitReceipt(receipt);
    await phone.billing.finishTransaction(receipt);

    phone.network.setOnline(true);
    await pressButton('Retry');

    expect(
      await screen.findByLabelText('10 catalogue checks'),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText('Needs a connection')).not.toBeOnTheScreen(),
    );
  });

  it('keeps Retry for a paid purchase while the store is unreachable', async () => {
    await payAndLoseConnection();
    phone.network.setOnline(true);
    jest
      .spyOn(phone.billing, 'getUnfinishedReceipts')
      .mockRejectedValue(new BillingError('network', 'No connection'));

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: 'Retry', busy: false }),
    ).toBeOnTheScreen();
  });

  it('grants at launch a purchase paid for just before a crash', async () => {
    await phone.billing.buy('pack50', user.userId);

    await renderApp(phone);

    expect(await screen.findByText('50 checks')).toBeOnTheScreen();
  });

  it('grants a purchase behind one that the store cannot confirm', async () => {
    await phone.billing.buy('pack10', user.userId);
    await phone.billing.buy('pack50', user.userId);
    jest
      .spyOn(server.dependencies.storeGateway, 'fetchTransaction')
      .mockRejectedValueOnce(new Error('Unexpected status 404'));

    await renderApp(phone);

    expect(await screen.findByText('50 checks')).toBeOnTheScreen();
  });

  it("leaves another account's purchase unfinished", async () => {
    const buyer = await server.signIn();
    await phone.billing.buy('pack10', buyer.userId);
    await openAccount(phone);

    await pressButton('Restore purchases');

    await screen.findByText('A purchase belongs to another account');
    expect(await phone.billing.getUnfinishedReceipts()).toHaveLength(1);
  });
});
