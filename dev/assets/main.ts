/** Renders the phone app's images. Run it after a change to the logo, icons or map styles. */
import { writeAppIcons } from './appIcons';
import { writeMarkerImages } from './markerImages';

await writeMarkerImages();
await writeAppIcons();
