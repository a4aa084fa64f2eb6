/** babel.config.js bundles this file as a string. */
declare module '*/maplibre-gl-worker.mjs' {
  const source: string;
  export default source;
}
