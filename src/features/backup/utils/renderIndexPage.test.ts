import { EMPTY_DETAILS } from '@/features/memories/schema';

import { renderIndexPage } from './renderIndexPage';

function createEntry(id, details = {}, fileName = 'front.jpg') {
  return {
    id,
    createdAt: 0,
    relativePath: '2019/card',
    details: { ...EMPTY_DETAILS, title: id, recognizedText: '', ...details },
    images: [{ role: 'front', originalName: fileName, displayedName: fileName }],
  };
}

describe('renderIndexPage', () => {
  it('escapes every text of the user', () => {
    const text = '"><img src=x onerror=alert(1)>';
    const details = {
      title: text,
      occasion: text,
      senders: [text],
      recipients: [text],
      tags: [text],
      notes: text,
      recognizedText: text,
    };

    const html = renderIndexPage([createEntry('card', details, text)], new Set());

    expect(html).not.toContain('<img src=x');
    expect(html.split('&quot;&gt;&lt;img')).toHaveLength(8);
  });

  it('keeps a path that looks like a URL relative', () => {
    const entry = { ...createEntry('card'), relativePath: 'javascript:alert(1)' };

    expect(renderIndexPage([entry], new Set())).toContain('href="javascript%3Aalert(1)/front.jpg"');
  });

  it('orders years from the newest, with undated memories last', () => {
    const entries = ['1978', null, '2019-03', '2019-11-02'].map((memoryDate) =>
      createEntry(`card ${memoryDate}`, { memoryDate }),
    );

    const html = renderIndexPage(entries, new Set());

    expect(html.match(/card [\w-]+/g)).toEqual([
      'card 2019-11-02',
      'card 2019-03',
      'card 1978',
      'card null',
    ]);
  });

  it('survives UTF-8 encoding when a title holds half an emoji', () => {
    const html = renderIndexPage([createEntry('card', { title: '🎂 \uD83C' })], new Set());

    expect(Buffer.from(html).toString()).toBe(html);
    expect(html).toContain('🎂');
  });
});
