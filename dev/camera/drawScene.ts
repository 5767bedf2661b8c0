import { INK, LIGHT_COLORS, PAPER, TINTS } from '@/constants/colors';

import { type Person, type SceneId, SCENES } from './scenes';

interface Appearance {
  skinColor: string;
  shirtColor: string;
  hair: string;
  features: string;
}

const WIDTH = 360;
const HEIGHT = 480;

const APPEARANCES: Record<Person, Appearance> = {
  owner: {
    skinColor: '#F3C9A5',
    shirtColor: '#7F92D6',
    hair: `<path fill="#5A4034" d="M112 196q-16-62 30-82l-4-18 22 10q10-18 26-18l-2 16q78 0 64 92-14-14-18-38-22 14-48-2-20 18-50 8-4 20-20 32z"/>`,
    features: `<path stroke-width="11" d="M154 199v4M206 199v4"/><path fill="#F0705A" d="M164 230q16 4 32 0-2 20-16 20t-16-20z"/>`,
  },
  stranger: {
    skinColor: '#FBDDC7',
    shirtColor: LIGHT_COLORS.successFill,
    hair: `<g fill="#D9822B"><circle cx="180" cy="102" r="22"/><path d="M112 198q-10-86 68-86t68 86q-10-40-68-52-58 12-68 52z"/></g>`,
    features: `<g fill="${PAPER}"><circle cx="152" cy="200" r="20"/><circle cx="208" cy="200" r="20"/></g><path stroke-width="10" d="M152 200v2M208 200v2"/><path d="M172 198h16M166 240q16 6 30-4"/>`,
  },
};

function drawBedroom(wallColor: string): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${wallColor}" stroke="none"/>
    <g stroke-opacity=".22">
      <rect x="-10" y="62" width="92" height="104" rx="10" fill="${PAPER}"/>
      <circle cx="48" cy="128" r="20" fill="${LIGHT_COLORS.primary}" stroke="none"/>
      <path d="M28 64v100M0 112h80"/>
      <path fill="${TINTS.stone}" d="M-10 262q190-56 380 0v230H-10z"/>
      <path fill="${PAPER}" d="M56 286q124-26 248 0 14 48 0 96H56q-14-48 0-96z"/>
      <path fill="${TINTS.yellow}" d="M-10 384q90-30 190-12t190-6v126H-10z"/>
    </g>`;
}

function drawPerson({ skinColor, shirtColor, hair, features }: Appearance): string {
  return `<path fill="${shirtColor}" d="M62 490q-6-188 96-196h44q102 8 96 196z"/>
    <path fill="${skinColor}" d="M160 258v38l20 28 20-28v-38z"/>
    <path fill="${PAPER}" d="M158 290l22 34-28 14-16-40zM202 290l-22 34 28 14 16-40z"/>
    <path d="M180 324v166"/>
    <path stroke="${PAPER}" stroke-width="9" d="M194 366v1M194 408v1M194 450v1"/>
    <g fill="${skinColor}">
      <circle cx="114" cy="206" r="13"/><circle cx="246" cy="206" r="13"/>
      <ellipse cx="180" cy="196" rx="66" ry="76"/>
    </g>
    <path stroke="#FFB3A7" stroke-width="14" d="M136 227h8M216 227h8"/>
    <path d="M177 216q3 3 7 0"/>${hair}${features}`;
}

function drawVSign({ skinColor, shirtColor }: Appearance): string {
  return `<path fill="${shirtColor}" d="M272 296h50l12 194h-84z"/>
    <g fill="${skinColor}">
      <path d="M278 294q-14-20-6-52l-10-56c-3-17 17-20 20-4l10 46 12-47c4-16 23-11 20 5l-10 52q16 2 14 20t-12 36z"/>
      <path d="M298 244v16q8 8 15 0v-18M313 260q8 6 14-2" fill="none"/>
      <path d="M271 254l26 4c12 3 9 17-2 16l-12-1"/>
    </g>
    <rect x="268" y="290" width="58" height="18" rx="7" fill="${PAPER}"/>`;
}

function drawForeground(sceneId: SceneId): string {
  const { person, vSignCount } = SCENES[sceneId];
  if (!person) return '';

  const hand = drawVSign(APPEARANCES[person]);
  const hands = [hand, `<g transform="matrix(-1 0 0 1 ${WIDTH} 0)">${hand}</g>`];
  return drawPerson(APPEARANCES[person]) + hands.slice(0, vSignCount).join('');
}

/** Returns the scene as the data URI of a 3:4 SVG image. */
export function drawScene(sceneId: SceneId, wallColor = TINTS.blue): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH * 2}" height="${HEIGHT * 2}"
    viewBox="0 0 ${WIDTH} ${HEIGHT}" fill="none" stroke="${INK}" stroke-width="3.5" stroke-linecap="round"
    stroke-linejoin="round">${drawBedroom(wallColor)}${drawForeground(sceneId)}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
