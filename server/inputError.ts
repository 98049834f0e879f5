import type { z } from 'zod';
import { describeIssues } from '../contract/mosqueRequests';

/** A fault in an operator's file, arguments or environment. Commands print it without a stack. */
export class InputError extends Error {
  override name = 'InputError';

  constructor(
    summary: string,
    readonly problems: string[] = [],
  ) {
    super([summary, ...problems].join('\n  '));
  }
}

/** Parses `input`, or throws an `InputError` that lists every issue under `summary`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  summary: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new InputError(summary, describeIssues(result.error));
  }
  return result.data;
}

export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
