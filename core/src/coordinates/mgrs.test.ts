import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';

it('formats MGRS under Node, where no bundler converts the UMD package', () => {
  const script = `
    import { formatCoordinates } from '@sidehill/core/coordinates';
    process.stdout.write(formatCoordinates({ lat: 45, lon: -110 }, 'mgrs'));
  `;

  const output = execFileSync(process.execPath, ['--import=tsx', '--input-type=module'], {
    input: script,
    encoding: 'utf8',
  });

  expect(output).toBe('12T WQ 78815 83436');
});
