import { addErrorContext } from './errorContext';

/** Runs `action`, and starts the message of any error with `filePath`. */
export async function runWithFilePathInErrors<Result>(
  filePath: string,
  action: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw addErrorContext(filePath, error);
  }
}
