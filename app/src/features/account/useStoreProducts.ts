import { useEffect, useState } from 'react';

import { classifyPurchaseError } from '../../services/account/purchaseActivity';
import type { StoreProduct } from '../../services/capabilities/billing';
import { useServices } from '../../state/services';

interface ProductsState {
  readonly status: 'loading' | 'loaded' | 'no_connection' | 'store_unavailable';
  readonly products: readonly StoreProduct[];
}

export interface StoreProducts extends ProductsState {
  readonly reloadProducts: () => void;
}

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

/** Loads the products and their prices from the store. */
export function useStoreProducts(): StoreProducts {
  const { billing } = useServices().capabilities;
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status === 'loading') {
      billing.products().then(
        products =>
          setState({
            status: products.length > 0 ? 'loaded' : 'store_unavailable',
            products,
          }),
        error => {
          const isOffline = classifyPurchaseError(error) === 'no_connection';
          setState({
            status: isOffline ? 'no_connection' : 'store_unavailable',
            products: [],
          });
        },
      );
    }
  }, [billing, state.status]);

  return { ...state, reloadProducts: () => setState(LOADING_STATE) };
}
