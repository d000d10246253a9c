import type { Scenario } from '../scenario';
import {
  createServerScenario,
  SCENARIO_EMAIL,
  type ServerScenarioContext,
} from '../serverScenario';

async function openSignedInAccount(
  context: ServerScenarioContext,
): Promise<void> {
  await context.launchApp();
  await context.pressButton(/^Account, /);
  await context.pressButton('Sign in');
  await context.completeSignIn();
}

async function buyProduct(
  { pressButton, waitForText }: ServerScenarioContext,
  name: string,
): Promise<void> {
  await pressButton(new RegExp(`^Buy ${name}, `));
  await pressButton(/^Pay /);
  await waitForText(new RegExp(`^${name} (added|is active)`));
}

const signInScenario = createServerScenario('sign-in', async context => {
  const { page, pressButton, waitForText, captureState, setOnline } = context;
  const emailField = page.getByLabel('Email', { exact: true });
  const codeField = page.getByLabel('Six-digit code');
  await context.launchApp();
  await pressButton(/^Account, /);
  await pressButton('Sign in');
  await captureState('email');

  await emailField.fill('you@example');
  await pressButton('Send code');
  await captureState('invalid-email');

  setOnline(false);
  await emailField.fill(SCENARIO_EMAIL);
  await pressButton('Send code');
  await waitForText('Needs a connection');
  await captureState('offline');

  setOnline(true);
  await pressButton('Retry');
  await codeField.fill('4072');
  await captureState('code');

  await codeField.fill(
    context.getLatestCode() === '407219' ? '407218' : '407219',
  );
  await pressButton('Sign in');
  await waitForText('That code is wrong');
  await captureState('wrong-code');

  for (let attemptCount = 1; attemptCount < 5; attemptCount++) {
    await pressButton('Sign in');
  }
  await waitForText('Too many attempts');
  await captureState('too-many-attempts');
});

const accountScenario = createServerScenario('account', async context => {
  const { page, pressButton, waitForText, captureState, setOnline } = context;
  async function reopenAccount(): Promise<void> {
    await pressButton('Back');
    await pressButton(/^Account, /);
  }

  await context.launchApp();
  await pressButton(/^Account, /);
  await captureState('signed-out');

  await pressButton('Sign in');
  await context.completeSignIn();
  await captureState('no-plan');

  await buyProduct(context, '10 checks');
  await buyProduct(context, 'Creator');
  await reopenAccount();
  await captureState('plan-renewing');

  await pressButton('Manage subscription');
  await pressButton('Stop renewing');
  await waitForText(/^Ends /);
  await reopenAccount();
  await captureState('plan-ending');

  await buyProduct(context, 'Studio');
  await pressButton(/^Buy Creator, /);
  await pressButton(/^Pay /);
  await waitForText('Plan change confirmed');
  await captureState('plan-changing');

  await page.evaluate(() => {
    window.akin.capabilities.billing.products = async () => [];
  });
  await reopenAccount();
  await captureState('store-unavailable');

  setOnline(false);
  await reopenAccount();
  await waitForText('Needs a connection');
  await captureState('offline');

  await context.server.dependencies.database.deleteFrom('sessions').execute();
  setOnline(true);
  await pressButton('Retry');
  await waitForText('Sign in again');
  await captureState('session-expired');
});

const purchaseScenario = createServerScenario('purchase', async context => {
  const { page, pressButton, waitForText, captureState } = context;
  await openSignedInAccount(context);

  for (const [stateName, dialogButton, expectedText] of [
    ['cancelled', /^Cancel/, 'Purchase cancelled'],
    ['failed', /^Decline/, 'did not go through'],
    ['granted', /^Pay /, '10 checks added'],
    ['pending', /^Leave pending/, 'Payment pending'],
  ] as const) {
    await pressButton(/^Buy 10 checks, /);
    await pressButton(dialogButton);
    await waitForText(expectedText);
    await captureState(stateName);
  }

  await pressButton('Restore purchases');
  await waitForText('Purchases restored');
  await captureState('restored');

  await pressButton(/^Buy 50 checks, /);
  await waitForText('Test store');
  context.setOnline(false);
  await pressButton(/^Pay /);
  await waitForText('Your payment is safe');
  await captureState('paid-offline');

  context.setOnline(true);
  await page.evaluate(() => {
    window.akin.capabilities.billing.buy = () => new Promise(() => {});
  });
  await pressButton(/^Buy 10 checks, /);
  await captureState('in-progress');
});

const deletionScenario = createServerScenario('deletion', async context => {
  const { pressButton, waitForText, captureState, setOnline } = context;
  await context.seedComparison({
    titleA: 'Paper Lanterns',
    titleB: 'Night Ferry',
  });
  await openSignedInAccount(context);
  await buyProduct(context, 'Creator');
  await pressButton('Delete my data');
  await captureState('confirmation');

  await pressButton('Delete everything');
  await waitForText('Your data is deleted');
  await captureState('complete');

  await pressButton('Done');
  await pressButton(/^Account, /);
  await pressButton('Delete my data');
  await captureState('confirmation-signed-out');

  await pressButton('Clear this phone');
  await waitForText('This phone is cleared');
  await captureState('phone-only');

  await pressButton('Sign in');
  await context.completeSignIn();
  setOnline(false);
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  await waitForText('your account remains');
  await captureState('waiting');
});

const legalNoteScenario: Scenario = {
  name: 'legal-note',
  async run({ page, launchApp, pressButton, captureState }) {
    await launchApp();
    await pressButton(/^Account, /);
    await pressButton('Legal note');
    await captureState('disclaimer');

    await page
      .getByText('Purchase and subscription terms')
      .evaluate(heading => heading.scrollIntoView());
    await captureState('terms');

    await page.getByText(/^Version /).scrollIntoViewIfNeeded();
    await captureState('credits');
  },
};

export const accountScenarios: Scenario[] = [
  signInScenario,
  accountScenario,
  purchaseScenario,
  deletionScenario,
  legalNoteScenario,
];
