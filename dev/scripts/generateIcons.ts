/** Renders the app icons and splash images from assets/images/mark.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { BRAND_COLORS, THEME_COLORS } from '@/constants/colors';

import { runScript } from './runScript';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');

/** `markScale` is the mark's share of the image's width. Android shows only the middle 2/3 of an adaptive icon. */
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.72, color: BRAND_COLORS.gold, background: BRAND_COLORS.burgundy },
  { name: 'adaptive-icon', size: 1024, markScale: 0.48, color: BRAND_COLORS.gold },
  { name: 'monochrome-icon', size: 1024, markScale: 0.48, color: 'white' },
  { name: 'notification-icon', size: 96, markScale: 0.96, color: 'white' },
  { name: 'splash-light', size: 512, markScale: 1, color: THEME_COLORS.light.accent },
  { name: 'splash-dark', size: 512, markScale: 1, color: THEME_COLORS.night.accent },
];

runScript(async () => {
  const mark = await readFile(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  for (const { name, size, markScale, color, background } of IMAGES) {
    const margin = (size * (1 - markScale)) / 2;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${color}">
      <g transform="translate(${margin} ${margin}) scale(${markScale})">${mark}</g>
    </svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store refuses an icon that has an alpha channel.
    if (background) image.flatten({ background });
    await image.toFile(path.join(IMAGE_DIRECTORY, `${name}.png`));
  }
});
