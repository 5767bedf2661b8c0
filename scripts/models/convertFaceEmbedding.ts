import { type Activation, type GraphTensor, ModelGraph } from './ModelGraph';
import type { Weight } from './packageFiles';
import { serializeModel } from './serializeModel';

const INPUT_SHAPE = [1, 150, 150, 3];

/** In execution order. A block with `down` in its name halves the resolution. */
const RESIDUAL_BLOCK_NAMES = [
  ...['conv32_1', 'conv32_2', 'conv32_3'],
  ...['conv64_down', 'conv64_1', 'conv64_2', 'conv64_3'],
  ...['conv128_down', 'conv128_1', 'conv128_2'],
  ...['conv256_down', 'conv256_1', 'conv256_2', 'conv256_down_out'],
];

/** Moves the output channel from the last axis to the first, multiplying each channel by its scale. */
function addFilter(graph: ModelGraph, { shape, values }: Weight, scales?: Float32Array): GraphTensor {
  const [height, width, inputChannelCount, outputChannelCount] = shape;
  const valuesPerChannel = height * width * inputChannelCount;
  const transposed = values.map((_, index) => {
    const channel = Math.floor(index / valuesPerChannel);
    return values[(index % valuesPerChannel) * outputChannelCount + channel] * (scales?.[channel] ?? 1);
  });
  return graph.addTensor([outputChannelCount, height, width, inputChannelCount], transposed);
}

/** Returns dlib's 29-layer face recognition ResNet as the contents of a .tflite file. */
export function convertFaceEmbedding(weights: Record<string, Weight>): Uint8Array {
  const graph = new ModelGraph();

  /** dlib follows each convolution with a per-channel scale and shift, which are folded into it here. */
  function addLayer(input: GraphTensor, name: string, stride: number, activation: Activation): GraphTensor {
    const scales = weights[`${name}/scale/weights`].values;
    const shifts = weights[`${name}/scale/biases`].values;
    const biases = weights[`${name}/conv/bias`].values.map(
      (bias, channel) => bias * scales[channel] + shifts[channel],
    );
    const filter = addFilter(graph, weights[`${name}/conv/filters`], scales);
    const padding = stride === 1 ? 'same' : 'valid';
    return graph.addConvolution(input, filter, graph.addTensor([biases.length], biases), {
      activation,
      padding,
      stride,
    });
  }

  function addResidualBlock(input: GraphTensor, name: string): GraphTensor {
    const stride = name.includes('down') ? 2 : 1;
    const hidden = addLayer(input, `${name}/conv1`, stride, 'relu');
    const residual = addLayer(hidden, `${name}/conv2`, 1, 'none');
    const shortcut = stride === 1 ? input : graph.addPooling('averagePool', input, { kernelSize: 2, stride });
    return graph.addSum(residual, shortcut, 'relu');
  }

  /** The final fully connected layer has no bias; on a 1×1 image it equals a convolution. */
  function addProjection(input: GraphTensor): GraphTensor {
    const [, embeddingLength] = weights.fc.shape;
    const filter = addFilter(graph, { shape: [1, 1, ...weights.fc.shape], values: weights.fc.values });
    const bias = graph.addTensor([embeddingLength], new Float32Array(embeddingLength));
    return graph.addConvolution(input, filter, bias, { activation: 'none', padding: 'valid', stride: 1 });
  }

  const image = graph.addTensor(INPUT_SHAPE);
  const stem = graph.addPooling('maxPool', addLayer(image, 'conv32_down', 2, 'relu'), {
    kernelSize: 3,
    stride: 2,
  });
  const features = RESIDUAL_BLOCK_NAMES.reduce(addResidualBlock, stem);
  const pooled = graph.addPooling('averagePool', features, { kernelSize: features.shape[1], stride: 1 });
  const embedding = addProjection(pooled);
  image.name = 'image';
  embedding.name = 'embedding';
  return serializeModel(graph, image, embedding);
}
