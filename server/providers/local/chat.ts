import { AppError } from '../../common/errors.ts';
import type { Chat } from '../../interfaces/chat.ts';

const nothingToTell = (): Promise<void> => Promise.resolve();

function noVendor(): never {
  throw new AppError('conflict', 'This server uses its built-in chat. Reopen the app.');
}

/** The built-in chat reads accounts and blocks from our own tables, so it needs no telling. */
export const builtInChat: Chat = {
  isBuiltIn: true,
  credentialsFor: noVendor,
  readCallback: noVendor,
  addAccount: nothingToTell,
  signOut: nothingToTell,
  removeAccount: nothingToTell,
  setBlocked: nothingToTell,
  recall: nothingToTell,
  probe: nothingToTell,
};
