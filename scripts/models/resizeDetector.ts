// Field indices and the operator code are those of tensorflow/lite/schema/schema.fbs.
import { ByteBuffer } from 'flatbuffers';

const MODEL_FIELDS = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH_FIELDS = { tensors: 0, inputs: 1, operators: 3 };
const OPERATOR_FIELDS = { codeIndex: 0, inputs: 1, outputs: 2 };
const TENSOR_FIELDS = { shape: 0, bufferIndex: 2 };
const BUILTIN_CODE_FIELD = 0;
const BUFFER_DATA_FIELD = 0;
const RESIZE_BILINEAR_CODE = 23;

/** One table of a FlatBuffer. A vector that it returns is a view, so writing to it edits the file. */
class Table {
  constructor(
    private readonly file: ByteBuffer,
    private readonly position: number,
  ) {}

  readInt8(fieldIndex: number): number {
    return this.hasField(fieldIndex) ? this.file.readInt8(this.findField(fieldIndex)) : 0;
  }

  readInt32(fieldIndex: number): number {
    return this.hasField(fieldIndex) ? this.file.readInt32(this.findField(fieldIndex)) : 0;
  }

  readInt32Vector(fieldIndex: number, length = this.readVectorLength(fieldIndex)): Int32Array {
    return new Int32Array(this.file.bytes().buffer, this.file.__vector(this.findField(fieldIndex)), length);
  }

  readTables(fieldIndex: number): Table[] {
    const start = this.file.__vector(this.findField(fieldIndex));
    return Array.from(
      { length: this.readVectorLength(fieldIndex) },
      (_, index) => new Table(this.file, this.file.__indirect(start + index * Int32Array.BYTES_PER_ELEMENT)),
    );
  }

  private readVectorLength(fieldIndex: number): number {
    return this.file.__vector_len(this.findField(fieldIndex));
  }

  private hasField(fieldIndex: number): boolean {
    return this.findField(fieldIndex) !== this.position;
  }

  private findField(fieldIndex: number): number {
    // A vtable has a 4-byte header, then 2 bytes per field.
    return this.position + this.file.__offset(this.position, 4 + 2 * fieldIndex);
  }
}

/** `shape` is a feature map's (batch, height, width, channel) or an output's (batch, anchor, value). */
function scaleShape(shape: Int32Array, scale: number): void {
  const scaledAxes = shape.length === 4 ? [shape[1] * scale, shape[2] * scale] : [shape[1] * scale * scale];
  shape.set(scaledAxes.map(Math.round), 1);
}

/**
 * Returns a copy of a fully convolutional detector that takes a square of `inputSize` pixels. Only tensor
 * shapes change; the weights do not. The phone runtime cannot resize an input itself.
 */
export function resizeDetector(contents: Uint8Array, inputSize: number): Uint8Array {
  const file = new ByteBuffer(Uint8Array.from(contents));
  const model = new Table(file, file.__indirect(0));
  const [subgraph] = model.readTables(MODEL_FIELDS.subgraphs);
  const operatorCodes = model.readTables(MODEL_FIELDS.operatorCodes);
  const buffers = model.readTables(MODEL_FIELDS.buffers);
  const tensors = subgraph.readTables(SUBGRAPH_FIELDS.tensors);
  const getShape = (tensorIndex: number): Int32Array =>
    tensors[tensorIndex].readInt32Vector(TENSOR_FIELDS.shape);

  const [imageIndex] = subgraph.readInt32Vector(SUBGRAPH_FIELDS.inputs);
  const scale = inputSize / getShape(imageIndex)[1];
  const scaledIndices = new Set([imageIndex]);
  scaleShape(getShape(imageIndex), scale);

  for (const operator of subgraph.readTables(SUBGRAPH_FIELDS.operators)) {
    const inputIndices = operator.readInt32Vector(OPERATOR_FIELDS.inputs);
    // The other operators dequantize weights.
    if (!inputIndices.some((index) => scaledIndices.has(index))) continue;

    const [outputIndex] = operator.readInt32Vector(OPERATOR_FIELDS.outputs);
    scaledIndices.add(outputIndex);
    scaleShape(getShape(outputIndex), scale);

    const code = operatorCodes[operator.readInt32(OPERATOR_FIELDS.codeIndex)].readInt8(BUILTIN_CODE_FIELD);
    if (code === RESIZE_BILINEAR_CODE) {
      // Its second input is a constant that holds the output's height and width.
      const sizeBuffer = buffers[tensors[inputIndices[1]].readInt32(TENSOR_FIELDS.bufferIndex)];
      sizeBuffer.readInt32Vector(BUFFER_DATA_FIELD, 2).set(getShape(outputIndex).subarray(1, 3));
    }
  }
  return file.bytes();
}
