import { clear, createStore, del, entries, set, setMany } from 'idb-keyval';

import { FakePhotoFiles, SEEDED_PHOTO_FILES_KEY } from '../FakePhotoFiles';

/** Keeps the files in IndexedDB, so they survive a reload. localStorage is too small for photos. */
export class BrowserPhotoFiles extends FakePhotoFiles {
  private readonly database = createStore('pandawn', 'photoFiles');

  /** Must resolve before the app renders, because `getUri` is synchronous. */
  async loadFiles(): Promise<void> {
    const seededJson = localStorage.getItem(SEEDED_PHOTO_FILES_KEY) ?? '[]';
    await setMany(JSON.parse(seededJson) as [string, string][], this.database);
    localStorage.removeItem(SEEDED_PHOTO_FILES_KEY);

    for (const [path, content] of await entries<string, Blob | string>(this.database)) {
      this.files.set(path, content instanceof Blob ? URL.createObjectURL(content) : content);
    }
  }

  override async importFile(temporaryUri: string, path: string): Promise<void> {
    const blob = await (await fetch(temporaryUri)).blob();
    await super.importFile(URL.createObjectURL(blob), path);
    await set(path, blob, this.database);
  }

  override async deleteFile(path: string): Promise<void> {
    await del(path, this.database);
    await super.deleteFile(path);
  }

  override async deleteAllFiles(): Promise<void> {
    await clear(this.database);
    await super.deleteAllFiles();
  }
}
