import type { MailJob } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, RowCard } from '..';
import { getMailJobPhase, MAIL_JOB_TONES } from '../../utils/mailJobs';

interface MailJobRowProps {
  job: MailJob;
  title: string;
  subtitle: string;
}

export function MailJobRow({ job, title, subtitle }: MailJobRowProps): ReactElement {
  const { t } = useTranslation('files');
  const phase = getMailJobPhase(job);
  const tone = MAIL_JOB_TONES[phase];
  return (
    <RowCard
      title={title}
      subtitle={subtitle}
      trailing={<Badge label={t(`job.status.${phase}`)} tone={tone} />}
    >
      {job.error ? (
        <AppText variant="detail" color={tone}>
          {job.error}
        </AppText>
      ) : null}
    </RowCard>
  );
}
