import {
  isPlanId,
  PRODUCT_CHECK_COUNTS,
  type Account,
  type ProductId,
} from '@akin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount, usePurchaseActivity } from '../../state/account';
import { LINE_WIDTH, SPACING, useColors, useIsLargeText } from '../../theme';
import { hasScheduledChange, PRODUCT_NAMES } from './productLabels';

interface ProductRowProps {
  readonly productId: ProductId;
  /** Undefined while prices are loading. */
  readonly displayPrice?: string;
  readonly onBuy: () => void;
}

/** `Keep` buys the current plan again, which withdraws a scheduled change. */
function getOwnershipLabel(
  account: Account | null,
  productId: ProductId,
): 'Current' | 'Keep' | 'Next' | null {
  if (account?.plan === productId) {
    return hasScheduledChange(account) ? 'Keep' : 'Current';
  }
  return account?.nextPlan === productId ? 'Next' : null;
}

export function ProductRow(props: ProductRowProps): ReactElement {
  const { productId } = props;
  const isStacked = useIsLargeText();
  const button = <PriceButton {...props} />;
  return (
    <ListRow
      title={PRODUCT_NAMES[productId]}
      subtitle={
        isPlanId(productId)
          ? `${PRODUCT_CHECK_COUNTS[productId]} checks a month`
          : 'Never expire'
      }
      trailing={!isStacked && button}
    >
      {isStacked && button}
    </ListRow>
  );
}

function PriceButton({
  productId,
  displayPrice,
  onBuy,
}: ProductRowProps): ReactElement {
  const colors = useColors();
  const ownershipLabel = getOwnershipLabel(useAccount(), productId);
  const activity = usePurchaseActivity();
  const isRunning = activity?.status === 'running';
  const isBusy =
    !displayPrice || (isRunning && activity.productId === productId);
  const canBuy = ownershipLabel === null || ownershipLabel === 'Keep';
  const isDisabled = isBusy || isRunning || !canBuy;

  const name = PRODUCT_NAMES[productId];
  const [period, spokenPeriod] = isPlanId(productId)
    ? ['/mo', ' a month']
    : ['', ''];
  const buyLabel = displayPrice
    ? `Buy ${name}, ${displayPrice}${spokenPeriod}`
    : `Buy ${name}`;

  return (
    <Touchable
      accessibilityLabel={
        ownershipLabel ? `${ownershipLabel} plan, ${name}` : buyLabel
      }
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onBuy}
      style={[
        styles.button,
        { borderColor: isDisabled ? colors.axis : colors.foreground },
      ]}
    >
      {isBusy ? (
        <Spinner />
      ) : (
        <Text variant="figure" color={isRunning ? 'disabled' : 'foreground'}>
          {ownershipLabel ?? displayPrice + period}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: LINE_WIDTH,
  },
});
