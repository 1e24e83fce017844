import type { Result } from '@/core/result';

export interface PushMessage {
  text: string;
}

export interface PushChannel {
  register(): Promise<Result<void>>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
