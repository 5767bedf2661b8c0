import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { INK, LIGHT_COLORS } from '@/constants/colors';

import { readArt } from './artFiles';

interface Circle {
  x: number;
  y: number;
  diameter: number;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const ICON_SIZE_PX = 1024;
const NOTIFICATION_ICON_SIZE_PX = 96;

// Coordinates are in the units of app-icon.svg, which is 200 by 200.

/** Encloses the head and the paw. */
const SAFE_ZONE: Circle = { x: 101, y: 112, diameter: 194 };
/** Android shows at most 72 dp of a 108 dp adaptive icon, and always shows the central 66 dp. */
const ADAPTIVE_CANVAS: Circle = { ...SAFE_ZONE, diameter: (SAFE_ZONE.diameter * 108) / 66 };
const SPLASH_DISC: Circle = { ...SAFE_ZONE, diameter: 224 };
const DISC_BORDER_WIDTH = 7;
const HEAD_BOUNDS: Circle = { x: 81.5, y: 106, diameter: 148 };

/** The drawing ends just below the square icon, so this continues the body to the edge of a larger canvas. */
const BODY_EXTENSION = `<path fill="${INK}" d="M22.4 197H167Q158 220 158 280H12Z"/>`;

const FIRST_GROUP = /<g .*?<\/g>/;
const SVG_TAGS_AND_BACKGROUND = /<svg [^>]*><path [^>]*\/>|<\/svg>/g;

/** Exports the launcher, notification and splash images from app-icon.svg to `assets/icons`. */
export async function buildIcons(): Promise<void> {
  const iconSvg = await readArt('app-icon');
  const figure = iconSvg.replace(SVG_TAGS_AND_BACKGROUND, '') + BODY_EXTENSION;
  const head = FIRST_GROUP.exec(iconSvg)?.[0];
  if (!head) throw new Error('app-icon.svg has no <g> element; expected the head as its first group');

  const images = {
    // The App Store rejects an icon that has an alpha channel.
    icon: rasterizeSvg(iconSvg).flatten(),
    'adaptive-foreground': rasterizeSvg(createSvg(figure, ADAPTIVE_CANVAS)),
    'adaptive-monochrome': rasterizeSvg(createSvg(createInkMask(figure), ADAPTIVE_CANVAS)),
    notification: rasterizeSvg(createSvg(createInkMask(head), HEAD_BOUNDS), NOTIFICATION_ICON_SIZE_PX),
    splash: rasterizeSvg(createSvg(clipToDisc(figure, SPLASH_DISC), SPLASH_DISC)),
  };
  for (const [name, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

function rasterizeSvg(svg: string, sizePx = ICON_SIZE_PX): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

/** The view box is the square around `circle`. */
function createSvg(content: string, { x, y, diameter }: Circle): string {
  const viewBox = [x - diameter / 2, y - diameter / 2, diameter, diameter].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

/** Makes the ink white and every other colour transparent. Android tints these icons by their alpha. */
function createInkMask(content: string): string {
  const luminance = content.replace(/fill="(#\w+)"/g, (_attribute, color: string) =>
    color.toUpperCase() === INK ? 'fill="white"' : 'fill="black"',
  );
  return `<mask id="ink">${luminance}</mask><circle r="1000" fill="white" mask="url(#ink)"/>`;
}

/** The disc's border separates the black body from a dark splash screen. */
function clipToDisc(content: string, { x, y, diameter }: Circle): string {
  const circle = `cx="${x}" cy="${y}" r="${(diameter - DISC_BORDER_WIDTH) / 2}"`;
  return `
    <clipPath id="disc"><circle ${circle}/></clipPath>
    <circle ${circle} fill="${LIGHT_COLORS.primary}"/>
    <g clip-path="url(#disc)">${content}</g>
    <circle ${circle} fill="none" stroke="${LIGHT_COLORS.primary}" stroke-width="${DISC_BORDER_WIDTH}"/>`;
}
