import { DEFAULT_MARKER_ICON, type MarkerIcon } from '../records';

/**
 * The words in onX, Garmin, Gaia GPS and Google Earth icon names. The first match wins, so
 * "Deer Stand" is a stand and "Blood Trail" is blood.
 */
const ICON_KEYWORDS: [MarkerIcon, RegExp][] = [
  ['stand', /\b(stand|treestand|saddle)\b/],
  ['blind', /\bblind\b/],
  ['camera', /\b(camera|cam|trailcam|photo)\b/],
  ['blood', /\bblood\b/],
  ['rub', /\brubs?\b/],
  ['scrape', /\b(scrapes?|wallow)\b/],
  ['bedding', /\b(bed|bedding|cover|roost)\b/],
  ['sign', /\b(sign|tracks|footprints|scat|sheds?)\b/],
  ['harvest', /\b(harvest|kill|treed quarry)\b/],
  ['glassing', /\b(glassing|binoculars|scenic|view|viewpoint|lookout|overlook)\b/],
  ['waterfowl', /\b(waterfowl|ducks?|goose|geese)\b/],
  ['turkey', /\b(turkey|gobbler|upland game|pheasant|grouse|quail)\b/],
  ['elk', /\b(elk|bull|moose)\b/],
  ['bear', /\bbear\b/],
  ['deer', /\b(deer|buck|doe|whitetail|antelope|big game)\b/],
  ['food', /\b(food|feeder|feeding|mineral|restaurant|cafe)\b/],
  ['water', /\b(water|spring|pond|waterfall|fishing)\b/],
  ['camp', /\b(camp|campground|campsite|campfire|tent|cabin|lodge|lodging|shelter)\b/],
  ['truck', /\b(truck|parking|car|4x4|atv|suv)\b/],
  ['trailhead', /\b(trailhead|trail|hike|hiker|hiking)\b/],
  ['gate', /\b(gate|barrier|access point)\b/],
  ['danger', /\b(danger|hazard|caution|skull)\b/],
  ['flag', /\b(flag|summit)\b/],
];

/** Returns the marker icon that matches another app's icon name or icon file name. */
export function mapIcon(text: string): MarkerIcon {
  const words = text.toLowerCase().replaceAll('_', ' ');
  const [icon = DEFAULT_MARKER_ICON] =
    ICON_KEYWORDS.find(([, pattern]) => pattern.test(words)) ?? [];
  return icon;
}
