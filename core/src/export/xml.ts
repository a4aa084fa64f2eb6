import { escapeUTF8 } from 'entities';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Everything outside XML 1.0's `Char` production, which no escape can represent. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

type Value = string | number | null;

/** Returns an element around `children`, which must be XML. Null attributes are left out. */
export function formatElement(
  name: string,
  children: string[],
  attributes: Record<string, Value> = {},
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => (value === null ? '' : ` ${key}="${formatValue(value)}"`))
    .join('');
  const content = children.join('');
  return content === ''
    ? `<${name}${attributeText}/>\n`
    : `<${name}${attributeText}>${content}</${name}>\n`;
}

/** Returns an element around the escaped `value`, or '' if `value` is null. */
export function formatTextElement(name: string, value: Value): string {
  return value === null ? '' : `<${name}>${formatValue(value)}</${name}>`;
}

/** Returns `value` without the exponent notation that `xsd:decimal` forbids. */
export function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e')
    ? value.toLocaleString('en-US', { useGrouping: false, maximumSignificantDigits: 21 })
    : text;
}

function formatValue(value: string | number): string {
  return typeof value === 'number'
    ? formatDecimal(value)
    : escapeUTF8(value.replace(FORBIDDEN_CHARACTER_PATTERN, ''));
}
