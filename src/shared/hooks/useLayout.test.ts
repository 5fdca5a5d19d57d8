import { renderHook } from '@testing-library/react-native';

import { setWindow } from '@test/screens/setWindow';

import { useLayout } from './useLayout';

function getLayout(window) {
  setWindow(window);
  return renderHook(useLayout).result.current;
}

it('does not treat a phone in landscape as a tablet', () => {
  expect(getLayout({ width: 932, height: 430 }).isTablet).toBe(false);
});

it('does not treat a narrow window on a tablet as a tablet', () => {
  expect(getLayout({ width: 375, height: 820 }).isTablet).toBe(false);
});

it.each([320, 390, 440])('gives a phone of %i points 2 columns', (width) => {
  expect(getLayout({ width }).getColumnCount(width)).toBe(2);
});

it('gives a tablet 4 to 6 columns at any pane width', () => {
  const { getColumnCount } = getLayout({ width: 1366, height: 1024 });
  expect([424, 750, 1024, 1366].map(getColumnCount)).toEqual([4, 4, 5, 6]);
});
