import { MAX_NAME_LENGTH } from '../records';
import { getChildText, type XmlElement } from './xml';

/**
 * Returns a function that gives the path of a Folder element, such as "Elk 2024 / Stands", and ''
 * for any other element. Call it after the whole document is read, since a name may come last.
 */
export function createFolderPathReader(): (element: XmlElement | null) => string {
  const pathsByFolder = new Map<XmlElement, string>();

  return function readFolderPath(element) {
    if (element?.name !== 'Folder') return '';
    if (!pathsByFolder.has(element)) {
      const name = getChildText(element, 'name').slice(0, MAX_NAME_LENGTH);
      pathsByFolder.set(
        element,
        [readFolderPath(element.parent), name].filter(Boolean).join(' / '),
      );
    }
    return pathsByFolder.get(element)!;
  };
}
