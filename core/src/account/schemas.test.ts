import { expect, it } from 'vitest';
import { verifyCodeRequestSchema } from './schemas';

it('reads 0 and 1 in a typed code as the letters O and I', () => {
  const request = verifyCodeRequestSchema.parse({ email: 'a@example.com', code: 'A0B1C2D3E4' });

  expect(request.code).toBe('AOBIC2D3E4');
});
