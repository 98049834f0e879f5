import { z } from 'zod';

export const FORMAT_VERSION = 1;

/** One object in device storage. */
export interface RecordDefinition<T extends object> {
  key: string;
  /** A zod object schema. Each field is validated separately. */
  schema: { shape: { [Field in keyof T]: z.ZodType<T[Field]> } };
  defaultValue: T;
  /** Keeps a second copy, which is read when the first is corrupt. */
  hasBackup?: boolean;
}

const envelopeSchema = z.object({
  version: z.int(),
  data: z.record(z.string(), z.unknown()),
});

export function serializeRecord(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

function parseEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Returns null when `text` is corrupt. An invalid field takes its default value.
 * Throws for a later format version, so that a downgraded app does not overwrite it.
 */
export function parseRecord<T extends object>(
  { key, schema, defaultValue }: RecordDefinition<T>,
  text: string,
): T | null {
  const envelope = parseEnvelope(text);
  if (!envelope) {
    return null;
  }
  if (envelope.version > FORMAT_VERSION) {
    throw new RangeError(
      `Record "${key}" has format version ${envelope.version}; the latest supported is ${FORMAT_VERSION}.`,
    );
  }
  const value = { ...defaultValue };
  for (const field in schema.shape) {
    const result = schema.shape[field].safeParse(envelope.data[field]);
    if (result.success) {
      value[field] = result.data;
    }
  }
  return value;
}
