import { formatByteCount } from './formatByteCount';

it.each([
  [0, '0 KB'],
  [999_700, '1 MB'],
  [6_140_000, '6.1 MB'],
  [84_400_000, '84 MB'],
  [31_000_000_000, '31 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
