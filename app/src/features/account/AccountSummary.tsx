import type { Account } from '@akin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../theme';
import { describeError } from '../errors/describeError';
import { describeRenewal, PRODUCT_NAMES } from './productLabels';

/** The balance, where it comes from and who is signed in. */
export function AccountSummary(): ReactElement {
  const account = useAccount();
  const checkCount = account?.checkBalance ?? 0;
  const unit = checkCount === 1 ? 'catalogue check' : 'catalogue checks';

  return (
    <View>
      <View
        accessible
        aria-label={`${checkCount} ${unit}`}
        style={styles.balance}
      >
        <Text variant="score">{checkCount}</Text>
        <Text variant="heading">{unit}</Text>
      </View>
      {account ? (
        <AccountFacts account={account} />
      ) : (
        <Text color="textSecondary">
          A check finds released songs that sound like yours. Sign in to buy and
          use checks.
        </Text>
      )}
    </View>
  );
}

function AccountFacts({
  account,
}: {
  readonly account: Account;
}): ReactElement {
  const signOut = useAsyncAction(useServices().sessionService.signOut);
  const { plan, checkBalance, monthlyAllowance, allowanceUsed } = account;
  const remainingAllowance = monthlyAllowance - allowanceUsed;
  const packCheckCount = checkBalance - remainingAllowance;
  const packExpiry = packCheckCount === 1 ? 'never expires' : 'never expire';

  return (
    <>
      {plan === 'none' ? (
        <FactRow label="Plan" value="No plan" />
      ) : (
        <FactRow
          label="Plan"
          value={`${PRODUCT_NAMES[plan]} · ${remainingAllowance} of ${monthlyAllowance} left`}
          detail={describeRenewal(account)}
        />
      )}
      <FactRow
        label="Packs"
        value={
          packCheckCount > 0 ? `${packCheckCount} · ${packExpiry}` : 'None'
        }
      />
      <FactRow label="Signed in">
        <View style={styles.session}>
          <Text style={styles.email}>{account.email}</Text>
          <View style={styles.inlineLink}>
            <TextLink label="Sign out" onPress={signOut.runAction} />
          </View>
        </View>
      </FactRow>
      {signOut.errorCode && <Notice {...describeError(signOut.errorCode)} />}
    </>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  session: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  email: { maxWidth: '100%' },
  // The link keeps its touch target but takes the height of one line.
  inlineLink: {
    marginVertical: (TYPOGRAPHY.body.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});
