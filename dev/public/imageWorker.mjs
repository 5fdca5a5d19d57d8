async function encodeImage(bitmap, { cropRect, rotation, outputSize, format, quality }) {
  const source = cropRect ?? { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height };
  const rotatedSize =
    rotation % 180 === 0 ? source : { width: source.height, height: source.width };
  const { width, height } = outputSize ?? rotatedSize;

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.scale(width / rotatedSize.width, height / rotatedSize.height);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(
    bitmap,
    -source.originX - source.width / 2,
    -source.originY - source.height / 2,
  );

  return { blob: await canvas.convertToBlob({ type: `image/${format}`, quality }), width, height };
}

self.onmessage = async ({ data: { bitmap, transform }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await encodeImage(bitmap, transform) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  } finally {
    bitmap.close();
  }
};
