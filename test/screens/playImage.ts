import { act, fireEvent, screen } from '@testing-library/react-native';

/** Reports that the image of `title` has loaded, then lets `durationMs` of playback pass. */
export async function playImage(title: string, durationMs: number): Promise<void> {
  const image = await screen.findByLabelText(title);
  jest.useFakeTimers();
  fireEvent(image, 'load', { nativeEvent: {} });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  jest.useRealTimers();
}
