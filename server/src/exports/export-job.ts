import { foldText } from '@reagentry/domain';
import { formatISO } from 'date-fns';
import { ExportJobEntity } from '../database/entities';
import type { MailJobType } from '../mail-jobs/mail-job-runner';
import { buildExportCsv } from './export-csv';

const MAX_FILENAME_WORDS = 6;

function buildFilename(locationName: string): string {
  const words = foldText(locationName).match(/[a-z\d]{1,20}/g) ?? [];
  const date = formatISO(new Date(), { representation: 'date' });
  return `${['inventory', ...words.slice(0, MAX_FILENAME_WORDS), date].join('-')}.csv`;
}

function describeRowCount(rowCount: number): string {
  if (rowCount === 0) return 'There are no containers to list, so the file has only its header.';
  const noun = rowCount === 1 ? 'container' : 'containers';
  return `It lists ${rowCount.toLocaleString('en')} ${noun}. Disposed containers are left out.`;
}

export const EXPORT_JOB: MailJobType<ExportJobEntity> = {
  name: 'export',
  entity: ExportJobEntity,

  async buildMessage(job, { creator, runTransaction }) {
    const { content, rowCount } = await runTransaction((manager) => buildExportCsv(manager, job));
    const locationName = job.scopePath.at(-1) ?? '';
    const scopeName = `${job.scopeType === 'session' ? 'the session in ' : ''}${job.scopePath.join(' › ')}`;
    return {
      to: job.recipient,
      subject: `Chemical inventory: ${locationName}`,
      text: [
        `${creator.name} (${creator.email}) sent you the Reagentry inventory of ${scopeName}.`,
        describeRowCount(rowCount),
      ].join('\n\n'),
      attachments: [
        { filename: buildFilename(locationName), contentType: 'text/csv; charset=utf-8', content },
      ],
    };
  },
};
