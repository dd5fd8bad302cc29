import { randomBytes, randomUUID } from 'node:crypto';
import {
  type Container,
  type ContainerEvent,
  generateSerial,
  type Page,
  type ProductInput,
  type RosterDelta,
  type Scan,
  type ScanResult,
  type Session,
  type SyncResponse,
  type Tally,
} from '@reagentry/domain';
import type { ApiCaller } from './api-caller';

type Identified = { id: string };
type ProductFields = Partial<ProductInput>;
type ScanFields = Partial<Omit<Scan, 'product'>> & { product?: ProductFields };

export type ScanBody = ScanFields & Pick<Scan, 'id' | 'serial' | 'scannedAt'>;
export type ContainerReference = Pick<Container, 'id' | 'serial'>;

const MS_PER_MINUTE = 60_000;

export const ACETONE = { name: 'Acetone', size: '500 mL', manufacturer: 'Norvale Chemical' };

export function createSerial(): string {
  return generateSerial(randomBytes);
}

export function buildScan(
  serial: string,
  { minutesAgo = 0, ...fields }: ScanFields & { minutesAgo?: number } = {},
): ScanBody {
  const scannedAt = new Date(Date.now() - minutesAgo * MS_PER_MINUTE).toISOString();
  return { id: randomUUID(), serial, scannedAt, ...fields };
}

/** The session and container calls of one signed-in user. Each throws unless it succeeds. */
export class InventoryClient {
  constructor(private readonly api: ApiCaller) {}

  startSession(location: Identified): Promise<Session> {
    return this.api.post('/sessions', { locationId: location.id });
  }

  completeSession(session: Identified): Promise<Session> {
    return this.api.post(`/sessions/${session.id}/complete`);
  }

  reopenSession(session: Identified): Promise<Session> {
    return this.api.post(`/sessions/${session.id}/reopen`);
  }

  async getTally(session: Identified): Promise<Tally> {
    return (await this.api.get<Session>(`/sessions/${session.id}`)).tally;
  }

  getRoster(session: Identified, cursor = ''): Promise<RosterDelta> {
    return this.api.get(`/sessions/${session.id}/roster?cursor=${cursor}`);
  }

  countContainer(session: Identified, { serial }: { serial: string }): Promise<ScanResult> {
    return this.api.post(`/sessions/${session.id}/items`, { serial });
  }

  async syncScans(
    session: Identified,
    scans: ScanBody[],
    sentAt = new Date(),
  ): Promise<ScanResult[]> {
    const path = `/sessions/${session.id}/sync`;
    return (await this.api.post<SyncResponse>(path, { sentAt, scans })).results;
  }

  undoScan(session: Identified, container: Identified): Promise<unknown> {
    return this.api.delete(`/sessions/${session.id}/items/${container.id}`);
  }

  createContainer(session: Identified, fields: ScanFields = {}): Promise<Container> {
    const product = fields.productId ? undefined : ACETONE;
    return this.api.post('/containers', { sessionId: session.id, product, ...fields });
  }

  getContainer(container: Identified): Promise<Container> {
    return this.api.get(`/containers/${container.id}`);
  }

  async getHistory(container: Identified): Promise<ContainerEvent[]> {
    return (await this.api.get<Page<ContainerEvent>>(`/containers/${container.id}/history`)).items;
  }

  moveContainer(
    session: Identified,
    container: Identified,
    location: Identified,
  ): Promise<Container> {
    const move = { sessionId: session.id, locationId: location.id };
    return this.api.post(`/containers/${container.id}/move`, move);
  }

  disposeContainer(container: Identified): Promise<Container> {
    return this.api.post(`/containers/${container.id}/dispose`);
  }

  /**
   * Adds containers that were last counted an hour ago. It completes the session at `location`, so
   * call it before starting the session under test there.
   */
  async seedContainers(
    location: Identified,
    count = 1,
    product: ProductFields = ACETONE,
  ): Promise<ContainerReference[]> {
    const session = await this.startSession(location);
    const scans = Array.from({ length: count }, () =>
      buildScan(createSerial(), { product, minutesAgo: 60 }),
    );
    await this.syncScans(session, scans);
    await this.completeSession(session);
    return scans.map(({ id, serial }) => ({ id, serial }));
  }
}
