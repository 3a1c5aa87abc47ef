import type {SocketListeners} from '@guiche/core/realtime/events';
import {backoffMs} from '../backoff';
import type {Result} from '../result';

export interface LineHandlers {
  onOpen(): void;
  onEvent(name: keyof SocketListeners, payload: unknown): void;
  /** The line failed to open, or dropped. */
  onClose(): void;
}

/** Opens one connection with a single-use ticket, and gives its hang-up. */
export type Dial = (
  ticket: string,
  handlers: LineHandlers,
) => Promise<() => void>;

export interface ChannelListeners extends SocketListeners {
  connected(): void;
  disconnected(): void;
}

export interface Channel {
  /** Connects, and reconnects with backoff until closed. */
  open(): void;
  close(): void;
  /** Gives the function that stops listening. */
  on<Name extends keyof ChannelListeners>(
    name: Name,
    listener: ChannelListeners[Name],
  ): () => void;
}

interface Attempt {
  hangUp?: () => void;
}

export function createChannel(
  dial: Dial,
  requestTicket: () => Promise<Result<{ticket: string}>>,
): Channel {
  const listeners = new Set<{name: string; listener(payload: never): void}>();
  let current: Attempt | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function emit(name: keyof ChannelListeners, payload?: unknown): void {
    for (const entry of [...listeners]) {
      if (entry.name === name) entry.listener(payload as never);
    }
  }

  function close(): void {
    const attempt = current;
    current = null;
    clearTimeout(retry);
    attempt?.hangUp?.();
  }

  function lose(attempt: Attempt): void {
    if (attempt !== current) return;
    close();
    retry = setTimeout(open, backoffMs(failures++));
    emit('disconnected');
  }

  async function connect(attempt: Attempt): Promise<void> {
    const answer = await requestTicket();
    if (!answer.ok || attempt !== current) return lose(attempt);
    attempt.hangUp = await dial(answer.value.ticket, {
      onOpen() {
        if (attempt !== current) return;
        failures = 0;
        emit('connected');
      },
      onEvent(name, payload) {
        if (attempt === current) emit(name, payload);
      },
      onClose: () => lose(attempt),
    });
    if (attempt !== current) attempt.hangUp();
  }

  function open(): void {
    if (current) return;
    clearTimeout(retry);
    const attempt = (current = {});
    connect(attempt).catch(() => lose(attempt));
  }

  return {
    open,
    close,
    on(name, listener) {
      const entry = {name, listener};
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
  };
}
