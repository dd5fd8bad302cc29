import type { EntityManager } from 'typeorm';
import { LabelJobEntity } from '../database/entities';
import type { MailJobType } from '../mail-jobs/mail-job-runner';
import { type LabelContent, renderLabelPdf } from './label-pdf';
import { SHEET_LAYOUTS } from './sheet-layouts';

function findLabelContents(manager: EntityManager, serials: string[]): Promise<LabelContent[]> {
  return manager.query(
    `SELECT label.serial, product.name,
      concat_ws(' · ', nullif(product.size, ''), product.manufacturer) AS details
    FROM unnest($1::text[]) WITH ORDINALITY AS label (serial, position)
    LEFT JOIN containers container ON container.serial = label.serial
    LEFT JOIN products product ON product.id = container.product_id
    ORDER BY label.position`,
    [serials],
  );
}

export const LABEL_JOB: MailJobType<LabelJobEntity> = {
  name: 'labels',
  entity: LabelJobEntity,

  async buildMessage(job, { creator, runTransaction }) {
    const labels = await runTransaction((manager) => findLabelContents(manager, job.serials));
    const quantity = labels.length === 1 ? '1 label' : `${labels.length} labels`;
    return {
      to: creator.email,
      subject: `Reagentry: ${quantity} to print`,
      text: [
        `The attached PDF holds ${quantity} for ${SHEET_LAYOUTS[job.template].displayName} sheets.`,
        'Print it at actual size (100%), not "Fit to page". Print it only once, because each serial belongs on one container.',
      ].join('\n\n'),
      attachments: [
        {
          filename: `labels-${job.serials[0]}.pdf`,
          contentType: 'application/pdf',
          content: await renderLabelPdf(labels, job),
        },
      ],
    };
  },
};
