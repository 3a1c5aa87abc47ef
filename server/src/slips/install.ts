import type {Http, ServerContext} from '../context';

export async function installSlips(
  _context: ServerContext,
  _http: Http,
): Promise<void> {}
