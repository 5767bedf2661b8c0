/** The app's private photo directory. Paths are relative to it and have the form `directory/file`. */
export interface PhotoFiles {
  /** Returns a URI for an image view. The file may not exist. */
  getUri(path: string): string;
  /** Moves the file at `temporaryUri` to `path`, replacing any file there. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  listDirectories(): Promise<string[]>;
  /** Resolves to the paths of the files in `directoryName`; to none if it does not exist. */
  listFiles(directoryName: string): Promise<string[]>;
  /** Does nothing if there is no file at `path`. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
