// Zero-width spaces and direction marks, which come along with text pasted from other apps.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Trims `name`, collapses its whitespace and composes its accents. */
export function cleanName(name: string): string {
  return name.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Names with equal keys are the same name. Accents count; case and apostrophe style do not. */
export function getNameKey(name: string): string {
  return cleanName(name.normalize('NFKC')).toLowerCase().replace(/[‘’]/g, "'");
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders labels alphabetically in the user's locale. */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return collator.compare(first.name, second.name);
}
