import { parseXML } from 'webdav';
import { z } from 'zod';

import { SyncError } from '../../SyncError';
import { splitPath } from '../cloudFiles';
import type { CloudFile } from '../types';
import type { WebDavConnection } from './createWebDavConnection';

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<d:propfind xmlns:d="DAV:"><d:prop><d:resourcetype/><d:getcontentlength/></d:prop></d:propfind>';

// An element with attributes is parsed as an object whose `text` is the content.
const contentLengthSchema = z
  .union([z.number(), z.object({ text: z.number() }).transform(({ text }) => text)])
  .nullable()
  .catch(null);

async function parseFiles(xml: string): Promise<CloudFile[]> {
  const { multistatus } = await parseXML(xml);
  return multistatus.response.flatMap(({ href, propstat }) => {
    if (!propstat || propstat.prop.resourcetype?.collection !== undefined) return [];
    // The app's own names need no percent-encoding, so `href` is not decoded.
    const { name } = splitPath(href);
    return { name, byteCount: contentLengthSchema.parse(propstat.prop.getcontentlength) };
  });
}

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
  try {
    return await parseFiles(text);
  } catch (cause) {
    throw new SyncError('notWebDav', `PROPFIND ${url} returned no multistatus`, { cause });
  }
}
