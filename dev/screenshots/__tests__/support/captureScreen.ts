import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import * as Svg from 'react-native-svg';
import { getComposedMapStyle, getLastCameraStop } from '@/__tests__/support/map';

const { treeDirectory, themeNames } = JSON.parse(process.env.SCREENSHOT_SETTINGS);

const SVG_TAGS = new Map(
  [
    'Svg',
    'G',
    'Path',
    'Circle',
    'Ellipse',
    'Line',
    'Rect',
    'Polygon',
    'Polyline',
    'Text',
    'TSpan',
  ].map((name) => [Svg[name], name.toLowerCase()]),
);

/** Records what `phone` shows, in each requested theme, as a view tree that main.ts draws. */
export async function captureScreen(phone, name, { isScrolledToEnd = false } = {}) {
  // The native map would report the view that the last camera move ended at.
  const { map } = phone.account ?? {};
  await act(async () => map?.saveView({ ...map.store.getState().view, ...getLastCameraStop() }));
  for (const appearance of themeNames) {
    await act(async () => phone.services.preferences.updatePreferences({ appearance }));
    const tree = serializeInstance(screen.UNSAFE_root, phone);
    writeFileSync(
      path.join(treeDirectory, `${name}-${appearance}.json`),
      JSON.stringify({ tree, isScrolledToEnd }),
    );
  }
}

function serializeInstance(instance, phone) {
  if (typeof instance === 'string') return [instance];
  const { type, props } = instance;
  const serializeChildren = () =>
    instance.children.flatMap((child) => serializeInstance(child, phone));

  if (type === 'MLRNMapView') return [serializeMap(instance, phone)];
  if (SVG_TAGS.has(type)) {
    const text = [props.children]
      .flat()
      .filter((child) => ['string', 'number'].includes(typeof child))
      .join('');
    return [
      {
        type: SVG_TAGS.get(type),
        props: serializeProps(props),
        children: text ? [text] : serializeChildren(),
      },
    ];
  }
  if (typeof type !== 'string' || type.startsWith('RNSVG')) return serializeChildren();
  // react-native-screens keeps an inactive tab mounted with activityState 0.
  return props.activityState === 0
    ? []
    : [{ type, props: serializeProps(props), children: serializeChildren() }];
}

function serializeMap(instance, phone) {
  const { center, zoom } = phone.account.map.store.getState().view;
  const annotations = instance.findAll(
    ({ type }) => type === 'MLRNPointAnnotation' || type === 'MLRNMarkerView',
  );
  return {
    type: 'Map',
    props: { mapStyle: getComposedMapStyle(), camera: { center, zoom, ...getLastCameraStop() } },
    children: annotations.flatMap((annotation) => serializeInstance(annotation, phone)),
  };
}

function serializeProps({ children, style, contentContainerStyle, source, lngLat, ...props }) {
  const primitiveProps = Object.entries(props).filter(([, value]) => Object(value) !== value);
  return {
    ...Object.fromEntries(primitiveProps),
    source,
    lngLat,
    style: scaleFont(StyleSheet.flatten(style), props),
    contentContainerStyle: StyleSheet.flatten(contentContainerStyle),
  };
}

/** Applies the phone's text size setting, as the native text views do. */
function scaleFont(style, { allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  if (!style?.fontSize || !allowFontScaling) return style;
  const scale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  const { fontSize, lineHeight } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
