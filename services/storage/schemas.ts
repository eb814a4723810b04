import * as v from 'valibot';
import type { Attempt } from '../../domain/attempts';
import { INSTRUMENT_CHOICES, INSTRUMENTS, SELECTABLE_OCTAVES } from '../../domain/instruments';
import { DIRECTIONS, INTERVALS, type Interval } from '../../domain/intervals';
import { LEVELS } from '../../domain/levels';
import type { LevelProgress, Progress } from '../../domain/progress';
import { calculateStars, MAX_STARS, QUESTIONS_PER_LEVEL } from '../../domain/scoring';
import {
  DEFAULT_SETTINGS,
  LANGUAGE_CHOICES,
  NOTE_NAMINGS,
  THEME_CHOICES,
  type Settings,
} from '../../domain/settings';
import {
  getStatId,
  MAX_RECENT_MISSES,
  type IntervalStat,
  type Statistics,
} from '../../domain/statistics';

// Each exported parser accepts any input and keeps its valid entries and fields.

type Schema<Output> = v.GenericSchema<unknown, Output>;

/** Far beyond any real history, and low enough that incrementing an index stays exact. */
const MAX_BATCH_INDEX = 2 ** 32;

export interface StatsData {
  statistics: Statistics;
  /** True from the start of a reset until every attempt has been removed. */
  isResetPending: boolean;
}

export interface HeadData {
  /** Where the search for an unused batch key starts. Null means at the highest stored index. */
  nextBatchIndex: number | null;
  attempts: Attempt[];
}

function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER): Schema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Outputs the distinct members of `options` that the input array contains, in their order. */
function createSubsetSchema<Option>(options: readonly Option[]): Schema<readonly Option[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((items) => options.filter((option) => items.includes(option))),
  );
}

/** Outputs the input's entries that have a schema in `entrySchemas` and satisfy it. */
function createPartialRecordSchema<Value>(
  entrySchemas: [key: string | number, schema: Schema<Value>][],
): Schema<Record<string, Value>> {
  return v.pipe(
    v.fallback(v.record(v.string(), v.unknown()), {}),
    v.transform((record) => {
      const validEntries: Record<string, Value> = {};
      for (const [key, schema] of entrySchemas) {
        const result = v.safeParse(schema, record[key]);
        if (result.success) validEntries[key] = result.output;
      }
      return validEntries;
    }),
  );
}

/** Parses input that is not an object as `{}`, so that every field takes its fallback. */
function parseFields<Output>(schema: Schema<Output>, input: unknown): Output {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : v.parse(schema, {});
}

const countSchema = createIntegerSchema(0);
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const octavesSchema = createSubsetSchema<number>(SELECTABLE_OCTAVES.piano);

const practiceConfigSchema = v.object({
  intervals: v.fallback(createSubsetSchema(INTERVALS), []),
  directions: v.fallback(createSubsetSchema(DIRECTIONS), []),
  instrument: v.fallback(v.picklist(INSTRUMENT_CHOICES), DEFAULT_SETTINGS.defaultInstrument),
  octaves: v.fallback(octavesSchema, []),
});

const settingsSchema = v.object({
  defaultInstrument: v.fallback(v.picklist(INSTRUMENTS), DEFAULT_SETTINGS.defaultInstrument),
  defaultOctaves: v.fallback(octavesSchema, DEFAULT_SETTINGS.defaultOctaves),
  autoPlay: v.fallback(v.boolean(), DEFAULT_SETTINGS.autoPlay),
  noteNaming: v.fallback(v.nullable(v.picklist(NOTE_NAMINGS)), DEFAULT_SETTINGS.noteNaming),
  language: v.fallback(v.picklist(LANGUAGE_CHOICES), DEFAULT_SETTINGS.language),
  theme: v.fallback(v.picklist(THEME_CHOICES), DEFAULT_SETTINGS.theme),
  lastPracticeConfig: v.fallback(v.nullable(practiceConfigSchema), null),
});

function createLevelProgressSchema(levelNumber: number): Schema<LevelProgress> {
  return v.pipe(
    v.object({
      bestStars: v.fallback(v.nullable(createIntegerSchema(0, MAX_STARS)), null),
      bestScore: v.fallback(v.nullable(createIntegerSchema(0, QUESTIONS_PER_LEVEL)), null),
      lastPlayedAt: v.fallback(timestampSchema, () => new Date().toISOString()),
    }),
    v.check(({ bestStars, bestScore }) => bestStars !== null || bestScore !== null),
    v.transform(({ bestStars, bestScore, lastPlayedAt }) => ({
      levelNumber,
      bestStars: bestStars ?? calculateStars(bestScore ?? 0),
      bestScore: bestScore ?? 0,
      lastPlayedAt,
    })),
  );
}

const progressSchema = createPartialRecordSchema(
  LEVELS.map((level) => [level.number, createLevelProgressSchema(level.number)]),
);

function createStatSchema(interval: Interval): Schema<IntervalStat> {
  const otherIntervals = INTERVALS.filter((answer) => answer !== interval);
  const incorrectAnswersSchema = createPartialRecordSchema(
    otherIntervals.map((answer) => [answer, countSchema]),
  );
  return v.pipe(
    v.object({
      attempts: countSchema,
      correct: countSchema,
      recentMisses: v.fallback(createIntegerSchema(0, MAX_RECENT_MISSES), 0),
      incorrectAnswers: v.fallback(incorrectAnswersSchema, {}),
    }),
    v.check(({ attempts, correct }) => correct <= attempts),
  );
}

const statisticsSchema = createPartialRecordSchema(
  INTERVALS.flatMap((interval) => {
    const statSchema = createStatSchema(interval);
    return DIRECTIONS.map((direction): [string, Schema<IntervalStat>] => [
      getStatId(interval, direction),
      statSchema,
    ]);
  }),
);

const statsSchema = v.object({
  statistics: v.fallback(statisticsSchema, {}),
  isResetPending: v.fallback(v.boolean(), false),
});

// The field order matches `createAttempt`, so a parsed attempt serializes to the same text.
const attemptSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  mode: v.picklist(['level', 'practice']),
  levelNumber: v.nullable(createIntegerSchema(1, LEVELS.length)),
  interval: v.picklist(INTERVALS),
  direction: v.picklist(DIRECTIONS),
  instrument: v.picklist(INSTRUMENTS),
  lowNote: v.pipe(v.string(), v.regex(/^[A-G][b#]?\d$/)),
  answer: v.picklist(INTERVALS),
  correct: v.boolean(),
});

const attemptsSchema = v.pipe(
  v.array(v.fallback(v.nullable(attemptSchema), null)),
  v.transform((attempts) => attempts.filter((attempt) => attempt !== null)),
);

const headSchema = v.object({
  nextBatchIndex: v.fallback(v.nullable(createIntegerSchema(0, MAX_BATCH_INDEX)), null),
  attempts: v.fallback(attemptsSchema, () => []),
});

export function parseSettings(data: unknown): Settings {
  return parseFields(settingsSchema, data);
}

export function parseProgress(data: unknown): Progress {
  return parseFields(progressSchema, data);
}

export function parseStats(data: unknown): StatsData {
  return parseFields(statsSchema, data);
}

export function parseHead(data: unknown): HeadData {
  return parseFields(headSchema, data);
}
