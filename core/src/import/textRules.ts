import { normalizeName } from '../exchange';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../records';

/** What a decoder writes for bytes that are invalid in the file's declared encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface FittedText {
  name: string;
  notes: string | null;
  /** Why the name or the notes were shortened. */
  reasons: string[];
}

/** Fits a name and notes to their limits. A name that is too long moves to the notes in full. */
export function fitText(sourceName: string, sourceNotes: string, defaultName: string): FittedText {
  const name = normalizeName(removeUnstorableCharacters(sourceName)) || defaultName;
  let notes = removeUnstorableCharacters(sourceNotes);
  const reasons: string[] = [];
  if (name.length > MAX_NAME_LENGTH) {
    notes = `${name}\n${notes}`.trim();
    reasons.push('Its name is over 60 characters. The full name is in its notes.');
  }
  if (notes.length > MAX_NOTES_LENGTH) reasons.push('Its notes are over 1,000 characters.');
  if ((name + notes).includes(REPLACEMENT_CHARACTER)) {
    reasons.push("Some characters of its text couldn't be read. Save the file as UTF-8.");
  }
  return {
    name: truncateText(name, MAX_NAME_LENGTH),
    notes: truncateText(notes, MAX_NOTES_LENGTH) || null,
    reasons,
  };
}

/** Removes what `textSchema` refuses: NUL and unpaired surrogates. */
function removeUnstorableCharacters(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut may split a surrogate pair.
  return `${removeUnstorableCharacters(text.slice(0, maxLength - 1))}…`;
}
