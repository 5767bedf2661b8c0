import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

/** A row's cells by column name, with `path` locating its photo. */
export type ManifestRow<Column extends string> = Record<Column | 'file' | 'path', string> &
  Partial<Record<string, string>>;

/** Reads `directory`/manifest.csv, which must have `file`, `requiredColumns` and a photo per row. */
export function readManifest<Column extends string>(
  directory: string,
  requiredColumns: readonly Column[],
): ManifestRow<Column>[] {
  const manifestPath = join(directory, 'manifest.csv');
  if (!existsSync(manifestPath)) throw new Error(`${manifestPath} does not exist`);

  const rows = parse<Record<string, string>>(readFileSync(manifestPath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  if (rows.length === 0) throw new Error(`${manifestPath} has no rows`);
  const missingColumn = ['file', ...requiredColumns].find((column) => !(column in rows[0]));
  if (missingColumn) throw new Error(`${manifestPath} has no column named ${missingColumn}`);

  return rows.map((row) => {
    const path = join(directory, row.file);
    if (!existsSync(path)) throw new Error(`${manifestPath} lists ${row.file}, which does not exist`);
    return { ...row, path } as ManifestRow<Column>;
  });
}
