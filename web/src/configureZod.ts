/**
 * The Content-Security-Policy forbids the `eval` that Zod tries when a schema is defined, so each
 * production entry point imports this module first.
 */
import { config } from 'zod';

config({ jitless: true });
