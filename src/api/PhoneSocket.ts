import type { PhoneMessage, Schemas } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 8_000;
/** The server sends a heartbeat every 20 s. */
const SILENCE_TIMEOUT_MS = 30_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface PhoneSocketOptions {
  openSocket: () => WebSocket;
  token: string;
  onMessage: (message: PhoneMessage) => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

/** Keeps an authenticated connection to `/ws`, reconnecting with exponential backoff and jitter. */
export class PhoneSocket {
  private socket: WebSocket | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: PhoneSocketOptions) {}

  /** Connects now, replacing the current connection or a scheduled attempt. */
  connect(): void {
    this.close();
    const socket = this.options.openSocket();
    this.socket = socket;
    this.restartTimer(HANDSHAKE_TIMEOUT_MS, () => this.reconnectLater());

    socket.onopen = () => {
      const message: Schemas['AuthMessage'] = { type: 'auth', token: this.options.token };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = (event) => {
      const message: PhoneMessage = JSON.parse(event.data);
      // Only a connection that lasted until a heartbeat resets the backoff.
      if (message.type === 'heartbeat') this.failureCount = 0;
      this.restartTimer(SILENCE_TIMEOUT_MS, () => this.reconnectLater());
      this.options.onMessage(message);
    };
    socket.onclose = (event) => {
      if (event.code !== UNAUTHORIZED_CLOSE_CODE) return this.reconnectLater();
      this.close();
      this.options.onUnauthorized();
    };
  }

  /** Treats the current connection as failed. Does nothing without one. */
  reconnectLater(): void {
    if (!this.socket) return;
    this.close();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    this.restartTimer(maxDelayMs * (0.5 + Math.random() / 2), () => this.connect());
    this.options.onDisconnect();
  }

  close(): void {
    clearTimeout(this.timeoutId);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private restartTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(onTimeout, delayMs);
  }
}
