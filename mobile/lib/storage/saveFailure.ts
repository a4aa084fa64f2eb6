/** Returns true if `error`, or its cause, is SQLite's or the file system's out-of-space error. */
export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    /disk is full|no space left|ENOSPC|out of space|enough space/i.test(error.message) ||
    isDiskFullError(error.cause)
  );
}

/** Returns the text to show the user when a local write fails with `error`. */
export function getSaveFailureMessage(error: unknown): string {
  return isDiskFullError(error)
    ? 'Not enough space. Free some storage and try again.'
    : "Couldn't save. Try again.";
}
