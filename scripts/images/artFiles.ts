import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const ART_DIRECTORY = path.join(ASSETS_DIRECTORY, 'art');

/** Lists the drawings in `assets/art`, without the file extension. */
export async function listArtNames(): Promise<string[]> {
  const fileNames = await readdir(ART_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.svg')).map((name) => path.basename(name, '.svg'));
}

export function readArt(artName: string): Promise<string> {
  return readFile(path.join(ART_DIRECTORY, `${artName}.svg`), 'utf8');
}

/** Rasterizes `svg` at `width` pixels to `assetPath`, which is relative to `assets`. */
export async function writePng(svg: string, width: number, assetPath: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize({ width })
    .png({ palette: true })
    .toFile(path.join(ASSETS_DIRECTORY, assetPath));
}
