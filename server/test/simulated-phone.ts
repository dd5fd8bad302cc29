import { createAxiosApiClient } from '../../app/src/adapters/axiosApiClient';
import { toApiResult } from '../../app/src/services/apiResult';
import type { ScanQueueRegistry } from '../../app/src/services/scanQueue/scanQueueRegistry';
import {
  createRegistry,
  flushPromises,
  ManualClock,
  MemoryStorage,
} from '../../app/test/queueFakes';

export type RequestOutcome = 'answered' | 'duplicated' | 'replyLost' | 'requestLost';

/** The app's queue and HTTP client. Each request stays in flight until `endRequest` is called. */
export class SimulatedPhone {
  readonly storage = new MemoryStorage();
  readonly clock = new ManualClock();
  /** Every response of the server, including those that the phone never received. */
  readonly responses = [];
  registry: ScanQueueRegistry;
  caller = null;

  private readonly apiClient;
  private pendingRequests = [];

  constructor(serverUrl: string) {
    this.apiClient = createAxiosApiClient(serverUrl);
    this.launchApp();
  }

  get queue() {
    return this.caller && this.registry.getQueue(this.caller.user.id);
  }

  /** Signs in as `caller`, or signs out for null. */
  switchUser(caller) {
    this.queue?.pauseSync();
    this.caller = caller;
    void this.queue?.resumeSync();
  }

  /** Requests in flight reach the server, but the process that sent them is gone. */
  async restartApp() {
    this.queue?.pauseSync();
    for (const { request } of this.pendingRequests.splice(0)) await this.sendToServer(request);
    this.launchApp();
  }

  /** Ends the oldest request in flight, and returns whether there was one. */
  async endRequest(outcome: RequestOutcome) {
    await flushPromises();
    if (this.pendingRequests.length === 0) return false;
    const { request, schema, caller, resolve } = this.pendingRequests.shift();

    if (outcome === 'duplicated' || outcome === 'replyLost') await this.sendToServer(request);
    const isAnswered = outcome === 'answered' || outcome === 'duplicated';
    const response = isAnswered ? await this.sendToServer(request) : { kind: 'unreachable' };
    if (response.status === 401 && caller === this.caller) this.switchUser(null);
    resolve(toApiResult(response, schema));
    return true;
  }

  private launchApp() {
    const transport = {
      isOnline: () => true,
      getSignedInUserId: () => this.caller?.user.id ?? null,
      sendRequest: (request, schema) =>
        new Promise((resolve) => {
          const { caller } = this;
          const headers = { Authorization: `Bearer ${caller.accessToken}` };
          this.pendingRequests.push({ request: { ...request, headers }, schema, caller, resolve });
        }),
    };
    this.registry = createRegistry({ storage: this.storage, clock: this.clock, transport });
    void this.queue?.resumeSync();
  }

  private async sendToServer(request) {
    const response = await this.apiClient.sendRequest(request);
    this.responses.push(response);
    return response;
  }
}
