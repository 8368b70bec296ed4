import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { SqlConnection } from '@/database/sqlConnection';
import type { Session } from '@/services/api/types';
import { openNodeConnection } from '../../dev/sqlite/openNodeConnection';
import { openNodeDevice, type NodeDevice } from '../../dev/sync/nodeDevice';
import type { SyncAction } from './schedule';

const sendRequest = getAdapter('http');

interface SimulatedDeviceOptions {
  baseURL: string;
  session: Session;
  databasePath: string;
  getTrueTimeMs: () => number;
}

type Fault = Pick<SyncAction, 'fault' | 'statementIndex'> & { beforeReply?: () => Promise<void> };

/** The app's data layer on a phone with an unreliable network, clock and process. */
export class SimulatedDevice {
  app!: NodeDevice;
  isOffline = false;
  skewMs = 0;
  private nextFault: Fault | null = null;
  private lostRequest: InternalAxiosRequestConfig | null = null;
  private remainingStatementCount = Infinity;

  constructor(private readonly options: SimulatedDeviceOptions) {}

  get session(): Session {
    const { session } = this.app.sessionStore.getState();
    if (!session) throw new Error('The device was signed out');
    return session;
  }

  async start(session = this.options.session) {
    const { baseURL, databasePath, getTrueTimeMs } = this.options;
    this.remainingStatementCount = Infinity;
    const connection = openNodeConnection(databasePath);
    // A simulated crash ends the process, not the machine, so fsync adds only time.
    await connection.query('pragma synchronous = off', []);
    this.app = await openNodeDevice({
      http: { baseURL, adapter: (config) => this.handleRequest(config) },
      session,
      connection: this.addCrashPoint(connection),
      getCurrentTime: () => new Date(getTrueTimeMs() + this.skewMs),
    });
  }

  async restart() {
    await this.app.close();
    await this.start(this.session);
  }

  async expireToken() {
    await this.app.sessionStore.getState().saveSession({ ...this.session, accessToken: 'expired' });
  }

  /** Applies `fault` to the first request of the run that reaches the server's handler. */
  async synchronize(fault: Fault | null = null) {
    this.nextFault = fault;
    await this.app.sync.synchronize();
    this.nextFault = null;
    if (this.remainingStatementCount !== Infinity) await this.restart();
  }

  /** Delivers an upload long after the device gave up on it. */
  async deliverLostRequest() {
    if (!this.lostRequest) return;
    this.lostRequest.headers.Authorization = `Bearer ${this.session.accessToken}`;
    await sendRequest(this.lostRequest).catch((error: AxiosError) => {
      if (error.status !== 401) throw error;
    });
  }

  private addCrashPoint(connection: SqlConnection): SqlConnection {
    return {
      close: () => connection.close(),
      query: (sql, parameters) =>
        this.remainingStatementCount-- > 0
          ? connection.query(sql, parameters)
          : Promise.reject(new Error('The process was killed')),
    };
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const fault = this.nextFault;
    if (this.isOffline) throw networkError;
    if (fault?.fault === 'lostRequest') {
      this.lostRequest = config;
      throw networkError;
    }
    const response = await sendRequest(config);
    this.nextFault = null;
    await fault?.beforeReply?.();
    if (fault?.fault === 'lostReply') throw networkError;
    if (fault?.fault === 'crash') this.remainingStatementCount = fault.statementIndex;
    return response;
  }
}
