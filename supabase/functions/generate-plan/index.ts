import { admin, requireCaller } from '../_shared/caller.ts';
import { HttpError, servePost } from '../_shared/http.ts';
import { planFrom, type PlanSources } from './planFrom.ts';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** The wait after each try that found the child's records changed since it read them. */
const RETRY_WAITS_MS = [0, 20, 50, 100, 200, 400, 800, 0];

async function childIdIn(request: Request): Promise<string> {
  const body: { childId?: unknown } | null = await request.json().catch(() => {
    throw new HttpError(400, 'invalid_json', 'The body must be JSON: { "childId": "<uuid>" }.');
  });
  if (body?.childId === undefined) throw new HttpError(400, 'missing_child_id', 'childId is required.');
  const childId = typeof body.childId === 'string' ? body.childId.trim() : '';
  if (!UUID.test(childId)) throw new HttpError(400, 'invalid_child_id', 'childId must be a UUID.');
  return childId;
}

async function readSources(child: string, account: string): Promise<PlanSources> {
  const { data } = await admin.rpc('read_plan_sources', { child, account }).throwOnError();
  // Another adult's child gets the same answer as one that does not exist.
  if (!data) throw new HttpError(404, 'child_not_found', 'This account has no child with that childId.');
  return data as unknown as PlanSources;
}

servePost(async (request) => {
  const { accountId } = await requireCaller(request);
  const child = await childIdIn(request);

  for (const waitMs of RETRY_WAITS_MS) {
    const sources = await readSources(child, accountId);
    const { data: saved } = await admin
      .rpc('save_plan', { child, revision: sources.revision, outcome: planFrom(sources, new Date()) })
      .throwOnError();
    if (saved && typeof saved === 'object') return saved;
    await new Promise((resolve) => setTimeout(resolve, waitMs));
  }
  throw new HttpError(503, 'child_busy', "The child's records kept changing. Try again.");
});
