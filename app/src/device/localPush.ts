export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What a tapped alert opens. */
export interface AlertTarget {
  workspaceId: string;
  orderId: string;
}

export interface PushService {
  /** As it stands, without asking. */
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Gives the token that a push vendor would deliver to, or null where there is none. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  present(alert: { title: string; body: string; target: AlertTarget }): Promise<void>;
  /** Hears of each tap once. A tap that came before there was a handler waits for one. */
  onOpen(handler: (target: AlertTarget) => void): () => void;
}

type LocalPush = Pick<PushService, 'register' | 'unregister' | 'onOpen'> & {
  fireOpen(target: AlertTarget): void;
};

let listener: ((target: AlertTarget) => void) | undefined;
let waiting: AlertTarget | undefined;

/**
 * The part of a `PushService` that needs no platform. With no vendor there is no token: the app makes
 * alerts from live events, and each platform reports their taps through `fireOpen`.
 */
export const localPush: LocalPush = {
  register() {
    console.info('Order alerts are registered on this device');
    return Promise.resolve(null);
  },
  unregister: () => Promise.resolve(),

  onOpen(handler) {
    listener = handler;
    if (waiting) localPush.fireOpen(waiting);
    return () => {
      if (listener === handler) listener = undefined;
    };
  },
  fireOpen(target) {
    waiting = listener ? undefined : target;
    listener?.(target);
  },
};
