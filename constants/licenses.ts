export interface LicenseEntry {
  /** Unique across all sections. */
  name: string;
  /** An SPDX expression. */
  licenseId: string;
  /** The copyright notice and the licence text. */
  paragraphs: string[];
}

export interface LicenseSection {
  title: string;
  data: LicenseEntry[];
}

/** Loads the file that scripts/licenses writes at install. */
export function loadLicenseSections(): LicenseSection[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the file at launch.
  return require('@/assets/licenses.json') as LicenseSection[];
}
