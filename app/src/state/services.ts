import { atom, useRecoilValue, type AtomEffect } from 'recoil';

import type { Services } from '../services/createServices';

/** Set once by `App`. It is an atom so that atom effects can read it. */
export const servicesState = atom<Services>({
  key: 'services',
  dangerouslyAllowMutability: true,
});

export function useServices(): Services {
  return useRecoilValue(servicesState);
}

/** Makes an atom follow a service. `subscribe` returns the function that unsubscribes. */
export function createServiceEffect<Value>(
  subscribe: (
    services: Services,
    setValue: (value: Value) => void,
  ) => () => void,
): AtomEffect<Value> {
  return ({ getLoadable, setSelf }) =>
    subscribe(getLoadable(servicesState).getValue(), setSelf);
}
