import type { FileSharing } from '@/services/fileSharing/types';

const objectUrls: string[] = [];

/** Downloads the file, because the browser preview has no share sheet. */
export const browserFileSharing: FileSharing = {
  createCsvFile(fileName) {
    const chunks: BlobPart[] = [];
    return {
      appendBytes: (bytes) => void chunks.push(bytes),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
        link.download = fileName;
        link.click();
        objectUrls.push(link.href);
      },
      discard: () => void chunks.splice(0),
    };
  },
  deleteFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
