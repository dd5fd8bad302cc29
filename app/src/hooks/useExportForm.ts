import {
  exportInputSchema,
  exportJobSchema,
  type ExportInput,
  type ExportJob,
  type ExportScopeType,
  type LocationSummary,
  type Session,
} from '@reagentry/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useCurrentUser } from './useCurrentUser';
import { useStartMailJob } from './useMailJob';
import { useSchemaForm } from './useSchemaForm';

export interface ExportScope {
  type: ExportScopeType;
  /** Null until the user has chosen one. */
  target: LocationSummary | Session | null;
}

interface ExportForm {
  control: Control<ExportInput>;
  scope: ExportScope;
  isScopeMissing: boolean;
  changeScope: (scope: ExportScope) => void;
  isSending: boolean;
  sendError: Error | null;
  submitForm: () => void;
}

export function useExportForm(session: Session | undefined): ExportForm {
  const sending = useStartMailJob<ExportInput, ExportJob>('exports', exportJobSchema);
  const [scope, setScope] = useState<ExportScope>(
    session ? { type: 'session', target: session } : { type: 'room', target: null },
  );
  const form = useSchemaForm(exportInputSchema, {
    defaultValues: {
      scopeType: scope.type,
      scopeId: session?.id ?? '',
      recipient: useCurrentUser().email,
    },
  });

  function changeScope(newScope: ExportScope): void {
    setScope(newScope);
    form.setValue('scopeType', newScope.type);
    form.setValue('scopeId', newScope.target?.id ?? '');
    form.clearErrors('scopeId');
    sending.reset();
  }

  return {
    control: form.control,
    scope,
    isScopeMissing: form.formState.errors.scopeId !== undefined,
    changeScope,
    isSending: sending.isPending,
    sendError: sending.error,
    submitForm: form.handleSubmit((input) => {
      Keyboard.dismiss();
      sending.mutate(input);
    }),
  };
}
