import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getAndroidResourceIdentifier } from '@react-native/assets-registry/path-support';
import { createRange } from '../../domain/collections';
import { SAMPLE_ASSETS } from '../../services/audio/sampleAssets';

const EXPECTED_NOTES = [
  ...createRange(36, 96).map((midi) => ({ instrument: 'piano', midi })),
  ...createRange(40, 76).map((midi) => ({ instrument: 'guitar', midi })),
];

const formatFileName = ({ instrument, midi }) =>
  `${instrument}_${String(midi).padStart(3, '0')}.mp3`;
const parseMidi = (fileName) => Number(fileName.match(/_(\d{3})\.mp3$/)[1]);

let samples;

beforeAll(() => {
  const scriptPath = path.join(__dirname, 'measureSamples.mjs');
  samples = JSON.parse(execFileSync(process.execPath, [scriptPath], { encoding: 'utf8' }));
});

/** Returns the measurements of the samples that fail `isValid`, so that a failure names them. */
const findInvalidSamples = (isValid) => samples.filter((sample) => !isValid(sample));

describe('the sample set', () => {
  it('holds piano MIDI 36–96 and guitar MIDI 40–76 and no other file', () => {
    const fileNames = samples.map((sample) => sample.fileName);
    expect(fileNames.sort()).toEqual(EXPECTED_NOTES.map(formatFileName).sort());
  });

  it('takes at most 2 MB', () => {
    const byteCount = samples.reduce((sum, sample) => sum + sample.byteCount, 0);
    expect(byteCount).toBeLessThanOrEqual(2_000_000);
  });

  it('varies in loudness by at most 2 dB', () => {
    const levels = samples.map((sample) => sample.loudnessDb);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThanOrEqual(2);
  });

  it('does not clip when any two notes sound together, at any offset', () => {
    const highestPeak = 10 ** (Math.max(...samples.map((sample) => sample.peakDb)) / 20);
    expect(2 * highestPeak).toBeLessThan(1);
  });

  it('has 98 distinct Android resource names', () => {
    const resourceNames = samples.map(({ fileName }) =>
      getAndroidResourceIdentifier({
        httpServerLocation: '/assets/assets/samples',
        name: path.parse(fileName).name,
      }),
    );
    expect(new Set(resourceNames).size).toBe(98);
  });

  it('has an asset table entry from each note to its own file', () => {
    const fileNames = EXPECTED_NOTES.map(formatFileName);
    fileNames.forEach((fileName) =>
      jest.doMock(`../../assets/samples/${fileName}`, () => fileName),
    );
    const assets = EXPECTED_NOTES.map(({ instrument, midi }) => SAMPLE_ASSETS[instrument][midi]());
    expect(assets).toEqual(fileNames);
  });
});

describe('every sample', () => {
  it('decodes without errors', () => {
    expect(findInvalidSamples(({ decodeErrorCount }) => decodeErrorCount === 0)).toEqual([]);
  });

  it('lasts 1.5 s', () => {
    expect(findInvalidSamples(({ durationMs }) => Math.abs(durationMs - 1500) < 1)).toEqual([]);
  });

  it('fades to below -60 dBFS in its last 10 ms', () => {
    expect(findInvalidSamples(({ finalPeakDb }) => finalPeakDb < -60)).toEqual([]);
  });

  it('is within 3 cents of the note and octave in its file name', () => {
    const isInTune = ({ fileName, pitchMidi }) => Math.abs(pitchMidi - parseMidi(fileName)) <= 0.03;
    expect(findInvalidSamples(isInTune)).toEqual([]);
  });

  it('has its attack within 5 ms of the start', () => {
    expect(findInvalidSamples(({ attackMs }) => attackMs >= 0 && attackMs <= 5)).toEqual([]);
  });
});
