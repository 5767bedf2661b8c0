import sharp, { type Sharp } from 'sharp';

import type { Point } from '@/recognition/image/geometry';

import { buildHandLandmarks, type HandShape } from './handLandmarks';

const WIDTH = 640;
const HEIGHT = 480;
const THUMB_BASE = 1;
const KNUCKLES = [5, 9, 13, 17];

/** Rounds a flat shape with light and shade, without which the hand model misreads the fingers. */
const SHADING_FILTER = `<filter id="shading"><feGaussianBlur in="SourceAlpha" stdDeviation="5"/>
  <feDiffuseLighting surfaceScale="12"><feDistantLight azimuth="305" elevation="55"/></feDiffuseLighting>
  <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/></filter>`;

const APPEARANCES = {
  owner: {
    skin: '#e3b08c',
    shadow: '#b57d5c',
    hair: '#3a2718',
    lips: '#b5615a',
    faceWidth: 72,
    mouthY: 52,
    eyeX: 33,
    noseScale: 0.9,
  },
  stranger: {
    skin: '#8a5a3c',
    shadow: '#54331f',
    hair: '#b8b8b8',
    lips: '#57292a',
    faceWidth: 82,
    mouthY: 70,
    eyeX: 27,
    noseScale: 1.6,
  },
};

type Appearance = (typeof APPEARANCES)['owner'];

export interface Portrait {
  person?: keyof typeof APPEARANCES;
  /** The first is drawn on the right and the second, mirrored, on the left. */
  hands?: HandShape[];
}

function drawFace({ skin, shadow, hair, lips, faceWidth, mouthY, eyeX, noseScale }: Appearance) {
  const drawEye = (x: number) => `<g transform="translate(${x} -14)">
    <ellipse rx="21" ry="12" fill="${shadow}" opacity="0.5"/><ellipse rx="14" ry="6.5" fill="#eee"/>
    <circle r="6.5" fill="#2b1a10"/><path d="M-15 0Q0 -13 15 0" stroke="#2b1a10" stroke-width="2" fill="none"/>
    <path d="M-19 -15Q0 -26 19 -15" stroke="${hair}" stroke-width="6" fill="none"/></g>`;
  return `<g transform="translate(320 210)">
    <rect x="-36" y="60" width="72" height="90" fill="${shadow}"/><ellipse cy="260" rx="140" ry="135" fill="#35608a"/>
    <ellipse cy="-32" rx="${faceWidth + 10}" ry="92" fill="${hair}"/><ellipse cy="6" rx="${faceWidth}" ry="96" fill="${skin}"/>
    ${drawEye(-eyeX)}${drawEye(eyeX)}
    <path transform="scale(${noseScale})" d="M-6 -6L-14 26Q0 36 14 26" stroke="${shadow}" stroke-width="5" fill="none"/>
    <ellipse cy="${mouthY + 4}" rx="25" ry="9" fill="${lips}"/><path d="M-26 ${mouthY + 3}h52" stroke="#401818" stroke-width="2"/></g>`;
}

function drawHand(shape: HandShape, { skin, shadow }: Appearance) {
  const landmarks = buildHandLandmarks(shape, { center: { x: 510, y: 340 }, size: 95 });
  const formatPoints = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');
  const drawLine = (points: Point[], color: string, width: number) =>
    `<polyline points="${formatPoints(points)}" stroke="${color}" stroke-width="${width}"/>`;
  // The outline skips the first segment, so that the digit merges into the palm.
  const drawDigit = (baseIndex: number) =>
    drawLine(landmarks.slice(baseIndex + 1, baseIndex + 4), shadow, 26) +
    drawLine(landmarks.slice(baseIndex, baseIndex + 4), skin, 21);
  const palmPoints = formatPoints(
    [0, THUMB_BASE, THUMB_BASE + 1, ...KNUCKLES].map((index) => landmarks[index]),
  );
  return `<g filter="url(#shading)" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M515 340L522 480" stroke="${skin}" stroke-width="58"/>
    <polygon points="${palmPoints} 540,320" fill="${skin}" stroke="${skin}" stroke-width="22"/>
    ${[...KNUCKLES, THUMB_BASE].map(drawDigit).join('')}</g>`;
}

/** Returns a drawn person, realistic enough for the real models. */
export function drawPortrait({ person = 'owner', hands = [] }: Portrait = {}): Sharp {
  const appearance = APPEARANCES[person];
  const [rightHand = '', leftHand = ''] = hands.map((shape) => drawHand(shape, appearance));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${SHADING_FILTER}<rect width="100%" height="100%" fill="#d5d8d6"/>${drawFace(appearance)}${rightHand}
    <g transform="translate(${WIDTH} 0) scale(-1 1)">${leftHand}</g></svg>`;
  return sharp(Buffer.from(svg)).blur(1.2);
}
