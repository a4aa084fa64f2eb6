import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Manifest } from '@sidehill/ingest/map/manifest';
import type { Feature, Geometry } from 'geojson';
import type { Landscape } from '../landscape/generateLandscape';
import { blurGrid, type Point } from '../landscape/grid';
import { type Polygon, tracePolygons } from '../landscape/polygons';
import type { Georeference } from './georeference';

const MIN_FOREST_CANOPY = 0.4;

/** A geometry. Any other fields become the feature's properties. */
type LandscapeFeature = { point: Point } | { line: Point[] } | { polygons: Polygon[] };

type VectorFile = [source: Manifest['sources'][number], features: LandscapeFeature[]];

/** Writes the GeoJSON files and returns their manifest entries. */
export function writeVectorSources(
  directory: string,
  landscape: Landscape,
  georeference: Georeference,
): Promise<Manifest['sources']> {
  return Promise.all(
    listVectorFiles(landscape).map(async ([source, features]) => {
      const collection = {
        type: 'FeatureCollection',
        features: features.map((feature) => convertFeature(feature, georeference)),
      };
      await writeFile(path.join(directory, source.path), JSON.stringify(collection));
      return source;
    }),
  );
}

function listVectorFiles(landscape: Landscape): VectorFile[] {
  const { roads, trails, streams, lakes, parcels, huntingUnits, town, canopy } = landscape;
  const named = { nameField: 'name' };
  const classified = { ...named, classField: 'class' };
  const toFeatures = (polygons: Polygon[]): LandscapeFeature[] =>
    polygons.map((polygon) => ({ polygons: [polygon] }));
  const forests = tracePolygons(blurGrid(canopy, 1), MIN_FOREST_CANOPY);
  const roadEnds = roads.slice(1).map((road) => ({
    class: road.class === 'minor' ? 'campsite' : 'gate',
    point: road.line.at(-1)!,
  }));
  const refugeFences = parcels
    .filter(({ access }) => access === 'closed')
    .flatMap(({ polygons }) => polygons.flat().map((line) => ({ line })));
  return [
    [{ type: 'roads', path: 'roads.geojson', ...classified, seasonField: 'season' }, roads],
    [{ type: 'trails', path: 'trails.geojson', ...named }, trails],
    [{ type: 'infrastructure', path: 'fences.geojson', class: 'fence' }, refugeFences],
    [
      { type: 'infrastructure', path: 'power.geojson', class: 'powerLine' },
      [{ line: landscape.powerLine }],
    ],
    [{ type: 'streams', path: 'streams.geojson', ...classified }, streams],
    [{ type: 'water', path: 'lakes.geojson', ...named }, lakes],
    [{ type: 'landcover', path: 'forests.geojson' }, toFeatures(forests)],
    [{ type: 'buildings', path: 'buildings.geojson' }, toFeatures(town.buildings)],
    [{ type: 'places', path: 'road-ends.geojson', classField: 'class' }, roadEnds],
    [
      {
        type: 'land',
        path: 'land.geojson',
        ...classified,
        accessField: 'access',
        accessMapping: { '': null },
      },
      parcels,
    ],
    [{ type: 'huntingUnits', path: 'units.geojson', ...named }, huntingUnits],
    [{ type: 'sections', path: 'sections.geojson', ...named }, landscape.sections],
  ];
}

function convertFeature(feature: LandscapeFeature, georeference: Georeference): Feature {
  return {
    type: 'Feature',
    geometry: convertGeometry(feature, georeference),
    properties: { ...feature, point: undefined, line: undefined, polygons: undefined },
  };
}

function convertGeometry(feature: LandscapeFeature, { locatePoint }: Georeference): Geometry {
  if ('polygons' in feature) {
    const coordinates = feature.polygons.map((rings) => rings.map((ring) => ring.map(locatePoint)));
    return { type: 'MultiPolygon', coordinates };
  }
  if ('line' in feature) return { type: 'LineString', coordinates: feature.line.map(locatePoint) };
  return { type: 'Point', coordinates: locatePoint(feature.point) };
}
