import type {
  Billing,
  StoreProduct,
} from '@akin/app/src/services/capabilities/billing';

import {
  createFakeBilling,
  type PaymentChoice,
} from '../../billing/fakeBilling';

const STATE_KEY = 'akin.fakeStore';
const DEFERRED_PAYMENT_DELAY_MS = 60_000;

/** Resolves to the key of the chosen button, or to `cancel`. */
function showStoreDialog<Choice extends string>(
  message: string,
  buttonLabels: Record<Choice, string>,
): Promise<Choice | 'cancel'> {
  const buttons = Object.entries({ ...buttonLabels, cancel: 'Cancel' }).map(
    ([choice, label]) => `<button value="${choice}">${label}</button>`,
  );
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; grid-auto-rows: 44px; gap: 8px; font: 14px system-ui">
      <p>Test store. ${message}</p>${buttons.join('')}
    </form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || 'cancel');
    });
  });
}

/** The fake store with dialogs in place of the store's sheets. Its state survives a reload. */
export function createBrowserBilling(): Billing {
  const storedState = localStorage.getItem(STATE_KEY);
  const billing = createFakeBilling(
    showPaymentSheet,
    storedState ? JSON.parse(storedState) : undefined,
  );
  billing.approveDeferredPayments();
  addEventListener('pagehide', () =>
    localStorage.setItem(STATE_KEY, JSON.stringify(billing.state)),
  );

  async function showPaymentSheet({
    displayPrice,
  }: StoreProduct): Promise<PaymentChoice> {
    const choice = await showStoreDialog('No money is taken.', {
      pay: `Pay ${displayPrice}`,
      defer: 'Leave pending for a minute',
      decline: 'Decline the card',
    });
    if (choice === 'defer') {
      setTimeout(billing.approveDeferredPayments, DEFERRED_PAYMENT_DELAY_MS);
    }
    return choice;
  }

  async function openSubscriptionManagement(): Promise<void> {
    const period = billing.state.activePlan?.period;
    if (!period) {
      await showStoreDialog('You have no subscription.', {});
      return;
    }
    const choice = await showStoreDialog('Your subscription:', {
      toggle: period.renewalProductId ? 'Stop renewing' : 'Renew again',
    });
    if (choice === 'toggle') {
      await billing.openSubscriptionManagement();
    }
  }

  return { ...billing, openSubscriptionManagement };
}
