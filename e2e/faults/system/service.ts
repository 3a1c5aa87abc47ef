import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, type WriteStream} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Ledger} from '../ledger';

export interface Launch {
  name: string;
  /** The built command and its arguments. */
  args: string[];
  port: number;
  env: Record<string, string>;
  logFolder: string;
}

const STARTS = 20;

/** One process of the built command, as its supervisor would keep it. */
export class Service {
  readonly origin: string;
  /** The requests that it has yet to answer, as `METHOD /path`. */
  readonly inFlight: string[] = [];
  /** Set from when it is ready until it ends or is told to. */
  private serving?: ChildProcess;
  private child?: ChildProcess;
  private closed?: Promise<unknown[]>;
  private disposed = false;
  private readonly log: WriteStream;

  constructor(
    private readonly launch: Launch,
    private readonly ledger: Ledger,
  ) {
    this.origin = `http://127.0.0.1:${launch.port}`;
    this.log = createWriteStream(join(launch.logFolder, `${launch.name}.log`));
  }

  get isUp(): boolean {
    return this.serving !== undefined;
  }

  isServing(request: RegExp): boolean {
    return this.isUp && this.inFlight.some(line => request.test(line));
  }

  private spawn(): Promise<boolean> {
    const {name, args, env, port} = this.launch;
    const child = spawn(process.execPath, args, {
      env: {...env, PORT: String(port)},
    });
    this.child = child;
    this.closed = once(child, 'close');
    child.stdout.pipe(this.log, {end: false});
    child.stderr.pipe(this.log, {end: false});
    return new Promise(resolve => {
      child.stdout.on('data', (lines: Buffer) => {
        if (!lines.includes(' ready"')) return;
        this.serving = child;
        resolve(true);
      });
      child.once('close', code => {
        resolve(false);
        if (this.serving !== child) return;
        this.serving = undefined;
        this.ledger.violate('process', `${name} ended by itself with ${code}`);
        // The run has failed, but citizens are waiting for their answers.
        this.start().catch(() => {});
      });
    });
  }

  /** It refuses to start while its database is down, so it is tried again. */
  async start(): Promise<void> {
    for (let starts = 0; starts < STARTS; starts += 1) {
      if (this.disposed || (await this.spawn())) return;
      await sleep(200);
    }
    throw new Error(`${this.launch.name} does not start`);
  }

  private async end(signal: NodeJS.Signals): Promise<unknown> {
    this.serving = undefined;
    this.child?.kill(signal);
    return (await this.closed)?.[0];
  }

  async kill(): Promise<void> {
    await this.end('SIGKILL');
  }

  async dispose(): Promise<void> {
    this.disposed = true;
    await this.kill();
    this.log.end();
  }

  /** A process that lost a pooled connection to a fault cannot end cleanly. */
  async requireCleanStop(): Promise<void> {
    const code = await this.end('SIGTERM');
    if (code === 0) return;
    const {name} = this.launch;
    this.ledger.violate('process', `${name} answered SIGTERM with ${code}`);
  }
}
