// Writes the Scanner's sounds to app/assets/sounds. Run it with `node dev/synthesize-sounds.js`.

import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 22_000;
const FADE_SAMPLE_COUNT = 150;

// Notes as [frequency in Hz, duration in ms]; 0 Hz is a rest. The sounds differ in rhythm as well
// as in pitch, so that they can be told apart beside a fume hood.
const SOUNDS = {
  counted: [[1568, 110]],
  'moved-in': [
    [1047, 80],
    [1568, 130],
  ],
  'already-counted': [
    [784, 50],
    [0, 50],
    [784, 50],
  ],
  saved: [[523, 60]],
  attention: [
    [698, 120],
    [0, 30],
    [554, 120],
    [0, 30],
    [440, 220],
  ],
};

function synthesizeNote([frequency, durationMs]) {
  const sampleCount = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
    const envelope = Math.min(1, Math.min(index, sampleCount - index) / FADE_SAMPLE_COUNT);
    return PEAK_AMPLITUDE * envelope * (0.8 * Math.sin(phase) + 0.2 * Math.sin(3 * phase));
  });
}

/** Encodes `samples` as a 16-bit mono PCM WAV file. */
function encodeWav(samples) {
  const headerSize = 44;
  const file = Buffer.alloc(headerSize + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per sample
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample), headerSize + 2 * index));
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  const outputUrl = new URL(`../app/assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(outputUrl, encodeWav(notes.flatMap(synthesizeNote)));
}
