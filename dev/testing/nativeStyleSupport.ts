import {
  type LayerSpecification,
  type StyleSpecification,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
// The package's `latest` export omits the support tables.
import specificationJson from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

/** The versions of MapLibre Native that @maplibre/maplibre-react-native 11.5 uses. */
const NATIVE_VERSIONS = { android: '13.6.1', ios: '6.31.0' };

const BASIC = 'basic functionality';
const DATA_DRIVEN = 'data-driven styling';
const FEATURE_OPERATORS = ['get', 'has', 'id', 'properties', 'geometry-type'];

/** Their support is recorded for their children only, or not at all. */
const WEB_ONLY_ROOT_PROPERTIES = ['terrain', 'sky', 'projection'];

interface Definition {
  /** For each capability and platform: the first version, "supported", or the URL of an issue. */
  'sdk-support'?: Record<string, { android?: string; ios?: string }>;
}
type Definitions = Record<string, Definition | undefined>;

const definitionGroups = specificationJson as unknown as Record<string, Definitions | undefined>;
const operatorDefinitions: Definitions = specificationJson.expression_name.values;

/** Returns each validation error of `style`, and each capability in it that MapLibre Native lacks. */
export function findStyleProblems(style: StyleSpecification): string[] {
  const unsupportedNames = [
    ...Object.keys(style).filter(
      (name) =>
        WEB_ONLY_ROOT_PROPERTIES.includes(name) ||
        !isSupported(definitionGroups.$root?.[name], BASIC),
    ),
    ...Object.values(style.sources).flatMap((source) =>
      findUnsupportedProperties(`source_${source.type.replace('-', '_')}`, source),
    ),
    ...style.layers.flatMap((layer) =>
      findUnsupportedInLayer(layer).map((name) => `${layer.id}: ${name}`),
    ),
  ];
  return [
    ...validateStyleMin(style).map(({ message }) => message),
    ...unsupportedNames.map((name) => `${name} is not supported by MapLibre Native`),
  ];
}

/** The same for layers that draw a GeoJSON source, such as the props of the phone's `<Layer>`s. */
export function findLayerProblems(layers: readonly Omit<LayerSpecification, 'source'>[]): string[] {
  return findStyleProblems({
    version: 8,
    glyphs: 'https://api.test/{fontstack}/{range}.pbf',
    sources: { data: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } } },
    layers: layers.map((layer) => ({ ...layer, source: 'data' }) as LayerSpecification),
  });
}

function findUnsupportedInLayer(layer: LayerSpecification): string[] {
  const values: unknown[] = Object.values({ ...layer, ...layer.layout, ...layer.paint });
  return [
    ...findUnsupportedProperties(`layout_${layer.type}`, layer.layout ?? {}),
    ...findUnsupportedProperties(`paint_${layer.type}`, layer.paint ?? {}),
    ...values
      .flatMap(listOperators)
      .filter((name) => !isSupported(operatorDefinitions[name], BASIC)),
  ];
}

function findUnsupportedProperties(groupName: string, properties: object): string[] {
  return Object.entries(properties).flatMap(([name, value]) => {
    const definition = definitionGroups[groupName]?.[name];
    if (!isSupported(definition, BASIC)) return name;
    const isDataDriven = listOperators(value).some((operator) =>
      FEATURE_OPERATORS.includes(operator),
    );
    return isDataDriven && !isSupported(definition, DATA_DRIVEN) ? `data-driven ${name}` : [];
  });
}

function listOperators(value: unknown): string[] {
  if (!Array.isArray(value)) return [];
  const [operator, ...operands] = value as unknown[];
  return typeof operator === 'string' ? [operator, ...operands.flatMap(listOperators)] : [];
}

function isSupported(definition: Definition | undefined, capability: string): boolean {
  const support = definition?.['sdk-support']?.[capability];
  if (!support) return true;
  return (['android', 'ios'] as const).every((platform) => {
    const firstVersion = support[platform] ?? '';
    if (!/^\d/.test(firstVersion)) return firstVersion === 'supported';
    return firstVersion.localeCompare(NATIVE_VERSIONS[platform], 'en', { numeric: true }) <= 0;
  });
}
