import {startCluster} from './cluster';

/** Vitest's global set-up: one cluster for the run. */
export default async function setUpCluster(): Promise<() => Promise<void>> {
  const cluster = await startCluster({settings: {fsync: 'off'}});
  process.env.TEST_POSTGRES_URL = cluster.adminUrl;
  return cluster.stop;
}
