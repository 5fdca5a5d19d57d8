import { commonStrings } from './common';

export const imageEditorStrings = {
  title: 'Edit images',
  tools: { crop: 'Crop', rotate: 'Rotate', adjust: 'Adjust', role: 'Side' },
  rotateHint: 'Turns the image 90° clockwise',
  previewErrorTitle: 'This image didn’t open',
  formatPreviewLabel: (isCropped: boolean, rotation: number): string =>
    `${isCropped ? 'Cropped' : 'Whole'} image${rotation === 0 ? '' : `, rotated ${rotation}°`}`,

  emptyTitle: 'No images yet',
  emptyMessage: 'A memory needs at least one photo of the keepsake.',
  addImages: 'Add images',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  formatImageCount: (count: number, limit: number): string =>
    `${commonStrings.formatPosition(count, limit)} images`,

  crop: {
    edges: 'Edges',
    free: 'Free',
    ratio: 'Ratio',
    reset: 'Reset crop',
    edgesNotFound: 'The edges weren’t clear. Drag each corner to the paper.',
    ratioTitle: 'Crop to a shape',
    portrait: 'Portrait',
    landscape: 'Landscape',
    formatRatio: (name: string): string => `Ratio, ${name}`,
    handles: {
      frame: 'Crop area',
      top: 'Top edge',
      right: 'Right edge',
      bottom: 'Bottom edge',
      left: 'Left edge',
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomRight: 'Bottom right corner',
      bottomLeft: 'Bottom left corner',
    },
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveLeft: 'Move left',
    moveRight: 'Move right',
    formatHandlePosition: (xPercent: number, yPercent: number): string =>
      `${xPercent}% across, ${yPercent}% down`,
  },

  adjust: {
    names: { brightness: 'Brightness', contrast: 'Contrast', warmth: 'Warmth' },
    formatValue: (value: number): string =>
      value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`,
    formatReset: (name: string): string => `Reset ${name.toLowerCase()}`,
  },

  roleHint: 'The first front is the cover. Hold and drag an image below to reorder.',

  deleteImage: {
    title: 'Delete this image?',
    message: 'The memory’s other images stay.',
    confirmLabel: commonStrings.delete,
  },
  deleteMemory: {
    title: 'Delete the whole memory?',
    message: 'This is its only image, so its details will be deleted too. This can’t be undone.',
    confirmLabel: 'Delete memory',
  },
};
