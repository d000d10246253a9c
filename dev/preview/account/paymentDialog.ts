import type { StoreProduct } from '@akin/app/src/services/capabilities/billing';

import type { PaymentChoice } from '../../billing/fakeBilling';

/** Stands in for the store's payment sheet, and lets a developer choose the outcome. */
export function showPaymentDialog({
  displayPrice,
}: StoreProduct): Promise<PaymentChoice> {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; grid-auto-rows: 44px; gap: 8px; font: 14px system-ui">
      <p>Test store. No money is taken.</p>
      <button value="pay">Pay ${displayPrice}</button>
      <button value="defer">Leave pending for a minute</button>
      <button value="decline">Decline the card</button>
      <button value="cancel">Cancel</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancel') as PaymentChoice);
    });
  });
}
