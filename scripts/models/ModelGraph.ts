/** Batch size (for a filter, output channel count), height, width and channel count. */
type Shape = readonly number[];

export interface GraphTensor {
  name: string;
  shape: Shape;
  /** Present for constants. */
  values?: Float32Array | Int32Array;
}

export type Activation = 'none' | 'relu';
export type Padding = 'same' | 'valid';

export type Operation =
  | { type: 'add'; activation: Activation }
  | { type: 'averagePool' | 'maxPool'; kernelSize: number; stride: number }
  | { type: 'convolution'; activation: Activation; padding: Padding; stride: number }
  | { type: 'pad' };

export interface GraphOperator {
  operation: Operation;
  inputs: readonly GraphTensor[];
  output: GraphTensor;
}

type OptionsOf<Type> = Omit<Operation & { type: Type }, 'type'>;

function countWindows(inputSize: number, kernelSize: number, stride: number): number {
  return Math.floor((inputSize - kernelSize) / stride) + 1;
}

/** Builds a network over square images. Each `add` method returns the tensor that it creates. */
export class ModelGraph {
  readonly tensors: GraphTensor[] = [];
  /** In execution order. */
  readonly operators: GraphOperator[] = [];

  addTensor(shape: Shape, values?: GraphTensor['values']): GraphTensor {
    const tensor = { name: `tensor_${this.tensors.length}`, shape, values };
    this.tensors.push(tensor);
    return tensor;
  }

  addConvolution(
    input: GraphTensor,
    filter: GraphTensor,
    bias: GraphTensor,
    options: OptionsOf<'convolution'>,
  ): GraphTensor {
    const [, inputSize] = input.shape;
    const [channelCount, kernelSize] = filter.shape;
    const size =
      options.padding === 'same'
        ? Math.ceil(inputSize / options.stride)
        : countWindows(inputSize, kernelSize, options.stride);
    return this.addOperator(
      { type: 'convolution', ...options },
      [input, filter, bias],
      [1, size, size, channelCount],
    );
  }

  addPooling(
    type: 'averagePool' | 'maxPool',
    input: GraphTensor,
    options: OptionsOf<'maxPool'>,
  ): GraphTensor {
    const [, inputSize, , channelCount] = input.shape;
    const size = countWindows(inputSize, options.kernelSize, options.stride);
    return this.addOperator({ type, ...options }, [input], [1, size, size, channelCount]);
  }

  /** Where the shapes differ, zeros are appended to the shorter axis. */
  addSum(first: GraphTensor, second: GraphTensor, activation: Activation): GraphTensor {
    const shape = first.shape.map((size, axis) => Math.max(size, second.shape[axis]));
    return this.addOperator(
      { type: 'add', activation },
      [this.addPadding(first, shape), this.addPadding(second, shape)],
      shape,
    );
  }

  private addPadding(input: GraphTensor, shape: Shape): GraphTensor {
    const amounts = Int32Array.from(shape.flatMap((size, axis) => [0, size - input.shape[axis]]));
    if (amounts.every((amount) => amount === 0)) return input;
    return this.addOperator({ type: 'pad' }, [input, this.addTensor([shape.length, 2], amounts)], shape);
  }

  private addOperator(operation: Operation, inputs: GraphTensor[], outputShape: Shape): GraphTensor {
    const output = this.addTensor(outputShape);
    this.operators.push({ operation, inputs, output });
    return output;
  }
}
