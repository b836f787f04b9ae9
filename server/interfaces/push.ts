export interface PushMessage {
  /** The device's registration token. */
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** A later push with the same tag replaces this one on the device, so a repeat shows once. */
  tag: string;
}

/** After `unregistered` the token is dead. After `refused`, trying again would not help. */
export type PushResult = 'sent' | 'unregistered' | 'refused';

export interface Push {
  /** False when in-app notices and badges are the only signal. */
  isEnabled: boolean;
  /** Rejects when a later try may succeed. */
  send(message: PushMessage): Promise<PushResult>;
  probe(): Promise<void>;
}
