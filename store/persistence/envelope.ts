import { z } from 'zod';

const STORAGE_VERSION = 1;

/** The content of one storage key. Rewriting a key carries `invalid` and `quarantined` over unchanged. */
export interface Envelope<T> {
  records: T[];
  /** Entries that failed validation. A value that is not an envelope at all becomes one string entry. */
  invalid: unknown[];
  /** Invalid entries that the user has acknowledged. They are no longer reported. */
  quarantined: unknown[];
}

const newerEnvelopeSchema = z.object({ version: z.number().gt(STORAGE_VERSION) });

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  records: z.array(z.unknown()),
  quarantined: z.array(z.unknown()).default([]),
});

export function parseEnvelope<T>(
  text: string | null,
  recordSchema: z.ZodType<T>,
): Envelope<T> | 'newerVersion' {
  if (text === null) return { records: [], invalid: [], quarantined: [] };

  const json = parseJson(text);
  if (newerEnvelopeSchema.safeParse(json).success) return 'newerVersion';

  const stored = envelopeSchema.safeParse(json);
  if (!stored.success) return { records: [], invalid: [text], quarantined: [] };

  const envelope: Envelope<T> = { records: [], invalid: [], quarantined: stored.data.quarantined };
  for (const entry of stored.data.records) {
    const record = recordSchema.safeParse(entry);
    if (record.success) envelope.records.push(record.data);
    else envelope.invalid.push(entry);
  }
  return envelope;
}

export function serializeEnvelope<T>({ records, invalid, quarantined }: Envelope<T>): string {
  return JSON.stringify({ version: STORAGE_VERSION, records: [...records, ...invalid], quarantined });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
