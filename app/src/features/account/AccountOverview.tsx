import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../state/account';
import { AccountSummary } from './AccountSummary';
import { ProductList } from './ProductList';
import { useAccountNotice } from './useAccountNotice';
import { useStoreProducts } from './useStoreProducts';

/** The balance and the products, followed by `children`. */
export function AccountOverview({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAccount() !== null;
  const storeProducts = useStoreProducts();
  const { notice, retry } = useAccountNotice(storeProducts.reloadProducts);

  const noticeFooter = notice && (
    <>
      <Notice {...notice} />
      {retry && (
        <Button
          label="Retry"
          isBusy={retry.isRunning}
          onPress={retry.runAction}
        />
      )}
    </>
  );
  const signInButton = (
    <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <Screen
      header={<Header title="Account" />}
      footer={isSignedIn ? noticeFooter : signInButton}
    >
      <AccountSummary />
      <ProductList {...storeProducts} />
      {children}
    </Screen>
  );
}
