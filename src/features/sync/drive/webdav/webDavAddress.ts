import { attempt } from 'es-toolkit/util/attempt';

export const APP_DIRECTORY_NAME = 'KeepsakeArchive';

const SCHEME_PATTERN = /^([a-z]+)[:/]\/+/i;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
const INSECURE_SCHEMES = ['http', 'dav', 'webdav'];
const HOST_PATTERN = /^[^/]*/;
const NEXTCLOUD_PAGE_PATTERN = /\/(index\.php|apps\/(files|dashboard)|login)\/.*$/;
const NEXTCLOUD_DAV_ROOT_PATTERN = /\/remote\.php\/(dav\/(files\/)?)?$/;
const KOOFR_URL = 'https://app.koofr.net/';

function splitScheme(address: string): { scheme: string; location: string } {
  // Copying from a web page or an email can add invisible format characters.
  const text = address.replace(/\p{Cf}/gu, '').trim();
  const scheme = SCHEME_PATTERN.exec(text)?.[1].toLowerCase() ?? 'https';
  return { scheme, location: text.replace(SCHEME_PATTERN, '') };
}

export function isInsecureAddress(address: string): boolean {
  return INSECURE_SCHEMES.includes(splitScheme(address).scheme);
}

/** Returns the HTTPS collection URL for a typed or pasted address, or null if it has none. */
export function parseAddress(address: string): string | null {
  const { scheme, location } = splitScheme(address);
  if (!SECURE_SCHEMES.includes(scheme)) return null;
  const compactLocation = location.replace(HOST_PATTERN, (host) => host.replace(/\s/g, ''));
  // An email address would parse as a user name at the mail provider's host.
  if (/^[^/:]*@[^/]*$/.test(compactLocation)) return null;
  const [, url] = attempt(() => new URL(`https://${compactLocation}`));
  if (!url) return null;

  const segments = url.pathname.split('/').filter(Boolean);
  if (segments.at(-1) === APP_DIRECTORY_NAME) segments.pop();
  return [url.origin, ...segments, ''].join('/');
}

/** Lists where the WebDAV collection may be, in order. Every candidate has the host of `url`. */
export function listCandidateUrls(url: string, userName: string): string[] {
  if (url === KOOFR_URL) return [`${url}dav/Koofr/`];
  const baseUrl = url.replace(NEXTCLOUD_DAV_ROOT_PATTERN, '/');
  if (baseUrl.includes('/remote.php/')) return [url];

  const serverUrl = baseUrl.replace(NEXTCLOUD_PAGE_PATTERN, '/');
  return [
    baseUrl,
    `${serverUrl}remote.php/dav/files/${encodeURIComponent(userName)}/`,
    // The same files, for a login name that differs from the Nextcloud user id.
    `${serverUrl}remote.php/webdav/`,
  ];
}
