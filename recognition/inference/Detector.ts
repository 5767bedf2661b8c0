import { getDistance, getRegionPoint, type Point, type Region } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import type { Model } from './Model';
import { type InputFormat, RegionModel } from './RegionModel';

/** A box is its center's x and y, its width and its height, followed by each keypoint's x and y. */
const BOX_VALUE_COUNT = 4;

/** Two boxes show one object when their centers lie within this fraction of the smaller one's side. */
const MERGE_DISTANCE = 0.5;

export interface DetectorConfig {
  input: InputFormat;
  anchorGrids: readonly { cellsPerAxis: number; anchorsPerCell: number }[];
  boxOutputName: string;
  logitOutputName: string;
  minScore: number;
}

/** In image pixels. */
export interface Detection {
  /** From 0 to 1. */
  score: number;
  center: Point;
  size: number;
  keypoints: Point[];
}

/** Returns each anchor's offset from the input's center, in side lengths, in the model's output order. */
function createAnchors(grids: DetectorConfig['anchorGrids']): Point[] {
  return grids.flatMap(({ cellsPerAxis, anchorsPerCell }) =>
    Array.from({ length: cellsPerAxis * cellsPerAxis * anchorsPerCell }, (_, anchorIndex) => {
      const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
      return {
        x: ((cellIndex % cellsPerAxis) + 0.5) / cellsPerAxis - 0.5,
        y: (Math.floor(cellIndex / cellsPerAxis) + 0.5) / cellsPerAxis - 0.5,
      };
    }),
  );
}

/** Returns the score-weighted mean of a cluster, with the score of its first detection. */
function averageDetections(cluster: Detection[]): Detection {
  const scoreSum = cluster.reduce((sum, { score }) => sum + score, 0);
  const averageValue = (getValue: (detection: Detection) => number): number =>
    cluster.reduce((sum, detection) => sum + detection.score * getValue(detection), 0) / scoreSum;
  const averagePoint = (getPoint: (detection: Detection) => Point): Point => ({
    x: averageValue((detection) => getPoint(detection).x),
    y: averageValue((detection) => getPoint(detection).y),
  });
  return {
    score: cluster[0].score,
    center: averagePoint(({ center }) => center),
    size: averageValue(({ size }) => size),
    keypoints: cluster[0].keypoints.map((_, index) => averagePoint(({ keypoints }) => keypoints[index])),
  };
}

type Box = Pick<Detection, 'center' | 'size'>;

export function isSameObject(first: Box, second: Box): boolean {
  return getDistance(first.center, second.center) < MERGE_DISTANCE * Math.min(first.size, second.size);
}

/** Groups the detections of each object. Clusters and their members are in descending order of score. */
export function clusterDetections(detections: readonly Detection[]): Detection[][] {
  const clusters: Detection[][] = [];
  for (const detection of [...detections].sort((first, second) => second.score - first.score)) {
    const cluster = clusters.find(([best]) => isSameObject(best, detection));
    if (cluster) cluster.push(detection);
    else clusters.push([detection]);
  }
  return clusters;
}

/** Runs and decodes a MediaPipe single-shot detector. */
export class Detector {
  private readonly model: RegionModel;
  private readonly anchors: Point[];

  constructor(
    model: Model,
    private readonly config: DetectorConfig,
  ) {
    this.model = new RegionModel(model, config.input);
    this.anchors = createAnchors(config.anchorGrids);
  }

  /** Returns one detection per object in `region`, in descending order of score. */
  async detectObjects(image: RgbaImage, region: Region): Promise<Detection[]> {
    const { boxOutputName, logitOutputName, minScore } = this.config;
    const { [boxOutputName]: boxes, [logitOutputName]: logits } = await this.model.run(image, region);
    const boxStride = boxes.length / logits.length;

    const detections: Detection[] = [];
    for (let index = 0; index < logits.length; index++) {
      const score = 1 / (1 + Math.exp(-logits[index]));
      if (score < minScore) continue;
      const box = boxes.subarray(index * boxStride, (index + 1) * boxStride);
      detections.push({ score, ...this.decodeBox(box, this.anchors[index], region) });
    }
    return clusterDetections(detections).map(averageDetections);
  }

  /** `box` is in input pixels, relative to `anchor`. */
  private decodeBox(box: Float32Array, anchor: Point, region: Region): Omit<Detection, 'score'> {
    const inputSize = this.config.input.size;
    const decodePoint = (offset: number): Point =>
      getRegionPoint(region, anchor.x + box[offset] / inputSize, anchor.y + box[offset + 1] / inputSize);
    const keypointCount = (box.length - BOX_VALUE_COUNT) / 2;
    return {
      center: decodePoint(0),
      size: (box[2] / inputSize) * region.size,
      keypoints: Array.from({ length: keypointCount }, (_, index) =>
        decodePoint(BOX_VALUE_COUNT + 2 * index),
      ),
    };
  }
}
