/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';

import { backupExclusion } from '@/modules/backup-exclusion/BackupExclusion';

import type { PhotoFiles } from '../PhotoFiles';

const photoDirectory = new Directory(Paths.document, 'photos');
/** Where expo-image-manipulator writes a photo. A crash before the import leaves it there. */
const exportDirectory = new Directory(Paths.cache, 'ImageManipulator');

function listNames(directory: Directory): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export const devicePhotoFiles: PhotoFiles = {
  getUri: (path) => Paths.join(photoDirectory, path),

  importFile: async (temporaryUri, path) => {
    try {
      const destination = new File(photoDirectory, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      backupExclusion?.excludeFromBackup(photoDirectory.uri);
      await new File(temporaryUri).move(destination, { overwrite: true });
    } catch (error) {
      new File(temporaryUri).delete();
      throw error;
    }
  },

  listDirectories: async () => listNames(photoDirectory),

  listFiles: async (directoryName) =>
    listNames(new Directory(photoDirectory, directoryName)).map((name) => `${directoryName}/${name}`),

  deleteFile: async (path) => {
    const file = new File(photoDirectory, path);
    if (file.exists) file.delete();
  },

  deleteAllFiles: async () => {
    for (const directory of [exportDirectory, photoDirectory]) {
      if (directory.exists) directory.delete();
    }
  },
};
