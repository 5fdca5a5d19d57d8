import { filter, parse, toContentString, type TNode } from 'txml/txml';

import { SyncError } from '../../SyncError';
import { splitPath } from '../cloudFiles';
import type { CloudFile } from '../types';

const ROOT_START_PATTERN = /<([\w.-]+:)?multistatus[\s>]/;
const ROOT_END_PATTERN = /<\/([\w.-]+:)?multistatus\s*>\s*$/;

// Servers choose their own namespace prefixes.
function findElements(nodes: TNode['children'], localName: string): TNode[] {
  return filter(nodes, ({ tagName }) => tagName.slice(tagName.indexOf(':') + 1) === localName);
}

function parseResponse({ children }: TNode): CloudFile[] {
  const isFile =
    findElements(children, 'prop').length > 0 && findElements(children, 'collection').length === 0;
  if (!isFile) return [];
  // The app's own names need no percent-encoding, so `href` is not decoded.
  const { name } = splitPath(toContentString(findElements(children, 'href').slice(0, 1)));
  const contentLength = toContentString(findElements(children, 'getcontentlength'));
  return [{ name, byteCount: /^\d+$/.test(contentLength) ? Number(contentLength) : null }];
}

/** Returns the files of a PROPFIND response, without its collections. */
export function parseMultistatus(xml: string): CloudFile[] {
  if (!ROOT_START_PATTERN.test(xml))
    throw new SyncError('notWebDav', 'xml has no multistatus element');
  // The parser accepts truncated input, which would read as a shorter listing.
  if (!ROOT_END_PATTERN.test(xml)) throw new SyncError('serverError', 'xml is truncated');
  return findElements(parse(xml), 'response').flatMap(parseResponse);
}
