import type { LabelJob, LabelSource } from '@reagentry/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ControlledTextField, ScreenFrame } from '..';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLabelForm } from '../../hooks/useLabelForm';
import { useMailJob } from '../../hooks/useMailJob';
import { LabelTemplateField } from './LabelTemplateField';
import { MailJobRow } from './MailJobRow';
import { SendFooter } from './SendFooter';

interface LabelFormProps {
  source: LabelSource;
  /** Describes `source`, above the fields. */
  children: ReactNode;
}

export function LabelForm({ source, children }: LabelFormProps): ReactElement {
  const { t } = useTranslation('files');
  const { email } = useCurrentUser();
  const { control, isSending, sendError, startedJob, submitForm } = useLabelForm(source);

  return (
    <ScreenFrame
      title={t('labels.title')}
      footer={<SendFooter isSending={isSending} error={sendError} onSend={submitForm} />}
    >
      {children}
      <LabelTemplateField control={control} />
      {source.kind === 'blank' && (
        <ControlledTextField
          control={control}
          name="source.sheetCount"
          label={t('labels.sheetCount')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <ControlledTextField
        control={control}
        name="startPosition"
        label={t('labels.startPosition')}
        hint={t('labels.startPositionHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      {startedJob ? (
        <StartedJobRow startedJob={startedJob} recipient={email} />
      ) : (
        <Banner icon="print-outline" message={t('labels.delivery', { email })} />
      )}
    </ScreenFrame>
  );
}

interface StartedJobRowProps {
  startedJob: LabelJob;
  recipient: string;
}

function StartedJobRow({ startedJob, recipient }: StartedJobRowProps): ReactElement {
  const { t } = useTranslation('files');
  const job = useMailJob({ resource: 'labels', id: startedJob.id }) ?? startedJob;
  const title = t('labels.labelCount', { count: startedJob.labelCount });
  return <MailJobRow job={job} title={title} subtitle={recipient} />;
}
