// Draws the icons beside this file, and the web app's in public/icons: node app/assets/draw.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

// The mark is a tick inside a treaded tyre, as strokes on a 100 by 100 grid.
const ground = '#0A4A4E';
const tyre = { color: '#45D6CC', radius: 40, width: 18 };
const grooves = Array.from(
  { length: 24 },
  (_, n) => `<path d="M50 -1 L54 5.5 L51 11" transform="rotate(${n * 15} 50 50)"/>`,
);
const tick = { color: '#FFFFFF', path: 'M36 51 L45.5 60.5 L64 40.5', width: 9 };

/** `share` is how much of the picture's width the mark takes; `ink` draws it in one colour. */
function picture({ share, corner, ink }) {
  const side = 100 / share;
  const edge = (100 - side) / 2;
  const square = `x="${edge}" y="${edge}" width="${side}" height="${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${edge} ${edge} ${side} ${side}">
    ${corner === undefined ? '' : `<rect ${square} rx="${side * corner}" fill="${ground}"/>`}
    <mask id="tread" maskUnits="userSpaceOnUse" ${square}>
      <rect ${square} fill="white"/>
      <g fill="none" stroke="black" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round">${grooves.join('')}</g>
    </mask>
    <g fill="none" stroke="${ink ?? tyre.color}">
      <circle cx="50" cy="50" r="${tyre.radius}" stroke-width="${tyre.width}" mask="url(#tread)"/>
      <path d="${tick.path}" stroke="${ink ?? tick.color}" stroke-width="${tick.width}" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

const ICONS = {
  icon: { pixels: 1024, share: 0.68, corner: 0 },
  'adaptive-icon': { pixels: 1024, share: 0.48 },
  'notification-icon': { pixels: 96, share: 0.9, ink: tick.color },
  favicon: { pixels: 96, share: 0.8, corner: 0.22 },
  mark: { pixels: 240, share: 0.68, corner: 0.28, palette: true },
  'splash-icon': { pixels: 512, share: 0.68, corner: 0.5 },
  '../public/icons/icon-192': { pixels: 192, share: 0.68, corner: 0.22, palette: true },
  '../public/icons/icon-512': { pixels: 512, share: 0.68, corner: 0.22, palette: true },
  '../public/icons/maskable-512': { pixels: 512, share: 0.6, corner: 0, palette: true },
  '../public/icons/apple-touch-icon': { pixels: 180, share: 0.68, corner: 0, palette: true },
  '../public/icons/badge': { pixels: 96, share: 0.9, ink: tick.color, palette: true },
};

for (const [name, icon] of Object.entries(ICONS)) {
  const image = sharp(Buffer.from(picture(icon))).resize(icon.pixels);
  // The App Store refuses an icon that has an alpha channel.
  await (icon.corner === 0 ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, palette: icon.palette ?? false })
    .toFile(here(`${name}.png`));
}
