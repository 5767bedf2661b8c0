import { cpSync } from 'node:fs';
import path from 'node:path';

// The dev server serves dev/public, so the browser loads the model runtime from /litert/.
cpSync(path.join(__dirname, '../node_modules/@litertjs/core/wasm'), path.join(__dirname, 'public/litert'), {
  recursive: true,
});
