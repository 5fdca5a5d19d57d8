// Copies the WebAssembly builds that the browser stand-ins load into the served directory.
import { cpSync } from 'node:fs';

const SOURCES_BY_DESTINATION = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sqlite/sqlite3.mjs': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  'sqlite/sqlite3.wasm': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'tesseract/worker.js': 'tesseract.js/dist/worker.min.js',
  'tesseract/core.wasm.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract/eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};

for (const [destination, source] of Object.entries(SOURCES_BY_DESTINATION)) {
  cpSync(
    new URL(`../node_modules/${source}`, import.meta.url),
    new URL(`public/vendor/${destination}`, import.meta.url),
  );
}
