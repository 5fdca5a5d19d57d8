import { screen } from '@testing-library/react-native';

/** Lists the texts on screen that match `pattern`, in reading order. */
export function listVisibleTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}
