/** Simulates the native map: sends its events, and reads what the app gave it to draw. */
import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const getNativeMap = () => screen.getByTestId('map', INCLUDE_HIDDEN);
export const getMapStyle = () => JSON.parse(getNativeMap().props.mapStyle);

/** Waits for the Map screen and completes the native map's start-up. */
export async function waitForMap() {
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  fireEvent(getNativeMap(), 'didFinishLoadingStyle');
}

const createPressEvent = ({ lat, lon }, features) => ({
  nativeEvent: { lngLat: [lon, lat], point: [0, 0], features },
  stopPropagation: jest.fn(),
});

export const pressMap = (position) =>
  act(async () => getNativeMap().props.onPress(createPressEvent(position)));
export const longPressMap = (position) =>
  act(async () => getNativeMap().props.onLongPress(createPressEvent(position)));

/** Taps the first feature of a source. Unless the app stops it, the event bubbles to the map. */
export async function pressFeature(sourceId, position = { lat: 45, lon: -110 }) {
  const event = createPressEvent(position, getSourceFeatures(sourceId).slice(0, 1));
  await act(async () => getSource(sourceId).props.onPress(event));
  if (event.stopPropagation.mock.calls.length === 0) await pressMap(position);
}

/** Reports a gesture that ends at `view`. */
export function panMap({ center: [lon, lat], ...view }) {
  const bounds = [lon - 0.01, lat - 0.015, lon + 0.01, lat + 0.015];
  const event = {
    nativeEvent: {
      center: [lon, lat],
      zoom: 13.75,
      bearing: 0,
      pitch: 0,
      bounds,
      userInteraction: true,
      ...view,
    },
  };
  return act(async () => {
    getNativeMap().props.onRegionIsChanging(event);
    getNativeMap().props.onRegionDidChange(event);
  });
}

export function getSource(sourceId) {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => type === GeoJSONSource.type && props.id === sourceId,
  )[0];
}

/** Returns the GeoJSON of a source, or undefined if the source is not on the map. */
export function getSourceData(sourceId) {
  const data = getSource(sourceId)?.props.data;
  return typeof data === 'string' ? JSON.parse(data) : data;
}

export const getSourceFeatures = (sourceId) => getSourceData(sourceId)?.features ?? [];

export const getLastCameraStop = () => NativeModules.MLRNCameraModule.setStop.mock.lastCall?.[1];

/** Returns the base style with the app's own sources and layers added, as the native map holds it. */
export function getComposedMapStyle() {
  const style = getMapStyle();
  for (const source of screen.UNSAFE_root.findAllByType(GeoJSONSource.type)) {
    const { id, cluster, clusterRadius, clusterMaxZoom, tolerance } = source.props;
    style.sources[id] = {
      type: 'geojson',
      data: getSourceData(id),
      ...(cluster && { cluster, clusterRadius, clusterMaxZoom }),
      ...(tolerance !== undefined && { tolerance }),
    };
    for (const { props } of source.findAllByType(Layer)) {
      const { beforeId, ...layer } = props;
      style.layers.splice(
        style.layers.findIndex((other) => other.id === beforeId),
        0,
        layer,
      );
    }
  }
  return style;
}
