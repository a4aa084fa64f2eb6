/** Returns an error whose message is that of `cause`, starting with `context`. */
export function addErrorContext(context: string, cause: unknown): Error {
  const message = cause instanceof Error ? cause.message : String(cause);
  return new Error(message.startsWith(context) ? message : `${context}: ${message}`, { cause });
}
