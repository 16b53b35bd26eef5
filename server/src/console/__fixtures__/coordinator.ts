import type { Call } from '@hitohi/core/client/call';
import type { Coordinator } from '@hitohi/core/contract/console/coordinators';
import type { Language } from '@hitohi/core/enums';
import { callerWith, type RunningServer } from '../../__fixtures__/testServer';
import { SESSION_COOKIE } from '../access/routes';
import { startSession } from '../access/service';
import { saveCoordinator } from '../coordinators/repository';

type ConsoleServer = Pick<RunningServer, 'url' | 'settings' | 'store'>;

interface AtDesk {
  coordinator: Coordinator;
  /** What their browser sends, for a test that calls `fetch` itself. */
  headers: { Cookie: string; Origin: string };
  call: Call;
}

/** Calls as a page of the console would, with these headers on top. */
export function consoleCaller(
  { url, settings }: ConsoleServer,
  headers: Record<string, string> = {},
  language: Language = 'en',
): Call {
  return callerWith(url, { Origin: new URL(settings.publicUrl).origin, ...headers }, language);
}

/** Adds an administrator and opens a session for them, with no code. It lasts a week by the clock. */
export async function signInCoordinator(
  server: ConsoleServer,
  fields: Partial<Coordinator> = {},
): Promise<AtDesk> {
  const unit = server.store.read();
  const id = unit.newId();
  const email = `desk-${id.slice(-8)}@aoba.example`;
  const coordinator: Coordinator = {
    id,
    name: 'Kudo Haru',
    email,
    role: 'administrator',
    ...fields,
  };
  await saveCoordinator(unit.db, { ...coordinator, removedAt: null });
  const { token } = await startSession(unit, coordinator.email);
  const headers = {
    Cookie: `${SESSION_COOKIE}=${token}`,
    Origin: new URL(server.settings.publicUrl).origin,
  };
  return { coordinator, headers, call: consoleCaller(server, headers) };
}
