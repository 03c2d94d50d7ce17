import { z } from 'zod/v3';

import { showToast } from '@/lib/feedback/toasts';
import type { SessionStorage } from '@/lib/services/Services';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export type Session = z.infer<typeof sessionSchema>;

/** Resolves to null if no session is stored. Rejects if `storage` or its value is unreadable. */
export async function readStoredSession(storage: SessionStorage): Promise<Session | null> {
  const serializedSession = await storage.read();
  return serializedSession ? sessionSchema.parse(JSON.parse(serializedSession)) : null;
}

/** Never rejects: a session that cannot be stored still works until the process ends. */
export async function storeSession(
  storage: SessionStorage,
  { token, userId }: Session,
): Promise<void> {
  try {
    await storage.write(JSON.stringify({ token, userId }));
  } catch {
    showToast({
      message: "This phone couldn't remember your sign-in. You'll need to sign in again next time.",
      isPersistent: true,
    });
  }
}
