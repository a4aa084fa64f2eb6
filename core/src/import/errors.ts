/** The file cannot be imported. `message` is written for the user. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
