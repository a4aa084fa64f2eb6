import { isDiskFullError } from '@/lib/storage/saveFailure';
import type { DownloadFailure } from './tables';

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function classifyDownloadError(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  return isDiskFullError(error) ? 'noSpace' : 'interrupted';
}
