import sharp from 'sharp';
import { documents } from './documents.js';
import { goods } from './goods.js';
import { meals } from './meals.js';
import { trades } from './trades.js';

// Each drawing fills a square of 100, stands on y = 82, and takes its colours from these classes.
const DRAWINGS = { ...meals, ...goods, ...trades, ...documents };
const SIDE_PX = 720;

const PALETTES = [
  { ground: '#FBDDD3', halo: '#F7CBBD', main: '#1B8A80', deep: '#0F5F58' },
  { ground: '#F7E9C3', halo: '#F1DCA6', main: '#C9482F', deep: '#8F2D1C' },
  { ground: '#D5E8F7', halo: '#C1DBF1', main: '#2F76BC', deep: '#1D4C80' },
  { ground: '#DCEFD5', halo: '#C9E5BF', main: '#DD8426', deep: '#A35812' },
  { ground: '#E6E0F7', halo: '#D7CEF2', main: '#6A56BE', deep: '#453587' },
  { ground: '#D3ECE8', halo: '#BDE1DB', main: '#C9416B', deep: '#8E2547' },
];

/** A named drawing as a JPEG. Each `turn` takes the next set of colours. */
export function draw(name, turn) {
  const { ground, halo, main, deep } = PALETTES[turn % PALETTES.length];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PX}" height="${SIDE_PX}"
         viewBox="-8 -8 116 116" color="${main}">
      <style>
        .main { fill: ${main} } .deep { fill: ${deep} } .ink { fill: #2B3642 }
        .steel { fill: #B4BFC9 } .line { fill: none; stroke-linecap: round; stroke-linejoin: round }
      </style>
      <rect x="-8" y="-8" width="116" height="116" fill="${ground}"/>
      <circle cx="50" cy="50" r="46" fill="${halo}"/>
      <ellipse cx="50" cy="83" rx="33" ry="3" opacity=".1"/>
      ${DRAWINGS[name]}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
