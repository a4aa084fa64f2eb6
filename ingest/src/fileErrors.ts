/** Returns an error whose message is that of `cause`, starting with `filePath`. */
export function createFileError(filePath: string, cause: unknown): Error {
  const message = cause instanceof Error ? cause.message : String(cause);
  return new Error(message.startsWith(filePath) ? message : `${filePath}: ${message}`, { cause });
}

/** Runs `action`, and starts the message of any error with `filePath`. */
export async function runWithFilePathInErrors<Result>(
  filePath: string,
  action: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw createFileError(filePath, error);
  }
}
