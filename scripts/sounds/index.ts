import { writeFileSync } from "node:fs"
import { resolveFromRoot } from "../support/paths"

// Android resource names allow no hyphen or capital.
const OUTPUT_PATH = resolveFromRoot("assets/sounds/timer_alarm.wav")
const SAMPLE_RATE = 11025
const DURATION_SECONDS = 3
const PEAK_AMPLITUDE = 0.95 * 0x7fff
const ATTACK_SECONDS = 0.004
const DECAY_PER_SECOND = 5
/** Two rising chimes. The pitches are low, because hearing loses the high ones first with age. */
const NOTES = [0, 1.1].flatMap((chimeStart) =>
  [523.25, 659.25, 783.99, 1046.5].map((frequency, index) => ({
    frequency,
    startTime: chimeStart + index * 0.17,
  })),
)
const HARMONIC_GAINS = [1, 0.6, 0.3]

function computeNoteSample(frequency: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0
  const envelope =
    Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-DECAY_PER_SECOND * elapsedSeconds)
  const phase = 2 * Math.PI * frequency * elapsedSeconds
  const tone = HARMONIC_GAINS.reduce(
    (sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)),
    0,
  )
  return envelope * tone
}

function synthesizeChime(): Int16Array {
  const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
    NOTES.reduce(
      (sum, { frequency, startTime }) =>
        sum + computeNoteSample(frequency, index / SAMPLE_RATE - startTime),
      0,
    ),
  )
  const peak = Math.max(...samples.map(Math.abs))
  return Int16Array.from(samples, (sample) => Math.round((sample / peak) * PEAK_AMPLITUDE))
}

/** Mono, 16-bit PCM, which both phones accept as a notification sound. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44)
  header.write("RIFF", 0)
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4)
  header.write("WAVEfmt ", 8)
  header.writeUInt32LE(16, 16) // Format chunk size
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28)
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32)
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 34)
  header.write("data", 36)
  header.writeUInt32LE(samples.byteLength, 40)
  return Buffer.concat([header, Buffer.from(samples.buffer)])
}

writeFileSync(OUTPUT_PATH, encodeWav(synthesizeChime()))
