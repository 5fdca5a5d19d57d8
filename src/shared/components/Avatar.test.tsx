import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

it.each([
  ['Margaret Anne Hartwell', 'MH'],
  ['émile', 'É'],
  ['Mum & Dad', 'MD'],
  ['Rose (work)', 'RW'],
  ['奶奶', '奶'],
  ['🎅', '🎅'],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
