export const exampleMemory = {
  details: {
    title: 'Garden card for my 40th',
    occasion: 'Birthday',
    memoryDate: '2024-06-14',
    senders: ['Margaret Hartwell', 'Arthur Hartwell'],
    recipients: ['Clara Moreno'],
    tags: ['flowers', 'handwritten', 'milestone'],
    notes:
      'Came with a twist of sweet pea seeds from Mum’s garden. They now grow along our back fence.',
    treasured: true,
  },
  imageTexts: {
    front: ['Happy', 'Birthday', 'ANOTHER YEAR IN BLOOM'].join('\n'),
    inside: [
      'May your year be full of',
      'sunshine and growing things',
      '14th June 2024',
      'Dearest Clara,',
      'Forty! It seems only yesterday you',
      'were planting buttons in my garden',
      'to see if they would grow.',
      'The sweet peas came out this week,',
      'just in time for you, as always.',
      'We are so very proud of you.',
      'All our love,',
      'Mum & Dad xx',
    ].join('\n'),
    back: [
      'P.S. Seeds in the envelope.',
      'Sow them in October!',
      'The June Border',
      'from a watercolour by Hester Quillfeather',
      'THIMBLE & SORREL PRESS',
      'Printed on cotton paper · No. 114',
    ].join('\n'),
  },
};
