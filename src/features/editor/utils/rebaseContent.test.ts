import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { EMPTY_DETAILS } from '@/features/memories/schema';

import { rebaseContent } from './rebaseContent';

const [first, second, third] = ['first', 'second', 'third'].map((id) => ({
  id,
  role: 'extra',
  edits: NO_EDITS,
}));
const rotatedEdits = { ...NO_EDITS, rotation: 90 };

function rebaseImages({ before, edited, saved }) {
  const contents = [before, edited, saved].map((images) => ({ details: EMPTY_DETAILS, images }));
  return rebaseContent(...contents).images;
}

describe('rebaseContent', () => {
  it('takes the saved order when the draft changed no image', () => {
    const images = rebaseImages({
      before: [first, second],
      edited: [first, second],
      saved: [second, first],
    });

    expect(images).toEqual([second, first]);
  });

  it('keeps the images that each side added', () => {
    const images = rebaseImages({
      before: [first],
      edited: [first, second],
      saved: [first, third],
    });

    expect(images).toEqual([first, second, third]);
  });

  it('omits the images that either side removed', () => {
    const images = rebaseImages({
      before: [first, second, third],
      edited: [first, second],
      saved: [first, third],
    });

    expect(images).toEqual([first]);
  });

  it('combines the draft’s edits with a role that changed elsewhere', () => {
    const images = rebaseImages({
      before: [first],
      edited: [{ ...first, edits: rotatedEdits }],
      saved: [{ ...first, role: 'back' }],
    });

    expect(images).toEqual([{ ...first, role: 'back', edits: rotatedEdits }]);
  });
});
