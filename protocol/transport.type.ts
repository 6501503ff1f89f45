/** An open, ordered pipe of JSON text. Each `on…` replaces the listener before it. */
export interface Wire {
  /** Never throws: text sent to a closed wire is dropped. */
  send(text: string): void;
  onMessage(listener: (text: string) => void): void;
  /** Fires once when the wire ends, whoever ended it; `close` fires it at once. */
  onClose(listener: () => void): void;
  close(code?: number): void;
}

/** The phone's end of a connection. One transport is one attempt: it is never reopened. */
export interface CompanionTransport extends Wire {
  /** Rejects if the wire ends before it is open. */
  connect(): Promise<void>;
  /** Fires for each piece of a message that is still arriving. */
  onProgress?(listener: () => void): void;
}

export type Unsubscribe = () => void;
