import { writeFile } from 'node:fs/promises';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MkvOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const FRAMES_PER_SECOND = 10;
const decoderConfig = { codec: 'vp8', codedWidth: 16, codedHeight: 16 };

/**
 * Writes a true container around filler frames, and resolves with its path. An
 * `interrupted` Matroska file lacks its length, like one whose writer was killed.
 */
export async function writeVideo(
  file,
  { seconds = 3, interrupted = false } = {},
) {
  const output = new Output({
    target: new BufferTarget(),
    format: file.endsWith('.mkv')
      ? new MkvOutputFormat({ appendOnly: interrupted })
      : new Mp4OutputFormat({ fastStart: 'in-memory' }),
  });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  for (let frame = 0; frame < seconds * FRAMES_PER_SECOND; frame += 1) {
    const packet = new EncodedPacket(
      new Uint8Array(200).fill(frame),
      frame % FRAMES_PER_SECOND === 0 ? 'key' : 'delta',
      frame / FRAMES_PER_SECOND,
      1 / FRAMES_PER_SECOND,
    );
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  await writeFile(file, new Uint8Array(output.target.buffer));
  return file;
}
