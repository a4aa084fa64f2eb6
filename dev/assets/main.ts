/** Renders the phone app's images. Run it after a change to the logo, icons or map styles. */
import { listMapImages } from '@sidehill/core/markerIcons';
import sharp from 'sharp';
import { writeAppIcons } from './appIcons';
import { writeImageSet } from './imageSet';
import { renderStylePreviews } from './stylePreviews';

await writeAppIcons();
await writeImageSet({
  directoryName: 'markers',
  modulePath: 'components/map/markerImages.ts',
  exportName: 'MARKER_IMAGES',
  images: listMapImages().map(({ id, svg }) => ({ id, image: sharp(Buffer.from(svg)) })),
});
await writeImageSet({
  directoryName: 'styles',
  modulePath: 'components/layers/stylePreviews.ts',
  exportName: 'STYLE_PREVIEWS',
  images: await renderStylePreviews(),
});
