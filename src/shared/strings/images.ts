import { commonStrings } from './common';

function formatPhotoName(fileName: string | null): string {
  return fileName ? `“${fileName}”` : 'This photo';
}

export const imageStrings = {
  notDownloaded: 'Not downloaded yet',
  unavailable: 'Image unavailable',
  originalMissing: 'This photo isn’t on this device. It may still be on its way from your cloud.',
  originalUnreadable: 'This device can’t open this photo.',
  originalDamaged: 'A photo arrived incomplete or damaged.',
  formatImageLabel: (
    role: keyof typeof commonStrings.roles,
    position: number,
    count: number,
  ): string =>
    `${commonStrings.roles[role]}, image ${commonStrings.formatPosition(position, count)}`,
  formatUnreadable: (fileName: string | null): string =>
    `${formatPhotoName(fileName)} couldn’t be opened. It may be damaged, or not a photo.`,
  formatUnsupported: (fileName: string | null, formatName: string): string =>
    `${formatPhotoName(fileName)} is in ${formatName} format, which this device couldn’t open. Try a JPEG or PNG copy.`,
  formatTooManyBytes: (fileName: string | null, maxMegabytes: number): string =>
    `${formatPhotoName(fileName)} is too large. A photo can be up to ${maxMegabytes} MB.`,
  formatTooManyPixels: (fileName: string | null, maxMegapixels: number): string =>
    `${formatPhotoName(fileName)} is too large. A photo can be up to ${maxMegapixels} megapixels.`,
};
