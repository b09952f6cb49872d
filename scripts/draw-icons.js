// Draws every app icon from assets/mark.svg: `node scripts/draw-icons.js`.
import sharp from 'sharp';
import { PALETTE } from '../constants/Palette.js';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

async function draw(
  file,
  size,
  { background = PALETTE.light.primary, scale = 1 } = {}
) {
  const mark = await sharp('assets/mark.svg')
    .resize(Math.round(size * scale))
    .toBuffer();
  const canvas = { width: size, height: size, channels: 4, background };
  await sharp({ create: canvas })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(file);
}

await draw('assets/icon.png', 1024);
await draw('assets/mark.png', 144);
await draw('assets/splash.png', 512, { background: CLEAR });
// Android masks the outer third of an adaptive icon.
await draw('assets/adaptive-icon.png', 1024, {
  background: CLEAR,
  scale: 0.72,
});
await draw('public/icon-192.png', 192);
await draw('public/icon-512.png', 512);
