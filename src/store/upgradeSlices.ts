import type { User } from '../services/api/generatedApi';
import type { UnsentMessage } from './chat/messages';

type Entry = Record<string, unknown>;

/** The defaults are those that the server's migrations gave the account. */
export function upgradeSessionFromVersion1(session: Entry): Entry {
  const user = session.user as Pick<User, 'role'> | null;
  return {
    ...session,
    user: user && { isManager: user.role === 'staff', locale: 'en', ...user },
  };
}

export function upgradeChatFromVersion1(chat: Entry): Entry {
  const outbox = chat.outbox as (UnsentMessage & {
    refusalMessage?: string;
  })[];
  return {
    ...chat,
    outbox: outbox.map(({ refusalMessage, ...message }) => ({
      rejectionMessage: refusalMessage,
      ...message,
    })),
  };
}
