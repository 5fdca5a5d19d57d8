import { EMPTY_DETAILS } from '../schema';
import { validateDetails } from './validateDetails';

const TODAY = '2024-06-14';

it('accepts every field at its limit', () => {
  const details = {
    ...EMPTY_DETAILS,
    title: ` ${'🎂'.repeat(120)} `,
    notes: 'x'.repeat(5000),
    senders: ['x'.repeat(80)],
    tags: ['x'.repeat(40)],
  };

  expect(validateDetails(details, TODAY)).toEqual({});
});

it.each([
  ['title', 'Give this memory a title', '   '],
  ['title', 'A title can have up to 120 characters', 'x'.repeat(121)],
  ['notes', 'Notes can have up to 5,000 characters', 'x'.repeat(5001)],
  ['senders', 'A name can have up to 80 characters', ['Ana', 'x'.repeat(81)]],
  ['recipients', 'Enter a name', [' ']],
  ['tags', 'A tag can have up to 40 characters', ['x'.repeat(41)]],
  ['occasion', 'Enter a name', ''],
])('reports at %s: %s', (field, message, value) => {
  expect(validateDetails({ [field]: value }, TODAY)).toEqual({ [field]: message });
});

it.each(['2024', '2024-06', '2024-06-14', '2024-02-29', '1882-02-14'])(
  'accepts the date %s',
  (memoryDate) => {
    expect(validateDetails({ memoryDate }, TODAY)).toEqual({});
  },
);

it.each(['2025', '2024-07', '2024-06-15'])('rejects the future date %s', (memoryDate) => {
  expect(validateDetails({ memoryDate }, TODAY)).toEqual({
    memoryDate: "Date can't be in the future",
  });
});

it.each(['', '0000', '2019-00', '2019-13', '2019-04-31', '1900-02-29', '2019-3', '2019-03-00'])(
  'rejects the impossible date "%s"',
  (memoryDate) => {
    expect(validateDetails({ memoryDate }, TODAY)).toEqual({
      memoryDate: 'That date doesn’t exist',
    });
  },
);
