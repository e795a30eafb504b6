// Redraws the icons and the splash mark from the logo: npm run icons -w frontend
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import config from '../app.config.js';

const pathTo = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const { rings, pin } = JSON.parse(await readFile(pathTo('../src/constants/logo.json')));

function draw(name, size, { margin, ground }) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${-margin} ${-margin} ${side} ${side}">
    <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="${ground}"/>
    <g fill="none" stroke="white" stroke-width="2.5">
      ${rings.map(({ r, opacity }) => `<circle cx="50" cy="50" r="${r}" opacity="${opacity}"/>`).join('')}
    </g>
    <path d="${pin}" fill="white"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .png()
    .toFile(pathTo(`../assets/${name}.png`));
}

const teal = config.web.themeColor;
await draw('icon', 1024, { margin: 12, ground: teal });
await draw('favicon', 96, { margin: 0, ground: teal });
// Android crops this one to its middle two thirds.
await draw('mark', 1024, { margin: 32, ground: 'none' });
