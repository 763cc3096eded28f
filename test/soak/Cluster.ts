import getPort from 'get-port';
import { startServerProcess } from '../e2e/support/serverProcess';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Two production server processes that share one database. It signals only processes that it started. */
export class Cluster {
  readonly unexpectedExits: string[] = [];
  private readonly processes: ServerProcess[] = [];
  private log = '';

  private constructor(
    private readonly variables: Record<string, string>,
    readonly ports: number[],
  ) {}

  static async start(variables: Record<string, string>) {
    const firstPort = Number(variables.PORT);
    const cluster = new Cluster(variables, [firstPort, await getPort({ port: firstPort + 1 })]);
    await Promise.all(cluster.ports.map((_port, index) => cluster.startProcess(index)));
    return cluster;
  }

  async startProcess(index: number) {
    const variables = { ...this.variables, PORT: String(this.ports[index]) };
    this.processes[index] = await startServerProcess(variables, (output) => (this.log += output));
  }

  async killProcess(index: number) {
    // A process that dies of the signal has no exit code.
    const exitCode = await this.processes[index]!.stop('SIGKILL');
    if (exitCode !== null) {
      this.unexpectedExits.push(`Process ${index} had exited with code ${exitCode}`);
    }
  }

  async stop() {
    for (const [index, serverProcess] of this.processes.entries()) {
      const exitCode = await serverProcess.stop();
      if (exitCode !== 0) {
        this.unexpectedExits.push(`Process ${index} exited with code ${exitCode}`);
      }
    }
  }

  /** Returns the code, or else the type, of each error that the processes logged. */
  listLoggedErrors(): string[] {
    const matches = this.log.matchAll(/"err":\{"type":"(\w+)"(?:,"code":"(\w+)")?/g);
    return [...matches].map(([, type, code]) => code ?? type!);
  }
}
