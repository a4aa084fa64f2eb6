import { expect, it } from 'vitest';
import { connectDatabase } from './connection';

it('names DATABASE_URL and not its value when a password is not percent-encoded', () => {
  expect(() => connectDatabase('postgresql://sidehill:se/cret@localhost/sidehill')).toThrow(
    /^DATABASE_URL is invalid \(TypeError: Invalid URL\)\. Percent-encode/,
  );
});
