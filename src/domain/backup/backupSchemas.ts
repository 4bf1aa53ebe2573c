import * as z from 'zod/mini';
import { LOG_ACTIONS } from '../log/logEntry';
import { MAXIMUM_REFERENCE_LENGTH } from '../reference/reference';
import { GAP, IUPAC_CODES } from '../sequence/iupac';
import { MIXED_PEAK_SHARE_RULE, QUALITY_GAP_RULE } from '../settings/settings';
import type { NumberRule } from '../text/parseNumber';
import { compareReadPositions, type ReadPosition } from '../trace/readPosition';
import { MINIMUM_MEAN_Q_RULE, MOTT_LIMIT_RULE, WINDOW_SIZE_RULE } from '../trimming/trimSettings';

function createRuleSchema({ minimum, maximum, isInteger }: NumberRule) {
  return (isInteger ? z.int() : z.number()).check(z.gte(minimum), z.lte(maximum));
}

function arePositionsAscending(positions: readonly ReadPosition[]): boolean {
  return positions
    .slice(1)
    .every((position, index) => compareReadPositions(positions[index], position) < 0);
}

const INDEX = z.int().check(z.gte(0));
const RANGE_FIELDS = { start: INDEX, end: INDEX };
const RECORD_FIELDS = { id: z.string(), name: z.string(), createdAt: z.int() };
const CODE_OR_GAP = z.enum([...IUPAC_CODES, GAP]);

/** Parsed first, because a later version may change everything else. */
export const VERSION_SCHEMA = z.object({ version: z.int() });

export const MANIFEST_SCHEMA = z.object({
  createdAt: z.int(),
  crc32ByEntryName: z.record(z.string(), z.int()),
});

export const SETTINGS_SCHEMA = z.partial(
  z.object({
    trimMethod: z.enum(['mott', 'window']),
    mottLimit: createRuleSchema(MOTT_LIMIT_RULE),
    windowSize: createRuleSchema(WINDOW_SIZE_RULE),
    minimumMeanQ: createRuleSchema(MINIMUM_MEAN_Q_RULE),
    mixedPeakShare: createRuleSchema(MIXED_PEAK_SHARE_RULE),
    qualityGap: createRuleSchema(QUALITY_GAP_RULE),
    channelPalette: z.enum(['standard', 'colorBlind']),
  }),
);

export const BATCH_SCHEMA = z.looseObject(RECORD_FIELDS);

const TRIM_SCHEMA = z.discriminatedUnion('method', [
  z.object({ method: z.literal('mott'), limit: createRuleSchema(MOTT_LIMIT_RULE) }),
  z.object({
    method: z.literal('window'),
    windowSize: createRuleSchema(WINDOW_SIZE_RULE),
    minimumMeanQ: createRuleSchema(MINIMUM_MEAN_Q_RULE),
  }),
  z.object({ method: z.literal('manual'), range: z.object(RANGE_FIELDS) }),
]);

/** What the user added to a trace. Everything else is decoded again from the original. */
export const TRACE_SCHEMA = z.object({
  id: z.string(),
  name: z.string(),
  fileName: z.string(),
  sha256: z.string(),
  /** Null when the original was missing or damaged at the time of the backup. */
  originalEntryName: z.nullable(z.string()),
  importedAt: z.int(),
  isSample: z.boolean(),
  batchId: z.nullable(z.string()),
  trim: TRIM_SCHEMA,
  keptRange: z.object(RANGE_FIELDS),
  edits: z.readonly(
    z
      .array(
        z.object({
          baseIndex: INDEX,
          insertionOffset: INDEX,
          originalBase: CODE_OR_GAP,
          newBase: CODE_OR_GAP,
          editedAt: z.int(),
        }),
      )
      .check(z.refine(arePositionsAscending)),
  ),
});

export type BackupTrace = z.infer<typeof TRACE_SCHEMA>;

export const REFERENCE_SCHEMA = z.object({
  ...RECORD_FIELDS,
  isSaved: z.boolean(),
  circular: z.boolean(),
  sequence: z.string().check(z.minLength(1), z.maxLength(MAXIMUM_REFERENCE_LENGTH)),
  features: z.array(
    z.looseObject({
      name: z.string(),
      type: z.string(),
      parts: z.array(z.object({ ...RANGE_FIELDS, strand: z.literal([1, -1]) })),
      codonStart: z.int(),
      geneticCodeId: z.int(),
    }),
  ),
});

/** `summary` and `body` are restored as they were written; the manifest's checksums cover them. */
export const RESULT_SCHEMA = z.object({
  ...RECORD_FIELDS,
  referenceId: z.nullable(z.string()),
  fingerprint: z.nullable(z.string()),
  sources: z.array(
    z.object({
      kind: z.enum(['trace', 'consensus']),
      id: z.string(),
      name: z.string(),
      fingerprint: z.string(),
    }),
  ),
  summary: z.looseObject({}),
  body: z.looseObject({}),
});

export const LOG_PAGE_SCHEMA = z.array(
  z.object({
    at: z.int(),
    action: z.enum(LOG_ACTIONS),
    targetId: z.nullable(z.string()),
    detail: z.string(),
  }),
);
