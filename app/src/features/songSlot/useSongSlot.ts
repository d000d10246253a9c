import { useMemo } from 'react';
import { useSetRecoilState } from 'recoil';

import { classifyError } from '../../services/errors';
import { getTitleFromFileName } from '../../services/tracks/trackTitle';
import { useServices } from '../../state/services';
import {
  slotContentState,
  type SlotContent,
  type SlotName,
} from '../../state/songSlots';

interface SongSlotActions {
  /** Opens the file picker and imports the choice. A failure is shown in the slot. */
  chooseFile(): Promise<void>;
  setTrack(trackId: string): void;
  clearSlot(): void;
}

/** Fills the `SongSlot` named `slot`, also from a screen above it. */
export function useSongSlot(slot: SlotName): SongSlotActions {
  const { capabilities, storageCleaner, trackService } = useServices();
  const setContent = useSetRecoilState(slotContentState(slot));

  return useMemo(
    () => ({
      async chooseFile() {
        const controller = new AbortController();
        const { signal } = controller;
        const abortImport = (): void => controller.abort();
        const setContentUnlessAborted = (content: SlotContent): void => {
          if (!signal.aborted) {
            setContent(content);
          }
        };

        let fileName: string | null = null;
        setContent({ status: 'importing', fileName, abortImport });
        try {
          const file = await capabilities.filePicker.pickAudioFile();
          if (!file) {
            setContentUnlessAborted({ status: 'empty' });
            return;
          }
          fileName = file.name;
          setContentUnlessAborted({
            status: 'importing',
            fileName,
            abortImport,
          });
          const track = await trackService.importTrack({
            uri: file.uri,
            source: 'file',
            title: getTitleFromFileName(file.name),
            signal,
          });
          if (signal.aborted) {
            storageCleaner.releaseRecord(track.id);
          } else {
            setContent({ status: 'filled', trackId: track.id });
          }
        } catch (error) {
          if (!signal.aborted) {
            setContent({
              status: 'failed',
              fileName,
              errorCode: classifyError(error),
            });
          }
        }
      },
      setTrack: trackId => setContent({ status: 'filled', trackId }),
      clearSlot: () => setContent({ status: 'empty' }),
    }),
    [capabilities, setContent, storageCleaner, trackService],
  );
}
