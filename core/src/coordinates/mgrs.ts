import * as mgrsNamespace from 'mgrs';

type Mgrs = Pick<typeof mgrsNamespace, 'forward' | 'toPoint'>;

const mgrsModule: Mgrs & { default?: Mgrs } = mgrsNamespace;

/** Node loads the package's UMD build as a default export. Bundlers give only named exports. */
export const mgrs: Mgrs = mgrsModule.default ?? mgrsModule;
