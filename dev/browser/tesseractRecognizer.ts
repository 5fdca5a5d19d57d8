import { once } from 'es-toolkit';
import { createWorker, OEM, PSM } from 'tesseract.js';

import type { Recognizer } from '@/lib/services/types';

// Tesseract reads artwork as stray characters, which it gives a low confidence.
const MIN_LINE_CONFIDENCE = 60;

const loadWorker = once(async () => {
  const vendorUrl = `${window.location.origin}/vendor/tesseract`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/worker.js`,
    corePath: `${vendorUrl}/core.wasm.js`,
    langPath: vendorUrl,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
});

export const tesseractRecognizer: Recognizer = {
  async recognizeText(imageUri) {
    const worker = await loadWorker();
    const { data } = await worker.recognize(imageUri, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter(({ confidence, text }) => confidence >= MIN_LINE_CONFIDENCE && /\w{3}/.test(text))
      .map(({ text }) => text.trim())
      .join('\n');
  },
};
