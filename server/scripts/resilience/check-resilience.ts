import { setTimeout as sleep } from 'node:timers/promises';
import { signUpUser } from '../../benchmarks/support/api-client.js';
import {
  runServerCommand,
  type ServerProcess,
  startApiProcess,
  startWorkerProcess,
} from '../../benchmarks/support/server-process.js';
import { createPostgresCluster, type PostgresCluster } from './postgres-cluster.js';
import {
  RetryingBalancer,
  runEstimateWorkload,
  runSyncWorkload,
  type Workload,
  type WorkloadResult,
} from './workloads.js';

const SYNC_USER_COUNT = 6;
/** More than the worker count, so that a worker has an active job when it is killed. */
const ESTIMATE_USER_COUNT = 4;
const FAULT_INTERVAL_MS = 6000;
const OUTAGE_MS = 2000;
const SCENARIO_TIMEOUT_MS = 5 * 60_000;

interface Fault {
  description: string;
  injectFault: () => Promise<void>;
}

async function restartPostgres(
  cluster: PostgresCluster,
  mode: 'fast' | 'immediate',
): Promise<void> {
  await cluster.stop(mode);
  await sleep(OUTAGE_MS);
  await cluster.start();
}

async function injectFaults(faults: Fault[]): Promise<void> {
  for (const { description, injectFault } of faults) {
    await sleep(FAULT_INTERVAL_MS);
    console.log(description);
    await injectFault();
  }
  await sleep(FAULT_INTERVAL_MS);
}

async function runWorkloads(
  workloads: Workload[],
  runWorkload: (workload: Workload) => Promise<WorkloadResult>,
): Promise<{ acknowledged: number; lost: number }> {
  const results = await Promise.all(workloads.map(runWorkload));
  return {
    acknowledged: results.reduce((total, result) => total + result.acknowledgedCount, 0),
    lost: results.reduce((total, result) => total + result.lostCount, 0),
  };
}

/** Returns true when nothing acknowledged is lost and no process has crashed. */
async function runScenario(cluster: PostgresCluster, processes: ServerProcess[]): Promise<boolean> {
  const environment = { DATABASE_URL: cluster.url, RATE_LIMIT_IMAGE_ESTIMATES_PER_HOUR: '10000' };
  await runServerCommand('migrate', environment);
  const [api, stoppedApi, worker, killedWorker] = await Promise.all([
    startApiProcess(environment),
    startApiProcess(environment),
    startWorkerProcess(environment),
    startWorkerProcess(environment),
  ]);
  processes.push(api, stoppedApi, worker, killedWorker);

  const balancer = new RetryingBalancer([api.url, stoppedApi.url]);
  const stopController = new AbortController();
  const createWorkloads = (userCount: number): Promise<Workload[]> =>
    Promise.all(
      Array.from({ length: userCount }, async () => {
        const { accessToken } = await signUpUser(api.url);
        return { accessToken, balancer, stopSignal: stopController.signal };
      }),
    );
  const syncWorkloads = await createWorkloads(SYNC_USER_COUNT);
  const estimateWorkloads = await createWorkloads(ESTIMATE_USER_COUNT);

  let crashCount = 0;
  const stopProcess = (serverProcess: ServerProcess, signal: NodeJS.Signals): Promise<void> => {
    if (!serverProcess.isRunning()) crashCount += 1;
    return serverProcess.stop(signal);
  };
  const faults: Fault[] = [
    { description: 'Restarting PostgreSQL', injectFault: () => restartPostgres(cluster, 'fast') },
    {
      description: 'Crashing and recovering PostgreSQL',
      injectFault: () => restartPostgres(cluster, 'immediate'),
    },
    {
      description: 'Killing a worker (SIGKILL)',
      injectFault: () => stopProcess(killedWorker, 'SIGKILL'),
    },
    {
      description: 'Stopping an API process (SIGTERM)',
      injectFault: () => stopProcess(stoppedApi, 'SIGTERM'),
    },
  ];
  const [entries, estimates] = await Promise.all([
    runWorkloads(syncWorkloads, runSyncWorkload),
    runWorkloads(estimateWorkloads, runEstimateWorkload),
    injectFaults(faults).finally(() => stopController.abort()),
  ]);
  await Promise.all([stopProcess(api, 'SIGTERM'), stopProcess(worker, 'SIGTERM')]);

  console.table({ entries, estimates });
  console.log(
    `Retried requests: ${balancer.failedAttemptCount}. Crashed processes: ${crashCount}.`,
  );
  return (
    crashCount === 0 && [entries, estimates].every((row) => row.acknowledged > 0 && row.lost === 0)
  );
}

const cluster = await createPostgresCluster();
const processes: ServerProcess[] = [];
async function cleanUp(): Promise<void> {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await cluster.remove();
}
// pg_ctl detaches the cluster, so it would outlive an interrupted script.
process.once('SIGINT', () => void cleanUp().finally(() => process.exit(130)));

let isPassed = false;
try {
  await cluster.start();
  const timeout = sleep(SCENARIO_TIMEOUT_MS, false, { ref: false });
  isPassed = await Promise.race([runScenario(cluster, processes), timeout]);
} catch (error) {
  console.error(error);
}
await cleanUp();
console.log(isPassed ? 'PASS' : 'FAIL');
// Workloads that were still retrying at a failure would keep the process alive.
process.exit(isPassed ? 0 : 1);
