const SAMPLE_RATE_HZ = 22_050;
const ATTACK_S = 0.005;
/** Amplitudes of a note's first harmonics. The upper ones carry it over road noise. */
const HARMONIC_AMPLITUDES = [0.5, 0.16, 0.07];

interface Note {
  frequencyHz: number;
  startS: number;
  durationS: number;
}

const SCORES: Record<string, Note[]> = {
  // A rising chime: G5, C6, E6.
  alert: [
    { frequencyHz: 784, startS: 0, durationS: 0.3 },
    { frequencyHz: 1047, startS: 0.11, durationS: 0.3 },
    { frequencyHz: 1319, startS: 0.22, durationS: 0.5 },
  ],
  // Two falling pulses: A5, F5.
  overspeed: [
    { frequencyHz: 880, startS: 0, durationS: 0.22 },
    { frequencyHz: 698, startS: 0.2, durationS: 0.36 },
  ],
  // Played to take Android's audio focus before speech.
  silence: [{ frequencyHz: 0, startS: 0, durationS: 0.05 }],
};

function sampleNote({ frequencyHz, startS, durationS }: Note, timeS: number): number {
  const ageS = timeS - startS;
  if (ageS < 0 || ageS > durationS) {
    return 0;
  }
  const envelope = Math.min(1, ageS / ATTACK_S) * (1 - ageS / durationS) ** 2;
  const phaseRad = 2 * Math.PI * frequencyHz * ageS;
  return HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) => sum + envelope * amplitude * Math.sin(phaseRad * (index + 1)),
    0,
  );
}

/** Encodes `samples`, each in [-1, 1], as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 0x7fff).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

export function createSounds(): { name: string; wav: Buffer }[] {
  return Object.entries(SCORES).map(([name, notes]) => {
    const totalDurationS = Math.max(...notes.map(({ startS, durationS }) => startS + durationS));
    const samples = Array.from({ length: Math.ceil(totalDurationS * SAMPLE_RATE_HZ) }, (_, index) =>
      notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ), 0),
    );
    return { name, wav: encodeWav(samples) };
  });
}
