import type { CaptureHost } from '@/protocol/computer/host.type';
import type { Unsubscribe, Wire } from '@/protocol/transport.type';

export interface PairedPhone {
  id: string;
  name: string;
  /** SHA-256 of the phone's token, in hex. It keys the link, so it is a secret. */
  key: string;
  pairedAt: string;
  /** A revoked key is kept only to tell its phone so from inside the link. */
  revoked: boolean;
}

export interface PairingPrompt {
  id: string;
  deviceName: string;
  code: string;
  expiresAt: string;
}

export interface GateOptions {
  host: CaptureHost;
  identity(): { id: string; name: string };
  phones: {
    read(): PairedPhone[];
    /** Durable by the time it returns; throws if it is not. */
    write(phones: PairedPhone[]): void;
  };
}

/** Pairing and auth: the only way from a socket to the host. */
export interface Gate {
  /** Takes over a new socket. The gate enforces the deadlines and limits before auth. */
  accept(wire: Wire, remoteAddress: string): void;
  prompt(): PairingPrompt | null;
  /** False when that prompt is no longer the one showing. */
  answer(promptId: string, allowed: boolean): boolean;
  revoke(phoneId: string): void;
  connectedPhoneIds(): string[];
  /** Fires when the prompt, the paired phones or the connected ones change. */
  onChange(listener: () => void): Unsubscribe;
  /** Closes every socket. The gate can accept new ones afterwards. */
  disconnectAll(): void;
}
