import fc from 'fast-check';
import { WebSocket } from 'ws';

// Phones and browsers have a WebSocket of their own; Node 20 does not.
globalThis.WebSocket = WebSocket;

fc.configureGlobal({ seed: Number(process.env.SEED ?? 47800) });
