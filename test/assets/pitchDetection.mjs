const FFT_SIZE = 2 ** 16;
const MIN_FREQUENCY_HZ = 25;
const PERIOD_PEAK_RATIO = 0.95;
/** Up to this note a phone speaker reproduces partials 2–4 but not the fundamental. */
const HIGHEST_BASS_MIDI = 57;

/** In-place radix-2 FFT, by decimation in time. */
function applyFft(real, imaginary) {
  for (let index = 1, reversed = 0; index < FFT_SIZE; index++) {
    let bit = FFT_SIZE >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed ^= bit;
    if (index < reversed) {
      [real[index], real[reversed]] = [real[reversed], real[index]];
      [imaginary[index], imaginary[reversed]] = [imaginary[reversed], imaginary[index]];
    }
  }
  for (let half = 1; half < FFT_SIZE; half *= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = Math.cos((-Math.PI * offset) / half);
      const sine = Math.sin((-Math.PI * offset) / half);
      for (let even = offset; even < FFT_SIZE; even += 2 * half) {
        const odd = even + half;
        const productReal = real[odd] * cosine - imaginary[odd] * sine;
        const productImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - productReal;
        imaginary[odd] = imaginary[even] - productImaginary;
        real[even] += productReal;
        imaginary[even] += productImaginary;
      }
    }
  }
}

function calculatePowerSpectrum(frames) {
  const real = new Float64Array(FFT_SIZE);
  const imaginary = new Float64Array(FFT_SIZE);
  frames.forEach((value, index) => {
    real[index] = value * Math.sin((Math.PI * index) / frames.length) ** 2;
  });
  applyFft(real, imaginary);
  return real.map((value, index) => value ** 2 + imaginary[index] ** 2);
}

/** Returns the vertex of the parabola through `values[index]` and its two neighbours. */
function interpolatePeak(values, index) {
  const [before, peak, after] = values.subarray(index - 1, index + 2);
  const offset = (before - after) / (2 * (before - 2 * peak + after));
  return { index: index + offset, value: peak - ((before - after) * offset) / 4 };
}

/** Returns the shortest lag whose autocorrelation peak is close to the highest one. */
function detectPeriod(spectrum, maxLag) {
  const correlation = spectrum.slice();
  applyFft(correlation, new Float64Array(FFT_SIZE));
  const peaks = [];
  for (let lag = correlation.findIndex((value) => value < 0); lag < maxLag; lag++) {
    if (correlation[lag] > correlation[lag - 1] && correlation[lag] >= correlation[lag + 1]) {
      peaks.push(interpolatePeak(correlation, lag));
    }
  }
  const highestValue = Math.max(...peaks.map((peak) => peak.value));
  return peaks.find((peak) => peak.value >= highestValue * PERIOD_PEAK_RATIO).index;
}

/**
 * Returns the power-weighted mean bin within 50 cents of `centerBin`. A string's partial can split
 * into two peaks of similar height, so the highest peak alone is not a stable estimate.
 */
function findPartialBin(spectrum, centerBin) {
  let power = 0;
  let weightedBinSum = 0;
  for (let bin = Math.ceil(centerBin * 2 ** (-1 / 24)); bin < centerBin * 2 ** (1 / 24); bin++) {
    power += spectrum[bin];
    weightedBinSum += spectrum[bin] * bin;
  }
  return weightedBinSum / power;
}

function convertToMidi(frequencyHz) {
  return 69 + 12 * Math.log2(frequencyHz / 440);
}

/**
 * Returns the pitch of `frames` as a fractional MIDI number, without knowing the expected note.
 * Autocorrelation gives the note and its octave; the spectrum then gives the exact frequency.
 */
export function detectPitch(frames, sampleRate) {
  const spectrum = calculatePowerSpectrum(frames);
  const period = detectPeriod(spectrum, sampleRate / MIN_FREQUENCY_HZ);
  const isBass = Math.round(convertToMidi(sampleRate / period)) <= HIGHEST_BASS_MIDI;
  const fundamentalBins = (isBass ? [2, 3, 4] : [1])
    .map((partial) => findPartialBin(spectrum, (partial * FFT_SIZE) / period) / partial)
    .sort((a, b) => a - b);
  const medianBin = fundamentalBins[Math.floor(fundamentalBins.length / 2)];
  return convertToMidi((medianBin * sampleRate) / FFT_SIZE);
}
