const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

// Background work can outlive a test, so temporary files are removed only when the run ends.
module.exports = function createRunDirectory() {
  const runDirectory = mkdtempSync(join(tmpdir(), 'keepsake-jest-'));
  process.env.TMPDIR = runDirectory;
  process.on('exit', () => rmSync(runDirectory, { recursive: true, force: true }));
};
