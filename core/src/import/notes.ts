import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';

const ONX_NOTES_START = /^name=.*\nnotes=/;
const ONX_NOTES_END = '\nid=';
const MAX_ONX_NESTING_DEPTH = 10;

export const HTML_TAG_NAMES = new Set(
  'a b body br div em font h1 h2 h3 h4 h5 h6 html i img li ol p span strong table tbody td th thead tr u ul'.split(
    ' ',
  ),
);
/** Text with other words in angle brackets, such as "<Big Eight>", is not treated as HTML. */
const HTML_TAG_PATTERN = new RegExp(`</?(${[...HTML_TAG_NAMES].join('|')})[\\s/>]`, 'i');
const IMAGE_TAG_PATTERN = /<img\s/i;
const LINE_BREAK_TAG_PATTERN = /^(br|div|h\d|li|p|tr)$/;
const CELL_TAG_PATTERN = /^t[dh]$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;

/**
 * Returns the `notes` value of onX's `key=value` description, and any other text unchanged. onX
 * nests the whole block in `notes` each time it imports its own export.
 */
export function extractOnxNotes(description: string): string {
  let notes = description;
  for (let depth = 0; depth < MAX_ONX_NESTING_DEPTH && ONX_NOTES_START.test(notes); depth++) {
    const endIndex = notes.lastIndexOf(ONX_NOTES_END);
    notes = (endIndex === -1 ? notes : notes.slice(0, endIndex)).replace(ONX_NOTES_START, '');
  }
  return notes.trim();
}

/** Returns the white space that separates an HTML element's text from the text around it. */
export function getTagSeparator(tagName: string): string {
  if (LINE_BREAK_TAG_PATTERN.test(tagName)) return '\n';
  return CELL_TAG_PATTERN.test(tagName) ? ' ' : '';
}

/** Returns the text that Google Earth shows for a KML description, which may be HTML. */
export function convertDescriptionToText(description: string): string {
  if (!HTML_TAG_PATTERN.test(description)) return decodeHTMLStrict(description);

  let text = '';
  let isHidden = false;
  new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG_PATTERN.test(name);
      if (LINE_BREAK_TAG_PATTERN.test(name)) text += '\n';
    },
    ontext(content) {
      if (!isHidden) text += content.replaceAll('\n', ' ');
    },
    onclosetag(name) {
      isHidden = false;
      text += getTagSeparator(name);
    },
  }).end(description);

  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** Returns the `src` of each image in `html`. */
export function listImageUrls(html: string): string[] {
  if (!IMAGE_TAG_PATTERN.test(html)) return [];
  const urls: string[] = [];
  new Parser({
    onopentag(name, { src }) {
      if (name === 'img' && src) urls.push(src);
    },
  }).end(html);
  return urls;
}
