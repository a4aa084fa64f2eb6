import type { SourceStyle } from './features';
import {
  findChild,
  findDescendants,
  getChildText,
  getDescendantText,
  type XmlElement,
} from './xml';

/** A StyleMap may refer to another, and a damaged file may form a cycle. */
const MAX_REFERENCE_DEPTH = 4;
const KML_COLOR_PATTERN = /^#?[\da-f]{2}([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;
/** Google Earth on the web and CalTopo put the colour in the icon's URL. */
const URL_COLOR_PATTERN = /(?:color=|%2C)([\da-f]{6})/i;
/** The prefixes of Google Earth's stock pushpins and paddles, as in `ylw-pushpin.png`. */
const STOCK_ICON_COLORS = new Map([
  ['blu', 'blue'],
  ['blue', 'blue'],
  ['grn', 'green'],
  ['ltblu', 'cyan'],
  ['orange', 'orange'],
  ['pink', 'hotpink'],
  ['purple', 'purple'],
  ['red', 'red'],
  ['wht', 'white'],
  ['ylw', 'yellow'],
]);

/** The style that an element gives itself, and the shared style that supplies the rest. */
export interface StyleReference {
  ownStyle: SourceStyle;
  sharedStyleId: string;
}

/** Reads a Style, a StyleMap, or an element that holds one or a `styleUrl`. */
export function readStyleReference(element: XmlElement): StyleReference {
  const styleMap = element.name === 'StyleMap' ? element : findChild(element, 'StyleMap');
  const normalPair = findDescendants(styleMap, 'Pair').find(
    (pair) => getChildText(pair, 'key') === 'normal',
  );
  const owner = normalPair ?? element;
  return {
    ownStyle: readStyle(owner.name === 'Style' ? owner : findChild(owner, 'Style')),
    sharedStyleId: getChildText(owner, 'styleUrl').replace(/^#/, ''),
  };
}

export function resolveStyle(
  { ownStyle, sharedStyleId }: StyleReference,
  sharedStyles: Map<string, StyleReference>,
  depth = 0,
): SourceStyle {
  const reference = sharedStyles.get(sharedStyleId);
  if (reference === undefined || depth === MAX_REFERENCE_DEPTH) return ownStyle;
  const sharedStyle = resolveStyle(reference, sharedStyles, depth + 1);
  return {
    icon: ownStyle.icon || sharedStyle.icon,
    pointColor: ownStyle.pointColor || sharedStyle.pointColor,
    lineColor: ownStyle.lineColor || sharedStyle.lineColor,
  };
}

function readStyle(style: XmlElement | undefined): SourceStyle {
  const iconUrl = getDescendantText(findChild(style, 'IconStyle'), 'href');
  const icon = iconUrl.slice(iconUrl.lastIndexOf('/') + 1);
  const tint = readColor(style, 'IconStyle');
  // White is the neutral tint, which leaves an icon in its own colour.
  const isTinted = tint !== '' && tint !== '#ffffff';
  return {
    icon,
    pointColor: isTinted ? tint : (findIconColor(icon) ?? tint),
    lineColor: readColor(style, 'LineStyle') || readColor(style, 'PolyStyle'),
  };
}

/** Converts KML's `aabbggrr` to `#rrggbb`. Returns '' if there is no valid colour. */
function readColor(style: XmlElement | undefined, subStyleName: string): string {
  const text = getChildText(findChild(style, subStyleName), 'color').toLowerCase();
  return KML_COLOR_PATTERN.test(text) ? text.replace(KML_COLOR_PATTERN, '#$3$2$1') : '';
}

function findIconColor(iconFileName: string): string | undefined {
  const [prefix = ''] = iconFileName.split('-');
  return URL_COLOR_PATTERN.exec(iconFileName)?.[1] ?? STOCK_ICON_COLORS.get(prefix);
}
