import { parseMultistatus } from './parseMultistatus';

const XML = `<?xml version="1.0" encoding="utf-8"?>
<D:multistatus xmlns:D="DAV:" xmlns:lp1="DAV:">
  <D:response>
    <D:href>/records/</D:href>
    <D:propstat><D:prop><D:getcontentlength/></D:prop></D:propstat>
    <D:propstat><D:prop><lp1:resourcetype><D:collection/></lp1:resourcetype></D:prop></D:propstat>
  </D:response>
  <D:response>
    <D:href>https://example.com/records/first.json</D:href>
    <D:propstat><D:prop><lp1:getcontentlength type="int"> 12 </lp1:getcontentlength></D:prop></D:propstat>
  </D:response>
  <response xmlns="DAV:">
    <href>/records/second.json</href>
    <propstat><prop><resourcetype /><getcontentlength /></prop></propstat>
  </response>
</D:multistatus>
`;

it('reads files whatever their namespace prefix, and skips collections', () => {
  expect(parseMultistatus(XML)).toEqual([
    { name: 'first.json', byteCount: 12 },
    { name: 'second.json', byteCount: null },
  ]);
});

it('rejects a truncated response', () => {
  expect(() => parseMultistatus(XML.slice(0, XML.indexOf('<response')))).toThrow('truncated');
});
