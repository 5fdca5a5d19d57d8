import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** CanvasKit must be loaded before any module imports Skia, so the app is imported afterwards. */
export async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => '/vendor/canvaskit.wasm' });
  await import('./browserEntry');
}
