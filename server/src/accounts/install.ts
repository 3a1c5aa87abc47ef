import type {Http, ServerContext} from '../context';
import {purgeRateCounts} from '../limits/limiter';

export async function installAccounts(
  context: ServerContext,
  _http: Http,
): Promise<void> {
  context.jobs.schedule('purge-accounts', '*/10 * * * *', () =>
    purgeRateCounts(context),
  );
}
