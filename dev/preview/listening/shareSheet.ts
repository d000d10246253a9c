import type { ShareSheet } from '@akin/app/src/services/capabilities/shareSheet';

/** Shows the text in a dialog, since most desktop browsers have no share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareText({ message }) {
    const report = document.createElement('pre');
    report.style.cssText = 'white-space: pre-wrap; font: 13px system-ui';
    report.textContent = message;
    const dialog = document.createElement('dialog');
    dialog.innerHTML = '<form method="dialog"><button>Close</button></form>';
    dialog.prepend(report);
    dialog.onclose = () => dialog.remove();
    document.body.append(dialog);
    dialog.showModal();
  },
};
