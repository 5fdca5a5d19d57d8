import { themeColors } from '@/shared/theme/colors';
import { shadows } from '@/shared/theme/tokens';

function declareColors(colors: typeof themeColors.light): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

// `content-visibility` skips the layout of grids outside the window, which keeps a page of 10,000
// memories quick while the browser's Find still searches all of it.
export const INDEX_STYLES = `
:root { color-scheme: light dark; ${declareColors(themeColors.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(themeColors.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 1240px; margin: auto; padding: 56px 20px; overflow-wrap: anywhere;
  background: var(--background); color: var(--textPrimary); font: 15px/1.4 Inter, system-ui, sans-serif; }
h1, h2, h3, .text { font-family: Newsreader, "Iowan Old Style", Palatino, Georgia, serif; font-weight: 500; }
h1 { font-size: clamp(34px, 6vw, 52px); line-height: 1.15; margin-bottom: 8px; }
h2 { margin: 48px 0 20px; padding: 8px 0; border-bottom: 1px solid var(--border); font-size: 28px; }
h2 small { margin-left: 8px; font: 13px Inter, system-ui, sans-serif; }
h3 { margin-top: 12px; font-size: 20px; line-height: 1.3; }
a { color: inherit; }
header p, h2 small, dt, summary, footer, .caption { color: var(--textSecondary); }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 24px; }
nav a { padding: 10px 14px; border: 1px solid var(--border); border-radius: 99px;
  background: var(--surface); font-size: 13px; font-weight: 600; text-decoration: none; }
nav a:hover { border-color: var(--textPrimary); }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(250px, 1fr)); gap: 32px 24px;
  margin: -4px -4px 28px; padding: 4px; content-visibility: auto; contain-intrinsic-height: auto calc(var(--count) * 130px + 200px); }
.cover { position: relative; display: block; aspect-ratio: 1; border-radius: 14px; background: var(--surfaceMuted); }
.cover img { position: absolute; inset: 0; max-width: 84%; max-height: 84%; margin: auto;
  border-radius: 3px; box-shadow: ${shadows.keepsake}; }
.strip { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; }
.strip img { display: block; width: 56px; height: 56px; border-radius: 10px; object-fit: cover; border: 1px solid var(--border); }
.caption, dl, summary, footer { font-size: 13px; }
.treasured { color: var(--treasured); font-weight: 600; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 2px 12px; }
dl, details, .text, .originals { margin-top: 8px; }
.text { font-size: 16px; font-weight: 400; line-height: 1.5; white-space: pre-wrap; }
article > .text { max-height: 12.75em; overflow-y: auto; }
summary { cursor: pointer; }
footer { margin-top: 56px; padding-top: 16px; border-top: 1px solid var(--border); }
@media print { nav { display: none; } .grid { content-visibility: visible; } article > .text { max-height: none; } }
`;
