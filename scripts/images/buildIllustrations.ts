import { listArtNames, readArt, writePng } from './artFiles';

// Each width is three times the largest size, in points, at which the app shows the drawing.
const AVATAR_WIDTH = 384;
const SCENE_WIDTH = 1020;
const STICKER_WIDTH = 420;

/** The first path of an avatar is the tinted shape behind the panda. */
const FIRST_PATH = /<path [^>]*\/>/;

/** Exports every drawing except the app icon to `assets/images`. */
export async function buildIllustrations(): Promise<void> {
  for (const artName of await listArtNames()) {
    if (artName === 'app-icon') continue;

    const svg = await readArt(artName);
    const assetPath = `images/${artName}.png`;
    if (artName.startsWith('avatar-')) await writePng(svg.replace(FIRST_PATH, ''), AVATAR_WIDTH, assetPath);
    else await writePng(svg, artName.startsWith('scene-') ? SCENE_WIDTH : STICKER_WIDTH, assetPath);
  }
  await buildAvatarBackdrop();
}

/** The backdrop is a separate image so that the app can tint it per alarm. */
async function buildAvatarBackdrop(): Promise<void> {
  const svg = await readArt('avatar-1-sprout');
  const backdropSvg = `${svg.slice(0, svg.indexOf('/>'))}/></svg>`;
  await writePng(backdropSvg, AVATAR_WIDTH, 'images/avatar-backdrop.png');
}
