export interface SharedFile {
  appendBytes(bytes: Uint8Array<ArrayBuffer>): void;
  /** Closes the file and offers it in the share sheet. */
  share(): Promise<void>;
  discard(): void;
}

export interface FileSharing {
  createCsvFile(fileName: string): SharedFile;
  /** Deletes shared files. They outlive the share sheet, because the receiving app may read them later. */
  deleteFiles(): void;
}
