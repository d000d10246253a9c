import { PRODUCT_IDS } from '@akin/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import {
  useAccount,
  useIsAccountStale,
  usePurchaseActivity,
} from '../../state/account';
import { useServices } from '../../state/services';
import { LINE_WIDTH, SPACING, useColors } from '../../theme';
import { STORE_NOTICES } from './purchaseNotices';
import { ProductRow } from './ProductRow';
import type { StoreProducts } from './useStoreProducts';

/** The packs and plans at the store's prices. Signed out, each action opens Sign in. */
export function ProductList({
  status,
  products,
  reloadProducts,
}: StoreProducts): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { purchaseService } = useServices();
  const isSignedIn = useAccount() !== null;
  const isAccountStale = useIsAccountStale();
  const activity = usePurchaseActivity();
  const isRunning = activity?.status === 'running';
  const hasFailed =
    status === 'no_connection' || status === 'store_unavailable';

  function runWhenSignedIn(action: () => Promise<void>): void {
    if (isSignedIn) {
      void action();
    } else {
      navigation.navigate('SignIn');
    }
  }

  return (
    <View>
      <SectionHeader
        title="Buy"
        trailing={
          <TextLink
            label={
              isRunning && activity.productId === null
                ? 'Restoring…'
                : 'Restore purchases'
            }
            disabled={isRunning}
            onPress={() => runWhenSignedIn(purchaseService.restorePurchases)}
          />
        }
      />
      {hasFailed && (
        <View style={[styles.failure, { borderColor: colors.divider }]}>
          {/* With a stale account, the screen's footer already explains and offers Retry. */}
          {isAccountStale ? (
            <Text color="textSecondary">
              Packs and plans appear here once you are connected.
            </Text>
          ) : (
            <>
              <Notice {...STORE_NOTICES[status]} />
              <Button
                variant="secondary"
                size="small"
                label="Retry"
                onPress={reloadProducts}
              />
            </>
          )}
        </View>
      )}
      {PRODUCT_IDS.map(productId => {
        const product = products.find(item => item.productId === productId);
        return (
          (product || status === 'loading') && (
            <ProductRow
              key={productId}
              productId={productId}
              displayPrice={product?.displayPrice}
              onBuy={() =>
                runWhenSignedIn(() => purchaseService.buyProduct(productId))
              }
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderTopWidth: LINE_WIDTH,
  },
});
