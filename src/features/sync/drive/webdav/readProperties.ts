import type { CloudFile } from '../types';
import type { WebDavConnection } from './createWebDavConnection';
import { parseMultistatus } from './parseMultistatus';

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<d:propfind xmlns:d="DAV:"><d:prop><d:resourcetype/><d:getcontentlength/></d:prop></d:propfind>';

/** Returns the file at `url` for depth 0, or the files of that collection for depth 1. */
export async function readProperties(
  connection: WebDavConnection,
  url: string,
  depth: 0 | 1,
): Promise<CloudFile[]> {
  const { text } = await connection.sendRequest('PROPFIND', url, {
    headers: { Depth: String(depth), 'Content-Type': 'application/xml; charset=utf-8' },
    body: PROPFIND_BODY,
  });
  return parseMultistatus(text);
}
