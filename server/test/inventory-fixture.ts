import { randomBytes, randomUUID } from 'node:crypto';
import { generateSerial } from '@reagentry/domain';
import { subMinutes } from 'date-fns';

export const ACETONE = { name: 'Acetone', size: '500 mL', manufacturer: 'Norvale Chemical' };

export function createSerial() {
  return generateSerial(randomBytes);
}

export function buildScan(serial, { minutesAgo = 0, ...fields } = {}) {
  const scannedAt = subMinutes(new Date(), minutesAgo).toISOString();
  return { id: randomUUID(), serial, scannedAt, ...fields };
}

/** The session and container calls of one signed-in user. */
export class InventoryClient {
  constructor(readonly api) {}

  startSession(location) {
    return this.api.post('/sessions', { locationId: location.id });
  }

  completeSession(session) {
    return this.api.post(`/sessions/${session.id}/complete`);
  }

  reopenSession(session) {
    return this.api.post(`/sessions/${session.id}/reopen`);
  }

  async getTally(session) {
    return (await this.api.get(`/sessions/${session.id}`)).tally;
  }

  getRoster(session, cursor = '') {
    return this.api.get(`/sessions/${session.id}/roster?cursor=${cursor}`);
  }

  countContainer(session, { serial }) {
    return this.api.post(`/sessions/${session.id}/items`, { serial });
  }

  async syncScans(session, scans, sentAt = new Date()) {
    return (await this.api.post(`/sessions/${session.id}/sync`, { sentAt, scans })).results;
  }

  undoScan(session, container) {
    return this.api.delete(`/sessions/${session.id}/items/${container.id}`);
  }

  createContainer(session, fields = {}) {
    return this.api.post('/containers', { sessionId: session.id, product: ACETONE, ...fields });
  }

  getContainer({ id }) {
    return this.api.get(`/containers/${id}`);
  }

  async getHistory({ id }) {
    return (await this.api.get(`/containers/${id}/history`)).items;
  }

  moveContainer(session, { id }, location) {
    return this.api.post(`/containers/${id}/move`, {
      sessionId: session.id,
      locationId: location.id,
    });
  }

  disposeContainer({ id }) {
    return this.api.post(`/containers/${id}/dispose`);
  }

  /** Adds containers that were last counted an hour ago, in a session that is now completed. */
  async seedContainers(location, count = 1, product = ACETONE) {
    const session = await this.startSession(location);
    const scans = Array.from({ length: count }, () =>
      buildScan(createSerial(), { product, minutesAgo: 60 }),
    );
    const results = await this.syncScans(session, scans);
    await this.completeSession(session);
    return results.map(({ entry }) => ({ id: entry.containerId, serial: entry.serial }));
  }
}
