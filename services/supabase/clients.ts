import type {
  createClient,
  SupabaseClient,
  SupportedStorage,
  WebSocketLikeConstructor,
} from '@supabase/supabase-js';
import type { Database } from '@shared/database.types';

import { guardedFetch, guardFetch, urlOf } from '@/services/transport.service';

export type Supabase = SupabaseClient<Database>;

interface Project {
  /** Passed in, so that this file can load at start-up without the SDK. */
  createClient: typeof createClient;
  url: string;
  key: string;
  fetch?: typeof fetch;
}

interface SessionPlace {
  storage: SupportedStorage;
  storageKey: string;
}

const TRY_LATER_STATUSES = [408, 429];

/** The app has no use for sockets, and they would go around the gate. */
const realtime = {
  transport: function refuseSocket() {
    throw new Error('Realtime is not used');
  } as unknown as WebSocketLikeConstructor,
};

function gateOf(project: Project): typeof fetch {
  return project.fetch ? guardFetch(project.fetch) : guardedFetch;
}

function ownerFetch(project: Project): typeof fetch {
  const send = gateOf(project);
  return async (input, init) => {
    const isAuthCall = new URL(urlOf(input)).pathname.includes('/auth/v1/');
    // While it cannot refresh a token the SDK sends the project's key, and reads come back empty.
    if (!isAuthCall && new Headers(init?.headers).get('Authorization') === `Bearer ${project.key}`) {
      throw new Error("Refused a data request without the account's token");
    }
    const response = await send(input, init);
    // The SDK drops the session when a refresh gets these, but keeps it after a network failure.
    if (isAuthCall && TRY_LATER_STATUSES.includes(response.status)) {
      throw new Error(`Auth is busy (${response.status})`);
    }
    return response;
  };
}

/** A client that keeps one account's session fresh and sends no data request without it. */
export function createAccountClient({ storage, storageKey, ...project }: Project & SessionPlace): Supabase {
  return project.createClient<Database>(project.url, project.key, {
    auth: { storage, storageKey, detectSessionInUrl: false },
    global: { fetch: ownerFetch(project) },
    realtime,
  });
}

/** A client that stores nothing, so trying a password or a code never disturbs the device's session. */
export function createVisitorClient(project: Project): Supabase {
  return project.createClient<Database>(project.url, project.key, {
    auth: { persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: gateOf(project) },
    realtime,
  });
}
