const SAMPLE_RATE_HZ = 8000;
const HEADER_BYTE_COUNT = 44;

/** Returns silent 16-bit mono PCM audio. */
export function buildWavFile(durationSec) {
  const dataByteCount = 2 * SAMPLE_RATE_HZ * durationSec;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per frame
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  return file;
}
