import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import type { Model, ModelName } from '@/recognition/inference/Model';
import { getModelPath } from '@/scripts/models/modelPath';

import { loadLiteRtModel } from './liteRtModel';

const WASM_DIRECTORY = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

/** Evaluates the Emscripten loader, a classic script that needs CommonJS variables when it runs in Node. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(source, ['require', '__dirname']) as (
    ...values: unknown[]
  ) => unknown;
  Object.assign(globalThis, { ModuleFactory: evaluateScript(require, WASM_DIRECTORY) });
}

export async function loadNodeModel(name: ModelName): Promise<Model> {
  // LiteRT.js supports only browsers and web workers, so Node presents a worker's globals.
  Object.assign(globalThis, { self: globalThis, importScripts });
  // It also asks for a WebGPU device, which the CPU runtime never uses, and warns when there is none.
  const originalWarn = console.warn;
  console.warn = () => undefined;
  try {
    return await loadLiteRtModel(WASM_DIRECTORY, new Uint8Array(readFileSync(getModelPath(name))));
  } finally {
    console.warn = originalWarn;
  }
}
