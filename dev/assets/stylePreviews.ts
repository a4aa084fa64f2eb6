import type { LonLat } from '@sidehill/core/geodesy';
import { buildMapStyle } from '@sidehill/core/mapStyle';
import { THEME_COLORS, type ThemeName } from '@sidehill/core/theme';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import sharp from 'sharp';
import { prepareDemoRegion } from '../demo/prepareDemoRegion';
import { launchBrowser } from '../testing/browser';
import { renderMap } from '../testing/renderMap';
import { startTestServer } from '../testing/testServer';
import type { NamedImage } from './imageSet';

const MIRROR_LAKE: LonLat = [-110.0205, 45.0515];
const OVERLAYS = { land: false, huntingUnits: false, contours: true };

/** Returns a picture of the demo region in each style and theme, for the Layers sheet. */
export async function renderStylePreviews(): Promise<NamedImage[]> {
  const { mapDataDirectory } = await prepareDemoRegion({ size: 'full' });
  const server = await startTestServer({ mapDataDirectory });
  const browser = await launchBrowser();
  try {
    const previews: NamedImage[] = [];
    for (const styleName of MAP_STYLE_NAMES) {
      for (const themeName of Object.keys(THEME_COLORS) as ThemeName[]) {
        const style = buildMapStyle({
          styleName,
          themeName,
          apiUrl: server.url,
          overlays: OVERLAYS,
        });
        const { png } = await renderMap(browser, {
          style: { ...style, layers: style.layers.filter(({ type }) => type !== 'symbol') },
          camera: { center: MIRROR_LAKE, zoom: 12.2 },
          size: { width: 180, height: 100 },
          pixelRatio: 2,
        });
        previews.push({
          id: `${styleName}-${themeName}`,
          image: sharp(png).png({ palette: true }),
        });
      }
    }
    return previews;
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}
