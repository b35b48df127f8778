/** Writes the iOS icon and splash logo, and the alarm sounds of both platforms. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const SAMPLE_RATE = 22_050;
const CHIME_SECONDS = 2;
/** A rising triad, twice. Phone speakers are loudest, and hearing most sensitive, above 1 kHz. */
const CHIME_NOTES = [0, 0.6].flatMap((offsetSeconds) =>
  [1318.5, 1661.2, 1975.5].map((frequency, index) => ({
    frequency,
    startSeconds: offsetSeconds + index * 0.15,
  })),
);

function createLogoSvg(size: number, cornerRadius: number): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius}" fill="#2CD3CB"/>
      <path d="M67.8 33.9A24 24 0 1 0 67.8 66.1" fill="none" stroke="#04201F" stroke-width="8.5"
        stroke-linecap="round"/>
      <circle cx="50" cy="50" r="9.3" fill="#FFFFFF"/>
    </svg>`);
}

function getChimeAmplitude(seconds: number): number {
  let amplitude = 0;
  for (const { frequency, startSeconds } of CHIME_NOTES) {
    const age = Math.max(0, (seconds % CHIME_SECONDS) - startSeconds);
    const envelope = Math.min(1, age / 0.005) * Math.exp(-7 * age);
    const phase = 2 * Math.PI * frequency * age;
    amplitude += envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  }
  return 0.95 * Math.tanh(1.4 * amplitude);
}

/** Encodes 16-bit mono PCM. */
function encodeWav(durationSeconds: number, getAmplitude: (seconds: number) => number): Buffer {
  const sampleCount = durationSeconds * SAMPLE_RATE;
  const wav = Buffer.alloc(44 + 2 * sampleCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * sampleCount, 40);
  for (let index = 0; index < sampleCount; index++) {
    wav.writeInt16LE(Math.round(32_767 * getAmplitude(index / SAMPLE_RATE)), 44 + 2 * index);
  }
  return wav;
}

function writeAsset(relativePath: string, content: Buffer): void {
  writeFileSync(path.join(MOBILE_DIRECTORY, relativePath), content);
}

async function generateAssets(): Promise<void> {
  const catalog = 'ios/Cuelight/Images.xcassets';
  // iOS rounds the icon itself, and the App Store refuses one with an alpha channel.
  const icon = await sharp(createLogoSvg(1024, 0)).removeAlpha().png().toBuffer();
  writeAsset(`${catalog}/AppIcon.appiconset/icon.png`, icon);
  for (const scale of [2, 3]) {
    const logo = await sharp(createLogoSvg(100 * scale, 30))
      .png()
      .toBuffer();
    writeAsset(`${catalog}/BootSplashLogo.imageset/logo@${scale}x.png`, logo);
  }
  // Android loops the sound. iOS plays it once, and ignores one of 30 seconds or more.
  writeAsset('android/app/src/main/res/raw/alarm.wav', encodeWav(CHIME_SECONDS, getChimeAmplitude));
  writeAsset('ios/Cuelight/Sounds/alarm.wav', encodeWav(28, getChimeAmplitude));
  writeAsset(
    'ios/Cuelight/Sounds/silence.wav',
    encodeWav(2, () => 0),
  );
}

void generateAssets();
