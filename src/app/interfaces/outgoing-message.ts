import type { Person } from '#domain/api/fields';

/** A message that is kept on the device until the chat service has it. */
export interface OutgoingMessage {
  clientId: string;
  to: Person;
  /** Rises with each message. */
  position: number;
  text?: string;
  /** The photo itself, as a data URL. */
  photo?: string;
  /** Where the photo is, once it has been uploaded. */
  photoUrl?: string;
  /** A `delayed` message is tried again by itself; a `refused` one waits for its writer. */
  status: 'queued' | 'sending' | 'delayed' | 'refused';
  /** Why it is delayed or refused. */
  problem?: string;
}
