import { useState } from 'react';

import { SETTINGS_ID } from '../repositories/settings';
import { logError } from '../services/errors';
import { createRecordHooks } from './recordState';
import { useServices } from './services';

const { useRecord: useSettings } = createRecordHooks(
  'settings',
  services => services.repositories.settings,
);

/** The remembered other-version toggle. A choice applies at once, even if it cannot be saved. */
export function useCoverCheckSetting(): [
  boolean,
  (coverCheck: boolean) => void,
] {
  const { settings } = useServices().repositories;
  const storedValue = useSettings(SETTINGS_ID)?.coverCheck;
  const [chosenValue, setChosenValue] = useState<boolean>();

  function setCoverCheck(coverCheck: boolean): void {
    setChosenValue(coverCheck);
    settings.saveRecord(SETTINGS_ID, { coverCheck }).catch(logError);
  }

  return [chosenValue ?? storedValue ?? false, setCoverCheck];
}
