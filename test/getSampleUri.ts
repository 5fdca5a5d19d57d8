import { pathToFileURL } from 'node:url';

/** `fileName` is relative to dev/samples, such as `photos/birthday-garden-front.jpg`. */
export function getSampleUri(fileName: string): string {
  return pathToFileURL(`dev/samples/${fileName}`).href;
}
