import { expect, it } from 'vitest';
import { parseIndexFile } from './indexFile';

const INDEX_TEXT = `593:421488399:d=2026110300:PRATE:surface:9 hour fcst:
595:422768852:d=2026110300:PRATE:surface:6-9 hour ave fcst:
`;

it('selects the instantaneous message and not the average of the same parameter', () => {
  expect(parseIndexFile(INDEX_TEXT)).toMatchObject([{ firstByte: 421488399, lastByte: 422768851 }]);
});

it('reads a file with a byte-order mark and CRLF line ends', () => {
  const text = `\uFEFF${INDEX_TEXT.replaceAll('\n', '\r\n')}`;

  expect(parseIndexFile(text)).toEqual(parseIndexFile(INDEX_TEXT));
});

it('refuses text that is not an index', () => {
  expect(() => parseIndexFile('<html>Over rate limit</html>')).toThrow('not in the .idx format');
});
