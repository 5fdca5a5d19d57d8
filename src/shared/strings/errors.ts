export const errorStrings = {
  title: 'That didn’t work',
  ok: 'OK',
  diskFull: 'Not enough space on this device',
  unexpected: 'Something unexpected got in the way. Please try again.',
};
