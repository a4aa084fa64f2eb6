import { expect, it, vi } from 'vitest';
import { createBundleManifest } from './manifest';

it('reads no further file after the request is aborted', async () => {
  const controller = new AbortController();
  const readFile = vi.fn().mockResolvedValue(null);

  const manifest = createBundleManifest(readFile, [-111, 44, -109, 46], controller.signal);
  controller.abort();

  await expect(manifest).rejects.toMatchObject({ code: 'request_aborted' });
  expect(readFile).toHaveBeenCalledOnce();
});
