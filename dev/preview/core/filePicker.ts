import type { FilePicker } from '@akin/app/src/services/capabilities/filePicker';

export const browserFilePicker: FilePicker = {
  pickAudioFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name } : null,
        );
      };
      input.click();
    }),
};
