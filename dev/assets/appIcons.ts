import path from 'node:path';
import { LOGO, THEME_COLORS } from '@sidehill/core/theme';
import sharp, { type Sharp } from 'sharp';
import { ASSET_DIRECTORY } from './paths';

const { accent, onAccent } = THEME_COLORS.light;

export async function writeAppIcons(): Promise<void> {
  const icons = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': drawLogo(1024, 0.72, onAccent).flatten({ background: accent }),
    // Android guarantees only the central circle of 61% to be visible.
    'adaptive-icon.png': drawLogo(1024, 0.5, onAccent),
    'splash-icon.png': drawLogo(1024, 0.8, accent),
    // Android uses only the alpha channel.
    'notification-icon.png': drawLogo(96, 0.95, '#FFFFFF'),
  };
  for (const [fileName, icon] of Object.entries(icons)) {
    await icon.toFile(path.join(ASSET_DIRECTORY, fileName));
  }
}

/** Returns a transparent square with the logo centred across `widthRatio` of it. */
function drawLogo(sizePx: number, widthRatio: number, color: string): Sharp {
  const width = sizePx * widthRatio;
  const margin = (sizePx - width) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <svg x="${margin}" y="${margin}" width="${width}" height="${width}" viewBox="${LOGO.viewBox}">
      ${LOGO.paths.map((data) => `<path fill="${color}" d="${data}"/>`).join('')}
    </svg>
  </svg>`;
  return sharp(Buffer.from(svg));
}
