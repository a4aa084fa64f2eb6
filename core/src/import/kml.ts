import { MAX_NOTES_LENGTH } from '../records';
import type { FormatReader, SourceFeature } from './features';
import { createFolderPathReader } from './kmlFolders';
import { readGeometries } from './kmlGeometry';
import { readStyleReference, resolveStyle, type StyleReference } from './kmlStyles';
import { convertDescriptionToText, extractOnxNotes, listImageUrls } from './notes';
import type { ImportWarning } from './result';
import { findChild, findDescendants, getChildText, getText, type XmlElement } from './xml';

const STYLE_ELEMENT_NAMES = ['Style', 'StyleMap', 'CascadingStyle'];

interface Placemark extends Omit<SourceFeature, 'style'> {
  styleReference: StyleReference;
  parent: XmlElement | null;
}

/** @param hasOtherDocuments Whether the archive holds documents that a relative link may name. */
export function createKmlReader(hasOtherDocuments: boolean): FormatReader {
  const placemarks: Placemark[] = [];
  const sharedStyles = new Map<string, StyleReference>();
  const warnings: ImportWarning[] = [];
  const readFolderPath = createFolderPathReader();

  function skipElement(element: XmlElement, defaultName: string, reason: string): void {
    warnings.push({
      kind: 'skipped',
      subject: getChildText(element, 'name') || defaultName,
      reason,
    });
  }

  function createFeature({ styleReference, parent, ...feature }: Placemark): SourceFeature {
    // The Folder elements of Sidehill's own exports only group records by type.
    const folderPath = feature.embeddedRecordJson === '' ? readFolderPath(parent) : '';
    return {
      ...feature,
      notes: folderPath ? `${feature.notes}\nFolder: ${folderPath}` : feature.notes,
      style: resolveStyle(styleReference, sharedStyles),
    };
  }

  return {
    consumeElement(element) {
      const id = element.attributes.id ?? element.attributes['kml:id'];
      if (id !== undefined && STYLE_ELEMENT_NAMES.includes(element.name)) {
        sharedStyles.set(id, readStyleReference(element));
      }
      switch (element.name) {
        case 'Placemark':
        case 'PhotoOverlay':
          placemarks.push(readPlacemark(element));
          return true;
        case 'NetworkLink':
          if (hasOtherDocuments && isRelativeLink(element)) return true;
          skipElement(
            element,
            'Network link',
            'It only links to another file. Download that file and import it.',
          );
          return true;
        case 'GroundOverlay':
          skipElement(
            element,
            'Image overlay',
            "It is an image overlay, which Sidehill can't show.",
          );
          return true;
        default:
          return false;
      }
    },
    // A shared style may come after the placemarks that use it.
    finishDocument: () => ({ features: placemarks.map(createFeature), warnings }),
  };
}

/** onX writes its `notes`, `icon` and `color` as ExtendedData, and has no styles. */
function readPlacemark(element: XmlElement): Placemark {
  const data = readExtendedData(element);
  const { ownStyle, sharedStyleId } = readStyleReference(element);
  const color = data.get('color') ?? '';
  return {
    name: getChildText(element, 'name') || (data.get('name') ?? data.get('NAME') ?? ''),
    notes: readNotes(element, data),
    styleReference: {
      ownStyle: {
        icon: data.get('icon') ?? ownStyle.icon,
        pointColor: ownStyle.pointColor || color,
        lineColor: ownStyle.lineColor || color,
      },
      sharedStyleId,
    },
    parent: element.parent,
    geometries: readGeometries(element),
    imageUrls: readImageUrls(element, data),
    embeddedRecordJson: getChildText(findChild(element, 'ExtendedData'), 'record'),
  };
}

/** Returns the description, and a line for each attribute whose value it does not already show. */
function readNotes(placemark: XmlElement, data: Map<string, string>): string {
  const description = convertDescriptionToText(getChildText(placemark, 'description'));
  const onxNotes = data.get('notes');
  if (!description && onxNotes !== undefined && data.has('color')) return extractOnxNotes(onxNotes);
  const shownText = description.slice(0, MAX_NOTES_LENGTH);
  const attributeLines = [...data]
    .filter(([, value]) => !shownText.includes(value) && listImageUrls(value).length === 0)
    .map(([key, value]) => `${key}: ${value}`);
  return [description, ...attributeLines].join('\n').trim();
}

function readImageUrls(placemark: XmlElement, data: Map<string, string>): string[] {
  const description = findChild(placemark, 'description');
  return [
    // Only a PhotoOverlay has an Icon of its own.
    ...findDescendants(findChild(placemark, 'Icon'), 'href').map(getText),
    // Unescaped HTML arrives as elements.
    ...findDescendants(description, 'img').flatMap(({ attributes }) => attributes.src ?? []),
    ...[getText(description), ...data.values()].flatMap(listImageUrls),
  ];
}

function readExtendedData(placemark: XmlElement): Map<string, string> {
  const extendedData = findChild(placemark, 'ExtendedData');
  const fields = [
    ...findDescendants(extendedData, 'Data'),
    ...findDescendants(extendedData, 'SimpleData'),
  ];
  return new Map(
    fields.map((field) => [
      field.attributes.name ?? '',
      getText(findChild(field, 'value') ?? field),
    ]),
  );
}

function isRelativeLink(networkLink: XmlElement): boolean {
  return findDescendants(networkLink, 'href').every(({ text }) => !text.includes('://'));
}
