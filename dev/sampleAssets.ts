import { getAssetUri } from '@/platform/getAssetUri';

const sampleContext = require.context('./samples', false, /\.jpg$/);

export function listSampleFileNames(): string[] {
  return sampleContext.keys().map((key) => key.replace('./', ''));
}

export function getSampleUri(fileName: string): Promise<string> {
  return getAssetUri(sampleContext(`./${fileName}`));
}
