import path from 'node:path';
import {
  LAND_ACCESS_LEVELS,
  LAND_CLASSES,
  LANDCOVER_CLASSES,
  PLACE_KINDS,
  ROAD_CLASSES,
  STREAM_CLASSES,
} from '@sidehill/core/tiles';
import type { Source, VectorSource } from '../sources';
import type { Classification } from '../topo/mapFeature';

/** How Motor Vehicle Use Maps describe a road that is always open. */
const YEAR_ROUND_SEASON = /^(01\/01-12\/31|yearlong)$/i;
/** Includes the NUL characters with which some programs pad dBASE fields. */
const BLANK_CHARACTERS = /[\s\p{Cc}]+/gu;
/** CadNSDI pads section numbers to two digits. */
const LEADING_ZEROS = /^0+/;
/** Where USGS hydrography keeps the names of streams and lakes. */
const DEFAULT_NAME_FIELD = 'gnis_name';

export type AttributeSource = Exclude<VectorSource, Source<'osm'>>;

/** A feature's attributes. The functions return undefined if the manifest names no `field`. */
interface AttributeReader {
  readText(field: string | undefined): string | undefined;
  /** Returns null for a value that maps to null, or that neither `mapping` nor `values` has. */
  readMapped<Value extends string>(
    field: string | undefined,
    mapping: Record<string, Value | null> | undefined,
    values: readonly Value[],
  ): Value | null | undefined;
}

function createAttributeReader(
  attributes: Record<string, unknown>,
  unmappedValues: Set<string>,
): AttributeReader {
  const readText: AttributeReader['readText'] = (field) => {
    const value = field === undefined ? undefined : attributes[field];
    const isScalar =
      typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';
    return (isScalar && String(value).replace(BLANK_CHARACTERS, ' ').trim()) || undefined;
  };
  return {
    readText,
    readMapped(field, mapping = {}, values) {
      if (field === undefined) return undefined;
      const text = readText(field) ?? '';
      const value = Object.hasOwn(mapping, text)
        ? mapping[text]
        : values.find((candidate) => candidate === text);
      if (value === undefined) unmappedValues.add(`${field} ${JSON.stringify(text)}`);
      return value ?? null;
    },
  };
}

function readClass<Value extends string>(
  reader: AttributeReader,
  source: { class?: Value; classField?: string; classMapping?: Record<string, Value | null> },
  values: readonly Value[],
): Value | undefined {
  if (source.classField === undefined) return source.class;
  return reader.readMapped(source.classField, source.classMapping, values) ?? undefined;
}

function findNameField(
  source: AttributeSource,
  attributes: Record<string, unknown>,
): string | undefined {
  if ('nameField' in source) return source.nameField;
  return Object.keys(attributes).find((field) => field.toLowerCase() === DEFAULT_NAME_FIELD);
}

/**
 * Applies the manifest entry to one feature's attributes. Returns undefined for a feature that is
 * left out, and adds each value that the entry's mappings do not cover to `unmappedValues`.
 */
export function classifyAttributes(
  source: AttributeSource,
  attributes: Record<string, unknown>,
  unmappedValues: Set<string>,
): Classification | undefined {
  const reader = createAttributeReader(attributes, unmappedValues);
  const name = reader.readText(findNameField(source, attributes));
  const credit = source.attribution ?? path.basename(source.path);
  switch (source.type) {
    case 'roads': {
      const roadClass = readClass(reader, source, ROAD_CLASSES);
      const number = reader.readText(source.numberField);
      const openDates = reader.readText(source.seasonField);
      const season = YEAR_ROUND_SEASON.test(openDates ?? '') ? undefined : openDates;
      return roadClass && { layer: 'road', properties: { class: roadClass, name, number, season } };
    }
    case 'streams': {
      const streamClass = readClass(reader, source, STREAM_CLASSES);
      return streamClass && { layer: 'stream', properties: { class: streamClass, name } };
    }
    case 'places': {
      const kind = readClass(reader, source, PLACE_KINDS);
      return kind && { layer: 'place', properties: { kind, name } };
    }
    case 'land': {
      const landClass = readClass(reader, source, LAND_CLASSES);
      const access =
        reader.readMapped(source.accessField, source.accessMapping, LAND_ACCESS_LEVELS) ??
        undefined;
      return (
        landClass && {
          layer: 'land',
          properties: { class: landClass, name, access, source: credit },
        }
      );
    }
    case 'landcover': {
      const coverClass = readClass(reader, source, LANDCOVER_CLASSES);
      return coverClass && { layer: 'landcover', properties: { class: coverClass } };
    }
    case 'buildings':
      return { layer: 'building', properties: {} };
    case 'huntingUnits':
      return { layer: 'hunting_unit', properties: { name: name ?? '', source: credit } };
    case 'sections':
      return { layer: 'section', properties: { name: name?.replace(LEADING_ZEROS, '') } };
    case 'infrastructure':
      return { layer: 'infrastructure', properties: { class: source.class } };
    case 'trails':
      return { layer: 'trail', properties: { name } };
    case 'water':
      return { layer: 'water', properties: { name } };
  }
}
