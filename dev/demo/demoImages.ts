import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

const IMAGE_PIXELS = 384;

export interface ImageRenderer {
  renderPhoto(emoji: string, tint: string, path: string): Promise<unknown>;
  renderLogo(emoji: string, path: string): Promise<unknown>;
}

/** Draws from Fluent Emoji (MIT), whose artwork is on a 32 by 32 grid. */
export async function createImageRenderer(): Promise<ImageRenderer> {
  const iconsPath = require.resolve('@iconify-json/fluent-emoji/icons.json');
  const {icons} = JSON.parse(await readFile(iconsPath, 'utf8'));

  function rasterizeEmoji(emoji: string, margin: number) {
    const side = 32 + 2 * margin;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_PIXELS}"
      height="${IMAGE_PIXELS}" viewBox="${-margin} ${-margin} ${side} ${side}">
      ${icons[emoji].body}</svg>`;
    return sharp(Buffer.from(svg));
  }

  return {
    // The margin keeps the emoji whole when a tile crops the square to a wide rectangle.
    renderPhoto: (emoji, tint, path) =>
      rasterizeEmoji(emoji, 12).flatten({background: tint}).jpeg({quality: 88}).toFile(path),
    renderLogo: (emoji, path) => rasterizeEmoji(emoji, 0).png().toFile(path),
  };
}
