// Field indices and enum values are those of tensorflow/lite/schema/schema.fbs.
import { Builder, type Offset } from 'flatbuffers';

import type { Activation, GraphOperator, GraphTensor, ModelGraph, Operation, Padding } from './ModelGraph';

const FILE_IDENTIFIER = 'TFL3';
const SCHEMA_VERSION = 3;
/** Every runtime implements the first version of each operator. */
const OPERATOR_VERSION = 1;
const BUFFER_ALIGNMENT_BYTES = 16;

const OPERATOR_CODES: Record<Operation['type'], number> = {
  add: 0,
  averagePool: 1,
  convolution: 3,
  maxPool: 17,
  pad: 34,
};
const OPTIONS_TYPES: Record<Operation['type'], number> = {
  add: 11,
  averagePool: 5,
  convolution: 1,
  maxPool: 5,
  pad: 22,
};
const ACTIVATION_CODES: Record<Activation, number> = { none: 0, relu: 1 };
const PADDING_CODES: Record<Padding, number> = { same: 0, valid: 1 };
const TENSOR_TYPES = { float32: 0, int32: 2 };

type Field = { int8: number } | { int32: number } | { offset: Offset };

/** A table's leading fields by their schema names, in schema order. */
type Table = Record<string, Field>;

function writeTable(builder: Builder, table: Table): Offset {
  const fields = Object.values(table);
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if ('int8' in field) builder.addFieldInt8(index, field.int8, null);
    else if ('int32' in field) builder.addFieldInt32(index, field.int32, null);
    else builder.addFieldOffset(index, field.offset, 0);
  });
  return builder.endObject();
}

/** A builder fills its buffer from the end, so vectors are written in reverse. */
function writeIntegers(builder: Builder, values: readonly number[]): Field {
  builder.startVector(4, values.length, 4);
  [...values].reverse().forEach((value) => builder.addInt32(value));
  return { offset: builder.endVector() };
}

function writeTables(builder: Builder, tables: Table[]): Field {
  const offsets = tables.map((table) => writeTable(builder, table));
  builder.startVector(4, offsets.length, 4);
  offsets.reverse().forEach((offset) => builder.addOffset(offset));
  return { offset: builder.endVector() };
}

function describeBuffer(builder: Builder, { values }: GraphTensor): Table {
  if (!values) return {};
  builder.prep(BUFFER_ALIGNMENT_BYTES, values.byteLength);
  return { data: { offset: builder.createByteVector(new Uint8Array(values.buffer)) } };
}

function describeOptions(operation: Operation): Table {
  switch (operation.type) {
    case 'add':
      return { fusedActivation: { int8: ACTIVATION_CODES[operation.activation] } };
    case 'averagePool':
    case 'maxPool':
      return {
        padding: { int8: PADDING_CODES.valid },
        strideWidth: { int32: operation.stride },
        strideHeight: { int32: operation.stride },
        filterWidth: { int32: operation.kernelSize },
        filterHeight: { int32: operation.kernelSize },
      };
    case 'convolution':
      return {
        padding: { int8: PADDING_CODES[operation.padding] },
        strideWidth: { int32: operation.stride },
        strideHeight: { int32: operation.stride },
        fusedActivation: { int8: ACTIVATION_CODES[operation.activation] },
      };
    case 'pad':
      return {};
  }
}

/** Returns the contents of a .tflite file that computes `output` from `input`. */
export function serializeModel(graph: ModelGraph, input: GraphTensor, output: GraphTensor): Uint8Array {
  const builder = new Builder();
  const writeTensorIndices = (tensors: readonly GraphTensor[]): Field =>
    writeIntegers(
      builder,
      tensors.map((tensor) => graph.tensors.indexOf(tensor)),
    );
  const describeTensor = ({ name, shape, values }: GraphTensor, index: number): Table => ({
    shape: writeIntegers(builder, shape),
    type: { int8: values instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.float32 },
    buffer: { int32: index + 1 },
    name: { offset: builder.createString(name) },
  });
  const describeOperator = (operator: GraphOperator): Table => ({
    opcodeIndex: { int32: Object.keys(OPERATOR_CODES).indexOf(operator.operation.type) },
    inputs: writeTensorIndices(operator.inputs),
    outputs: writeTensorIndices([operator.output]),
    builtinOptionsType: { int8: OPTIONS_TYPES[operator.operation.type] },
    builtinOptions: { offset: writeTable(builder, describeOptions(operator.operation)) },
  });

  // The format reserves buffer 0 as an empty sentinel.
  const buffers = [{}, ...graph.tensors.map((tensor) => describeBuffer(builder, tensor))];
  const operatorCodes = Object.values(OPERATOR_CODES).map((code) => ({
    deprecatedBuiltinCode: { int8: code },
    customCode: { offset: 0 },
    version: { int32: OPERATOR_VERSION },
    builtinCode: { int32: code },
  }));
  const subgraph = {
    tensors: writeTables(builder, graph.tensors.map(describeTensor)),
    inputs: writeTensorIndices([input]),
    outputs: writeTensorIndices([output]),
    operators: writeTables(builder, graph.operators.map(describeOperator)),
  };
  const model = writeTable(builder, {
    version: { int32: SCHEMA_VERSION },
    operatorCodes: writeTables(builder, operatorCodes),
    subgraphs: writeTables(builder, [subgraph]),
    description: { offset: 0 },
    buffers: writeTables(builder, buffers),
  });
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
