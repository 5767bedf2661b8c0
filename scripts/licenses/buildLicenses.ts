// Writes assets/licenses.json, which the Licences screen shows. Runs after `npm ci`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseEntry, LicenseSection } from '@/constants/licenses';

import { readPackageFile } from '../models/packageFiles';
import { createStandardText, splitParagraphs } from './licenseText';
import { type InstalledPackage, listShippedPackages } from './shippedPackages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licenses.json');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

function createFileEntry(name: string, licenseId: string, specifier: string): LicenseEntry {
  return { name, licenseId, paragraphs: splitParagraphs(readPackageFile(specifier).toString()) };
}

function createStandardEntry(name: string, licenseId: string, notice: string): LicenseEntry {
  return { name, licenseId, paragraphs: splitParagraphs(createStandardText(licenseId, notice)) };
}

/** A package that ships no licence file gets the standard text of the licence that it declares. */
function createPackageEntry({ name, version, license, author, directory }: InstalledPackage): LicenseEntry {
  const title = `${name} ${version}`;
  const licenseId = license ?? 'See the text';
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .flatMap((fileName) => splitParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  if (paragraphs.length > 0) return { name: title, licenseId, paragraphs };

  const authorName = typeof author === 'string' ? author : author?.name;
  return createStandardEntry(title, licenseId, `Copyright (c) ${authorName ?? `the authors of ${name}`}`);
}

const sections: LicenseSection[] = [
  {
    title: 'Face and hand recognition',
    data: [
      ...['MediaPipe Face Detection', 'MediaPipe Face Mesh', 'MediaPipe Hands (input resized)'].map((name) =>
        createStandardEntry(name, 'Apache-2.0', 'Copyright Google LLC'),
      ),
      createStandardEntry('dlib face recognition', 'CC0-1.0', 'Dedicated to the public domain by Davis King'),
      createFileEntry('face-api', 'MIT', '@vladmandic/face-api/LICENSE'),
      createStandardEntry('LiteRT (TensorFlow Lite)', 'Apache-2.0', 'Copyright The TensorFlow Authors'),
    ],
  },
  {
    title: 'Fonts and icons',
    data: [
      createFileEntry('Nunito', 'OFL-1.1', '@expo-google-fonts/nunito/LICENSE_FONT'),
      createFileEntry('Shantell Sans', 'OFL-1.1', '@expo-google-fonts/shantell-sans/LICENSE_FONT'),
      createStandardEntry('Ionicons', 'MIT', 'Copyright (c) 2015-present Ionic (http://ionic.io/)'),
    ],
  },
  { title: 'Libraries', data: listShippedPackages(PROJECT_DIRECTORY).map(createPackageEntry) },
];

writeFileSync(OUTPUT_PATH, JSON.stringify(sections));
