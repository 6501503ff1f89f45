import { utf8ToBytes } from '@noble/hashes/utils.js';
import base64 from 'base64-js';
import { parseEnvelope } from '@/protocol/envelope';

/** Binds every handshake to this framing and its version. */
export const PROLOGUE = utf8ToBytes('ClipPerch link 1');

const NOISE_MESSAGE_BYTES = 65_535;
const DATA_CHARS = (NOISE_MESSAGE_BYTES / 3) * 4;
const ENVELOPE_CHARS = 100;

/** `noise.pair` opens NN and `noise.resume` opens NNpsk0. */
type FrameType = 'noise.pair' | 'noise.resume' | 'noise.reply' | 'noise.data';

export function encodeFrame(type: FrameType, message: Uint8Array): string {
  return JSON.stringify({
    type,
    payload: { data: base64.fromByteArray(message) },
  });
}

/** The Noise message in a frame. Throws unless the text is a frame of that type. */
export function decodeFrame(type: FrameType, text: string): Uint8Array {
  const envelope = parseEnvelope(text, DATA_CHARS + ENVELOPE_CHARS);
  const data = envelope?.type === type && envelope.payload.data;
  if (typeof data !== 'string' || data.length > DATA_CHARS) {
    throw new Error(`Expected ${type}`);
  }
  return base64.toByteArray(data);
}
