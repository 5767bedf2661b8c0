import type { PhotoFiles } from '@/services/PhotoFiles';

/** A browser test passes its `files` to the page as JSON entries under this localStorage key. */
export const SEEDED_PHOTO_FILES_KEY = 'dev:seededPhotoFiles';

/** An image view fails to decode it, as it fails on a missing file. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export class FakePhotoFiles implements PhotoFiles {
  /** The URI of each file's content, by path. */
  readonly files = new Map<string, string>();
  isFull = false;

  getUri(path: string): string {
    return this.files.get(path) ?? MISSING_FILE_URI;
  }

  importFile(temporaryUri: string, path: string): Promise<void> {
    if (this.isFull) return Promise.reject(new Error(`Cannot write path "${path}": storage is full`));
    this.files.set(path, temporaryUri);
    return Promise.resolve();
  }

  listDirectories(): Promise<string[]> {
    return Promise.resolve([...new Set([...this.files.keys()].map((path) => path.split('/')[0]))]);
  }

  listFiles(directoryName: string): Promise<string[]> {
    const prefix = `${directoryName}/`;
    return Promise.resolve([...this.files.keys()].filter((path) => path.startsWith(prefix)));
  }

  deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    return Promise.resolve();
  }

  deleteAllFiles(): Promise<void> {
    this.files.clear();
    return Promise.resolve();
  }
}
