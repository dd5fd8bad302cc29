import {
  labelJobInputSchema,
  labelJobSchema,
  type LabelJob,
  type LabelJobInput,
  type LabelSource,
  type LabelTemplate,
} from '@reagentry/domain';
import { getLocales } from 'expo-localization';
import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useStartMailJob } from './useMailJob';
import { useSchemaForm } from './useSchemaForm';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

export type LabelFormControl = Control<z.input<typeof labelJobInputSchema>, unknown, LabelJobInput>;

interface LabelForm {
  control: LabelFormControl;
  isSending: boolean;
  sendError: Error | null;
  /** The job that the last submit started. */
  startedJob: LabelJob | undefined;
  submitForm: () => void;
}

function getDefaultTemplate(): LabelTemplate {
  const regionCode = getLocales()[0]?.regionCode ?? '';
  return LETTER_PAPER_REGIONS.includes(regionCode) ? 'avery5160' : 'averyL7160';
}

export function useLabelForm(source: LabelSource): LabelForm {
  const sending = useStartMailJob<LabelJobInput, LabelJob>('labels', labelJobSchema);
  const form = useSchemaForm(labelJobInputSchema, {
    defaultValues: { source, template: getDefaultTemplate(), startPosition: 1 },
  });
  return {
    control: form.control,
    isSending: sending.isPending,
    sendError: sending.error,
    startedJob: sending.data,
    submitForm: form.handleSubmit((input) => {
      Keyboard.dismiss();
      sending.mutate(input);
    }),
  };
}
