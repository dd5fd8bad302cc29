import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { AppText } from './AppText';
import { Button } from './Button';
import { ControlledTextField } from './ControlledTextField';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';

interface SingleFieldSheetProps {
  title: string;
  message?: string;
  field: Pick<
    TextFieldProps,
    'label' | 'hint' | 'placeholder' | 'multiline' | 'isCode' | 'autoCapitalize'
  >;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the last submission. */
  error?: unknown;
  /** Receives the output of `schema`. */
  onSubmit: (value: string) => void;
  onClose: () => void;
}

/** A sheet that asks for one validated text. It is open for as long as it is mounted. */
export function SingleFieldSheet({
  title,
  message,
  field,
  schema,
  initialValue = '',
  submitLabel,
  isDestructive = false,
  isBusy = false,
  error,
  onSubmit,
  onClose,
}: SingleFieldSheetProps): ReactElement {
  const form = useSchemaForm(z.object({ value: schema }), {
    defaultValues: { value: initialValue },
  });
  const submitForm = form.handleSubmit(({ value }) => {
    if (!isBusy) onSubmit(value);
  });

  return (
    <Sheet
      isOpen
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onShow={() => form.setFocus('value')}
      onClose={onClose}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }
    >
      {message ? <AppText color="muted">{message}</AppText> : null}
      <ControlledTextField
        {...field}
        control={form.control}
        name="value"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
