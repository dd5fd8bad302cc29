import { randomUUID } from 'node:crypto';
import type { ApiClient, HttpMethod, QueryParameters } from '@reagentry/app/src/services/apiClient';
import { loginResponseSchema, syncResponseSchema, type User } from '@reagentry/domain';

const SERIAL = 'ORG-AB12CD34';
export const PRODUCT = {
  barcode: '036000291452',
  name: 'Acetone',
  size: '1 L',
  manufacturer: 'Halvern Scientific',
};

/** Calls either implementation of the API as one user. */
export class ContractCaller {
  private constructor(
    private readonly client: ApiClient,
    private readonly accessToken: string,
    readonly user: User,
  ) {}

  static async signIn(client: ApiClient, { email }: User, password: string) {
    const body = { email, password };
    const reply = await client.sendRequest({ method: 'POST', path: '/auth/login', body });
    const { accessToken, user } = loginResponseSchema.parse(reply.body);
    return new ContractCaller(client, accessToken, user);
  }

  sendRequest(requestLine: string, body?: unknown, query?: QueryParameters) {
    const [method, path] = requestLine.split(' ') as [HttpMethod, string];
    const headers = { Authorization: `Bearer ${this.accessToken}` };
    return this.client.sendRequest({ method, path, query, headers, body });
  }

  async createLocation(level: string, name: string, parentId?: string) {
    return (await this.sendRequest('POST /locations', { level, name, parentId })).body;
  }

  /** Returns the session's id. */
  async startSession(locationId: string) {
    return (await this.sendRequest('POST /sessions', { locationId })).body.id;
  }

  createContainer(sessionId: string, serial = SERIAL) {
    return this.sendRequest('POST /containers', { sessionId, serial, product: PRODUCT });
  }

  /** Syncs one queued scan with the given `fields`, and returns its outcome. */
  async syncScan(sessionId: string, fields: object) {
    const sentAt = new Date().toISOString();
    const scans = [{ id: randomUUID(), serial: SERIAL, scannedAt: sentAt, ...fields }];
    const reply = await this.sendRequest(`POST /sessions/${sessionId}/sync`, { sentAt, scans });
    return syncResponseSchema.parse(reply.body).results[0].outcome;
  }
}
