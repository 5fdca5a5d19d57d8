// Exports the iOS and Android bundles, and fails if one holds development code or is too large.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\.tsx?$/;
// The Hermes compiler is not published for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(process.cwd(), ''),
  );
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(
      `The ${platform} source map lists no file under src/; expected the app's files`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const byteCount = statSync(`${OUTPUT_DIRECTORY}/${bundlePath}`).size;
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} files, none for development`);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(
      `byteCount of the ${platform} bundle is ${byteCount}; expected at most ${MAX_BYTE_COUNT}`,
    );
  }
}

const flags = `--platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
execSync(`expo export ${flags} ${hasHermesCompiler ? '' : '--no-bytecode'}`, { stdio: 'inherit' });

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) checkBundle(platform, fileMetadata[platform].bundle);
