// Builds assets/samples and services/audio/sampleAssets.ts from recordings/. Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { calculateSum, createRange, getItemAt } from '../domain/collections';
import { INSTRUMENTS, NOTE_RANGES, type Instrument } from '../domain/instruments';
import { NOTE_DURATION_MS } from '../services/audio/samplePlayer';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const RECORDINGS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'recordings');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/samples');
const ASSET_TABLE_PATH = path.join(PROJECT_DIRECTORY, 'services/audio/sampleAssets.ts');

const SAMPLE_RATE = 44_100;
const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];
const ONSET_PEAK_RATIO = 0.1;
const PRE_ONSET_MS = 2;
const FADE_IN_MS = 1;
const FADE_OUT_MS = 250;
const LOUDNESS_WINDOW_MS = 300;
const TARGET_RMS_DBFS = -21.5;
/** Under half of full scale, with a margin for encoding: no two notes can sum to clipping. */
const MAX_PEAK_DBFS = -6.3;

interface Recording {
  instrument: string;
  midi: number;
  measuredCents: number;
}

function readManifest(): Recording[] {
  const text = readFileSync(path.join(RECORDINGS_DIRECTORY, 'manifest.csv'), 'utf8');
  const rows = text.trim().split('\n');
  const header = getItemAt(rows, 0).split(',');
  return rows.slice(1).map((row) => {
    const getCell = (column: string): string => getItemAt(row.split(','), header.indexOf(column));
    return {
      instrument: getCell('instrument'),
      midi: Number(getCell('midi')),
      measuredCents: Number(getCell('measured_cents')),
    };
  });
}

function formatBaseName(instrument: string, midi: number): string {
  return `${instrument}_${String(midi).padStart(3, '0')}`;
}

function listMidis(instrument: Instrument): number[] {
  return createRange(NOTE_RANGES[instrument].lowestMidi, NOTE_RANGES[instrument].highestMidi);
}

/** A tie goes to the higher recording, because lowering a note does not shorten its decay. */
function findNearestRecording(
  manifest: readonly Recording[],
  instrument: Instrument,
  midi: number,
): Recording {
  const recordings = manifest
    .filter((recording) => recording.instrument === instrument)
    .sort((a, b) => Math.abs(a.midi - midi) - Math.abs(b.midi - midi) || b.midi - a.midi);
  return getItemAt(recordings, 0);
}

function runFfmpeg(ffmpegArguments: readonly string[], input?: Uint8Array): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments], { input });
}

function countFrames(durationMs: number): number {
  return Math.round((durationMs / 1000) * SAMPLE_RATE);
}

function findPeak(frames: Float32Array): number {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Decodes `recording`, resampled to the equal-tempered pitch of `midi`. */
function decodeAtPitch(recording: Recording, midi: number): Float32Array {
  const shiftCents = (midi - recording.midi) * 100 - recording.measuredCents;
  const shiftedRate = Math.round(SAMPLE_RATE * 2 ** (shiftCents / 1200));
  const fileName = `${formatBaseName(recording.instrument, recording.midi)}.flac`;
  const inputPath = path.join(RECORDINGS_DIRECTORY, recording.instrument, fileName);
  // Floating-point samples keep the resampler's overshoot from clipping.
  const filters = `aformat=flt,asetrate=${shiftedRate},aresample=${SAMPLE_RATE}:filter_size=128`;
  const bytes = runFfmpeg(['-i', inputPath, '-af', filters, ...RAW_FORMAT, 'pipe:1']);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Returns `NOTE_DURATION_MS` of `frames` with the onset at `PRE_ONSET_MS`. */
function trimToNote(frames: Float32Array): Float32Array {
  const peak = findPeak(frames);
  const onsetIndex = frames.findIndex((value) => Math.abs(value) > peak * ONSET_PEAK_RATIO);
  const startIndex = onsetIndex - countFrames(PRE_ONSET_MS);
  // A negative index pads a recording whose onset is earlier than `PRE_ONSET_MS` with silence.
  return new Float32Array(countFrames(NOTE_DURATION_MS)).map(
    (_, index) => frames[startIndex + index] ?? 0,
  );
}

function applyFades(frames: Float32Array): Float32Array {
  const getFadeGain = (distance: number, fadeMs: number): number =>
    (1 - Math.cos(Math.PI * Math.min(1, distance / countFrames(fadeMs)))) / 2;
  return frames.map(
    (value, index) =>
      value * getFadeGain(index, FADE_IN_MS) * getFadeGain(frames.length - 1 - index, FADE_OUT_MS),
  );
}

function normalizeLoudness(frames: Float32Array): Float32Array {
  const window = [...frames.subarray(0, countFrames(LOUDNESS_WINDOW_MS))];
  const rms = Math.sqrt(calculateSum(window.map((value) => value ** 2)) / window.length);
  const gain = Math.min(
    10 ** (TARGET_RMS_DBFS / 20) / rms,
    10 ** (MAX_PEAK_DBFS / 20) / findPeak(frames),
  );
  return frames.map((value) => value * gain);
}

function encodeMp3(frames: Float32Array, outputPath: string): void {
  const encoding = ['-c:a', 'libmp3lame', '-q:a', '2', '-id3v2_version', '0'];
  runFfmpeg(
    [...RAW_FORMAT, '-i', 'pipe:0', ...encoding, outputPath],
    new Uint8Array(frames.buffer),
  );
}

function formatAssetTable(): string {
  const entries = INSTRUMENTS.flatMap((instrument) => [
    `  ${instrument}: {`,
    ...listMidis(instrument).map(
      (midi) =>
        `    ${midi}: () => require('../../assets/samples/${formatBaseName(instrument, midi)}.mp3'),`,
    ),
    '  },',
  ]);
  return [
    '// Generated by `npm run build:samples`. Do not edit.',
    "import type { Instrument } from '../../domain/instruments';",
    '',
    '/** Metro asset ids by MIDI number. The functions keep the asset modules from loading at launch. */',
    'export const SAMPLE_ASSETS: Record<Instrument, Record<number, () => number>> = {',
    ...entries,
    '};',
    '',
  ].join('\n');
}

function buildSamples(): void {
  const manifest = readManifest();
  // Fails before the committed samples are deleted if ffmpeg is not installed.
  runFfmpeg(['-version']);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const instrument of INSTRUMENTS) {
    for (const midi of listMidis(instrument)) {
      const frames = decodeAtPitch(findNearestRecording(manifest, instrument, midi), midi);
      const outputPath = path.join(OUTPUT_DIRECTORY, `${formatBaseName(instrument, midi)}.mp3`);
      encodeMp3(normalizeLoudness(applyFades(trimToNote(frames))), outputPath);
    }
  }
  writeFileSync(ASSET_TABLE_PATH, formatAssetTable());
}

buildSamples();
