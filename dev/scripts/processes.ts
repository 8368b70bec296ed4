import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';

/** Runs a shell command to its end, and throws when it fails. */
export function runCommand(command: string, options: SpawnOptions = {}): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', ...options });
  if (status !== 0) throw new Error(`"${command}" failed with exit code ${status}.`);
}

/** Starts Node with `nodeArguments`. When either process exits, so does the other. */
export function startNodeProcess(nodeArguments: string[], options: SpawnOptions = {}): void {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  child.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.once('exit', () => child.kill());
}

/** Runs a script's `main`; a failure prints its message, and a signal stops the child processes. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
  main().catch((error: Error) => {
    console.error(`\n${error.message}\n`);
    process.exit(1);
  });
}
