import { listArtNames, readArt, writePng } from './artFiles';

/**
 * Pixel widths by the first word of a drawing's name. A frame is as wide as a saved photo, and the others
 * are three times the largest size, in points, at which the app shows them.
 */
const WIDTHS: Record<string, number> = { avatar: 384, frame: 1200, scene: 1020 };
const STICKER_WIDTH = 420;

/** The first path of an avatar is the tinted shape behind the panda. */
const FIRST_PATH = /<path [^>]*\/>/;

/** Exports every drawing except the app icon to `assets/images`. */
export async function buildIllustrations(): Promise<void> {
  for (const artName of await listArtNames()) {
    if (artName === 'app-icon') continue;

    const svg = await readArt(artName);
    const [kind] = artName.split('-');
    const exportedSvg = kind === 'avatar' ? svg.replace(FIRST_PATH, '') : svg;
    await writePng(exportedSvg, WIDTHS[kind] ?? STICKER_WIDTH, `images/${artName}.png`);
  }
  await buildAvatarBackdrop();
}

/** The backdrop is a separate image so that the app can tint it per alarm. */
async function buildAvatarBackdrop(): Promise<void> {
  const svg = await readArt('avatar-1-sprout');
  const backdropSvg = `${svg.slice(0, svg.indexOf('/>'))}/></svg>`;
  await writePng(backdropSvg, WIDTHS.avatar, 'images/avatar-backdrop.png');
}
