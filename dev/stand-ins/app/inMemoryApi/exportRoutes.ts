import { randomUUID } from 'node:crypto';
import { exportInputSchema, type ExportJob } from '@reagentry/domain';
import { toPage, type Routes } from './routing';
import { getLocation, getRow, getTimestamp } from './tables';

export const exportRoutes: Routes = {
  'GET /exports': ({ tables, query }) => toPage(tables.exports, query),
  'GET /exports/:id': ({ tables, ids }) => getRow(tables.exports, ids[0]),
  'POST /exports': ({ tables, body }) => {
    const input = exportInputSchema.parse(body);
    const { scopeType, scopeId } = input;
    const locationId =
      scopeType === 'session' ? getRow(tables.sessions, scopeId).locationId : scopeId;
    const job: ExportJob = {
      ...input,
      scopePath: getLocation(tables, locationId).path,
      id: randomUUID(),
      status: 'queued',
      error: null,
      createdAt: getTimestamp(),
    };
    tables.exports.unshift({ ...job, status: 'sent' });
    return job;
  },
};
