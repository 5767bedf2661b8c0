import type { RgbaImage } from './RgbaImage';

export const QUARTER_TURN = Math.PI / 2;

/** In pixels, from the image's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** A rotated square. It may extend beyond the image. */
export interface Region {
  center: Point;
  /** Side length in pixels. */
  size: number;
  /** Clockwise, in radians. */
  rotation: number;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the clockwise angle from the x axis, in radians. */
export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns the angle between two directions, from 0 to π. */
export function getAngleBetween(first: number, second: number): number {
  return Math.acos(Math.cos(first - second));
}

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns the image point at an offset from the region's center, in side lengths along the region's axes. */
export function getRegionPoint({ center, size, rotation }: Region, offsetX: number, offsetY: number): Point {
  const cos = size * Math.cos(rotation);
  const sin = size * Math.sin(rotation);
  return { x: center.x + offsetX * cos - offsetY * sin, y: center.y + offsetX * sin + offsetY * cos };
}

/** Returns the smallest square with the given rotation that contains every point. */
export function getBoundingRegion(points: readonly Point[], rotation: number): Region {
  const cos = Math.cos(rotation);
  const sin = Math.sin(rotation);
  const xValues = points.map(({ x, y }) => x * cos + y * sin);
  const yValues = points.map(({ x, y }) => y * cos - x * sin);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const axes = { center: { x: 0, y: 0 }, size: 1, rotation };
  return {
    center: getRegionPoint(axes, (left + right) / 2, (top + bottom) / 2),
    size: Math.max(right - left, bottom - top),
    rotation,
  };
}

export function scaleRegion(region: Region, scale: number): Region {
  return { ...region, size: region.size * scale };
}

/** Returns the centered square whose side is the image's longer side. */
export function getImageRegion({ width, height }: RgbaImage, rotation = 0): Region {
  return { center: { x: width / 2, y: height / 2 }, size: Math.max(width, height), rotation };
}
