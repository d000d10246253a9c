import { atom, type RecoilState } from 'recoil';

import type { Services } from '../services/createServices';
import type { Observable } from '../services/observableValue';
import { createServiceEffect } from './services';

export function createObservableAtom<Value>(
  key: string,
  selectObservable: (services: Services) => Observable<Value>,
): RecoilState<Value> {
  return atom({
    key,
    effects: [
      createServiceEffect<Value>((services, setValue) =>
        selectObservable(services).subscribe(setValue),
      ),
    ],
  });
}
