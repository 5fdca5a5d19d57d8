// Draws the app icon, the Android adaptive layers and the splash image into assets/icon.
import sharp from 'sharp';

const INK = '#2B3D50';
const HEART = 'M0 78C-52 40-92 8-92-34a48 48 0 0 1 92-19 48 48 0 0 1 92 19C92 8 52 40 0 78Z';

function drawCards({ left, right, front, frame, heart, outline = 'none', filter = 'none' }) {
  const drawSideCard = (direction, fill) =>
    `<rect x="-160" y="-215" width="320" height="440" rx="30" fill="${fill}"
       transform="translate(${direction * 165} 26) rotate(${direction * 13})"/>`;
  return `${drawSideCard(-1, left)}${drawSideCard(1, right)}
    <rect x="-190" y="-262" width="380" height="514" rx="34" fill="${front}" stroke="${outline}"
      stroke-width="44" paint-order="stroke" filter="${filter}"/>
    <rect x="-154" y="-226" width="308" height="442" rx="12" fill="none" stroke="${frame}" stroke-width="7"/>
    <path d="${HEART}" fill="${heart}"/>`;
}

const colorCards = drawCards({
  left: '#CFC6B6',
  right: '#F0CF8E',
  front: '#FFFCF6',
  frame: '#E2DACB',
  heart: '#A8473A',
  filter: 'url(#shadow)',
});
const maskCards = drawCards({
  left: '#fff',
  right: '#fff',
  front: '#fff',
  frame: 'none',
  heart: '#000',
  outline: '#000',
});
const monochromeCards = `<mask id="cards">${maskCards}</mask>
  <rect x="-512" y="-512" width="1024" height="1024" mask="url(#cards)"/>`;

function renderIcon(content, scale) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
      <feDropShadow dx="0" dy="10" stdDeviation="18" flood-color="#12171E" flood-opacity="0.35"/>
    </filter>
    <g transform="translate(512 512) scale(${scale})">${content}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

await renderIcon(colorCards, 1.04).flatten({ background: INK }).toFile('assets/icon/icon.png');
// Android crops adaptive layers to a circle of 61% of their width.
await renderIcon(colorCards, 0.68).toFile('assets/icon/adaptive-foreground.png');
await renderIcon(monochromeCards, 0.68).toFile('assets/icon/adaptive-monochrome.png');
await renderIcon(colorCards, 1).toFile('assets/icon/splash.png');
