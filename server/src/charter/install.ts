import type {Http, ServerContext} from '../context';
import {catchUp, citiesBehind} from './mirror';
import {serveCharterPages} from './pages/routes';
import {serveCharter} from './routes';
import {createShelf} from './shelf';

const LOOK_EVERY_MS = 2000;
const RETRY_AFTER_MS = 30_000;

/** Starts a pull for each city that is behind; a slow one delays no other. */
function keepMirrored(context: ServerContext, {app}: Http): void {
  const {clock, jobs, log} = context;
  const notBefore = new Map<string, number>();
  let closing = false;
  app.addHook('onClose', async () => {
    closing = true;
  });

  async function mirror(municipalityId: string): Promise<void> {
    notBefore.set(municipalityId, Infinity);
    try {
      await catchUp(context, municipalityId);
      notBefore.delete(municipalityId);
    } catch (err) {
      notBefore.set(municipalityId, clock().getTime() + RETRY_AFTER_MS);
      if (!closing) log.warn({err, municipalityId}, 'charter not pulled');
    }
  }

  jobs.poll('charters', LOOK_EVERY_MS, async () => {
    const now = clock().getTime();
    for (const id of await citiesBehind(context)) {
      if (now >= (notBefore.get(id) ?? 0)) void mirror(id);
    }
  });
}

export async function installCharter(
  context: ServerContext,
  http: Http,
): Promise<void> {
  const open = createShelf(context);
  serveCharter(http, open);
  serveCharterPages(context, http, open);
  keepMirrored(context, http);
}
