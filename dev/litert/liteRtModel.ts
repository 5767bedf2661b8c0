import { getGlobalLiteRtPromise, loadLiteRt, type LiteRt, Tensor } from '@litertjs/core';

import type { Model } from '@/recognition/inference/Model';

/** The runtime writes its start-up log, with a warning about the absent NPU, to the error stream. */
function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

function startRuntime(wasmDirectory: string): Promise<LiteRt> {
  // LiteRT.js passes the global `Module` to Emscripten as its settings, then clears it.
  Object.assign(globalThis, { Module: { printErr: printRuntimeError } });
  return loadLiteRt(wasmDirectory);
}

/** Compiles a model for the CPU. `source` is the URL or the contents of a .tflite file. */
export async function loadLiteRtModel(wasmDirectory: string, source: string | Uint8Array): Promise<Model> {
  const runtime = await (getGlobalLiteRtPromise() ?? startRuntime(wasmDirectory));
  const model = await runtime.loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape: inputShape }] = model.getInputDetails();
  const outputNames = model.getOutputDetails().map(({ name }) => name);

  return {
    async run(input) {
      // Tensors live in WebAssembly memory, which is not garbage collected.
      const inputTensor = new Tensor(input, inputShape);
      const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
      const outputs = outputTensors.map(
        (tensor, index) => [outputNames[index], tensor.toTypedArray() as Float32Array] as const,
      );
      outputTensors.forEach((tensor) => tensor.delete());
      return Object.fromEntries(outputs);
    },
  };
}
