import type { Notice } from '@villa/domain/api/accounts';

/** How notices reach the phone. The app works the same when none do. */
export interface PushChannel {
  /** Starts delivery. Resolves to the device's token, or null where there is none. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
  unregister(): Promise<void>;
}
