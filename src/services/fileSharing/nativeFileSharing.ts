import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const nativeFileSharing: FileSharing = {
  createCsvFile(fileName) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      appendBytes: (bytes) => handle.writeBytes(bytes),
      share() {
        handle.close();
        return shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },

  deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
