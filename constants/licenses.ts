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
  return require('@/assets/licenses.json') as LicenseSection[];
}
