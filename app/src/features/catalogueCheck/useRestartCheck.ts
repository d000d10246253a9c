import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '../../state/services';
import { useAsyncAction, type AsyncAction } from '../../state/useAsyncAction';

/** Deletes a check and opens the form again with its song, which may be an irreplaceable recording. */
export function useRestartCheck(
  checkId: string,
  trackId: string | undefined,
): AsyncAction<[]> {
  const navigation = useNavigation();
  const { checkService, storageCleaner } = useServices();

  return useAsyncAction(async () => {
    if (trackId) {
      // Keeps the track until the form's slot, which adopts it like an import, releases it.
      storageCleaner.registerNewTrack(trackId);
    }
    await checkService.deleteCheck(checkId);
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('CatalogueCheck', { trackId }));
    } else if (trackId) {
      storageCleaner.releaseRecord(trackId);
    }
  });
}
