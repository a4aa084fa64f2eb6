import { getEncoding } from 'encoding-sniffer/sniffer';
import { Parser } from 'htmlparser2';
import { checkNestingDepth } from './limits';
import { getTagSeparator, HTML_TAG_NAMES } from './notes';

const CHUNK_BYTES = 256 * 1024;

export interface XmlElement {
  /** Without a namespace prefix, since real files use undeclared and misspelled namespaces. */
  name: string;
  attributes: Record<string, string | undefined>;
  parent: XmlElement | null;
  children: XmlElement[];
  text: string;
}

export interface XmlHandler {
  onRootStart(name: string): void;
  /** Returns true if it has consumed `element`, which is then not added to its parent. */
  consumeElement(element: XmlElement): boolean;
  onBytesRead(byteCount: number): void;
}

/**
 * Streams the elements of a document to `handler`, each after its children. No DTD is read.
 * @returns Whether the document was complete. If not, the open elements are still passed on.
 */
export function parseXml(bytes: Uint8Array, handler: XmlHandler): boolean {
  const openElements: XmlElement[] = [];
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        const parent = openElements.at(-1) ?? null;
        if (parent === null) handler.onRootStart(name);
        checkNestingDepth(openElements.push({ name, attributes, parent, children: [], text: '' }));
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element) element.text += text;
      },
      onclosetag() {
        const element = openElements.pop();
        if (element) closeElement(element);
      },
    },
    { xmlMode: true },
  );

  function closeElement(element: XmlElement): void {
    const { name, parent, text } = element;
    // Hand-edited and script-written files put unescaped HTML in their descriptions.
    if (parent && HTML_TAG_NAMES.has(name)) parent.text += getTagSeparator(name) + text;
    if (!handler.consumeElement(element)) parent?.children.push(element);
  }

  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'UTF-8' }));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    parser.write(decoder.decode(chunk, { stream: true }));
    handler.onBytesRead(chunk.length);
  }

  // Unfinished text is dropped: a coordinate cut from "45.1234" to "4" would still look valid.
  for (const element of openElements.reverse()) closeElement({ ...element, text: '' });
  return openElements.length === 0;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

/** Returns the outermost elements called `name` below `element`, in document order. */
export function findDescendants(element: XmlElement | undefined, name: string): XmlElement[] {
  if (!element) return [];
  return element.children.flatMap((child) =>
    child.name === name ? child : findDescendants(child, name),
  );
}

/** Returns the trimmed text with XML's line ends, or '' if there is no element. */
export function getText(element: XmlElement | undefined): string {
  return element?.text.replace(/\r\n?/g, '\n').trim() ?? '';
}

export function getChildText(element: XmlElement | undefined, name: string): string {
  return getText(findChild(element, name));
}

export function getDescendantText(element: XmlElement | undefined, name: string): string {
  return getText(findDescendants(element, name)[0]);
}
