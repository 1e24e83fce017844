import { success } from '@/core/result';
import { strings } from '@/core/strings';
import type { PushChannel, PushMessage } from './push-channel';

export interface LocalPushChannel extends PushChannel {
  /** Delivers a test message, once registered. Nothing else ever does. */
  emitTestMessage(): void;
}

/** A channel that asks for no permission and contacts nobody. */
export function createLocalPushChannel(): LocalPushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  let sentCount = 0;

  return {
    async register() {
      isRegistered = true;
      return success(undefined);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitTestMessage() {
      if (!isRegistered) return;
      const message = { text: strings.sample.testPush(++sentCount) };
      handlers.forEach((handler) => handler(message));
    },
  };
}
