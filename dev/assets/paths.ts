import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');
export const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
