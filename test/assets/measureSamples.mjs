// Decodes assets/samples and prints one JSON array of measurements. It runs as a child process
// because mpg123-decoder is an ES module, which Jest's CommonJS runtime does not load.
import { readdirSync, readFileSync } from 'node:fs';
import { MPEGDecoder } from 'mpg123-decoder';
import { detectPitch } from './pitchDetection.mjs';

const SAMPLES_DIRECTORY = new URL('../../assets/samples/', import.meta.url);

const convertToDb = (amplitude) => 20 * Math.log10(Math.max(amplitude, 1e-10));

function findPeak(frames) {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

function calculateRms(frames) {
  return Math.sqrt(frames.reduce((sum, value) => sum + value ** 2, 0) / frames.length);
}

async function decodeSample(fileName) {
  const bytes = readFileSync(new URL(fileName, SAMPLES_DIRECTORY));
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(bytes);
  decoder.free();
  return { fileName, byteCount: bytes.length, errors, frames: channelData[0], sampleRate };
}

function measureSample({ fileName, byteCount, errors, frames, sampleRate }) {
  const sliceSeconds = (start, end) => frames.subarray(start * sampleRate, end * sampleRate);
  const peak = findPeak(frames);
  return {
    fileName,
    byteCount,
    decodeErrorCount: errors.length,
    durationMs: (frames.length / sampleRate) * 1000,
    pitchMidi: detectPitch(sliceSeconds(0.05, 1.05), sampleRate),
    attackMs: (frames.findIndex((value) => Math.abs(value) > peak / 10) / sampleRate) * 1000,
    loudnessDb: convertToDb(calculateRms(sliceSeconds(0, 0.3))),
    peakDb: convertToDb(peak),
    finalPeakDb: convertToDb(findPeak(frames.subarray(-0.01 * sampleRate))),
  };
}

const samples = await Promise.all(readdirSync(SAMPLES_DIRECTORY).map(decodeSample));
console.log(JSON.stringify(samples.map(measureSample), null, 2));
