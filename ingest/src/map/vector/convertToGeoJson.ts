import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadGdal } from '../../gdal';
import { assertSupportedDatum } from '../crs';

/** Each part becomes a feature, because an agency's land in a state is often one geometry. */
const OGR2OGR_OPTIONS =
  '-f GeoJSON -t_srs EPSG:4326 -dim XY -nlt CONVERT_TO_LINEAR -explodecollections -lco COORDINATE_PRECISION=8';
const ERROR_PREFIX = /^ERROR \d+: /;

/** A layer as `ogrinfo -json` describes it. */
interface LayerInfo {
  name: string;
  geometryFields: { coordinateSystem?: { wkt: string } | null }[];
}

/** GDAL only logs a record that it cannot read, and then leaves it out. */
const loggedErrors: string[] = [];

function recordError(line: string): void {
  if (ERROR_PREFIX.test(line)) loggedErrors.push(line.replace(ERROR_PREFIX, ''));
}

function throwReadError(cause?: unknown): never {
  const reason = loggedErrors[0] ?? 'unknown format';
  throw new Error(`the file is incomplete, corrupt or not supported (${reason})`, { cause });
}

/** GDAL does not recognize ArcGIS's spelling "ANSI 1252" in a shapefile's `.cpg` file. */
async function readOpenOptions(filePath: string): Promise<string[]> {
  const cpgText = await readFile(filePath.replace(/\w+$/, 'cpg'), 'utf8').catch(() => '');
  const codePage = /^ANSI (\d+)/.exec(cpgText)?.[1];
  return codePage ? [`ENCODING=CP${codePage}`] : [];
}

function selectLayer(allLayers: LayerInfo[], layerName: string | undefined): LayerInfo {
  const layers = allLayers.filter(({ geometryFields }) => geometryFields.length > 0);
  const matches = layers.filter(({ name }) => !layerName || name === layerName);
  if (matches.length === 1) return matches[0]!;
  const names = layers.map(({ name }) => name).toSorted();
  throw new Error(`"layer" must name one of the file's layers: ${names.join(', ')}`);
}

/** Converts a layer of `filePath` to a GeoJSON file in `directory`, and returns that file's path. */
export async function convertToGeoJson(
  filePath: string,
  layerName: string | undefined,
  directory: string,
): Promise<string> {
  // GDAL writes only below `dest`, which cannot change after the first call.
  const { root } = path.parse(directory);
  const gdal = await loadGdal({ dest: root, errorHandler: recordError });
  loggedErrors.length = 0;

  const openOptions = await readOpenOptions(filePath);
  const dataset = (await gdal.open(filePath, openOptions).catch(throwReadError)).datasets[0]!;
  try {
    const { layers } = (await gdal.ogrinfo(dataset).catch(throwReadError)) as {
      layers: LayerInfo[];
    };
    const { name, geometryFields } = selectLayer(layers, layerName);
    const crs = geometryFields[0]!.coordinateSystem?.wkt;
    if (!crs)
      throw new Error(
        'the file is not georeferenced: its coordinate system or .prj file is missing',
      );
    assertSupportedDatum(crs);

    const outputStem = path.join(directory, 'converted');
    await gdal
      .ogr2ogr(dataset, [...OGR2OGR_OPTIONS.split(' '), name], path.relative(root, outputStem))
      .catch(throwReadError);
    if (loggedErrors.length > 0) throwReadError();
    return `${outputStem}.geojson`;
  } finally {
    await gdal.close(dataset);
  }
}
