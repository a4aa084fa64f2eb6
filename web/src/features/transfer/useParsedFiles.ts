import type { ImportResult } from '@sidehill/core/import';
import { proxy, wrap } from 'comlink';
import { useEffect, useState } from 'react';
import type { ParseFiles } from './importWorker';

const READ_FAILURE_MESSAGE = "Can't read this file right now. Reload the page and try again.";

type ParseOutcome =
  { result: ImportResult; errorMessage?: undefined } | { result?: undefined; errorMessage: string };

/** Parses `files` in a worker, which stops when the caller unmounts. `outcome` is null until done. */
export function useParsedFiles(files: File[]): { progress: number; outcome: ParseOutcome | null } {
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<ParseOutcome | null>(null);

  useEffect(() => {
    const worker = new Worker(new URL('./importWorker.ts', import.meta.url), { type: 'module' });
    worker.onerror = () => setOutcome({ errorMessage: READ_FAILURE_MESSAGE });
    wrap<ParseFiles>(worker)(files, proxy(setProgress)).then(
      (result) => setOutcome({ result }),
      // An error keeps its name across the worker boundary, but not its class.
      ({ name, message }: Error) =>
        setOutcome({ errorMessage: name === 'ImportError' ? message : READ_FAILURE_MESSAGE }),
    );
    return () => worker.terminate();
  }, [files]);

  return { progress, outcome };
}
