import { generateSerial, type ProductMatch, type LookupQuery } from '@reagentry/domain';
import { getRandomBytes } from 'expo-crypto';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  containerFormSchema,
  mergeFieldSources,
  PREFILLED_FIELDS,
  PRODUCT_FIELDS,
  type ContainerFormText,
  type ContainerFormValues,
  type FieldSource,
} from '../services/product/containerForm';
import {
  findDefaultMatch,
  findMatchByDetails,
  type MatchSelection,
} from '../services/product/matchSelection';
import { decodeFormCode } from '../services/product/decodeFormCode';
import { useProductLookup, type LookupState } from './useProductLookup';
import { useSchemaForm } from './useSchemaForm';

export interface ContainerForm extends MatchSelection {
  form: UseFormReturn<ContainerFormText, unknown, ContainerFormValues>;
  code: LookupQuery | null;
  lookup: LookupState;
  generatedSerial: string;
  /** Looks up `code`, which replaces the previous one. Null leaves the barcode field as it is. */
  applyCode: (code: LookupQuery | null) => void;
  chooseMatch: (match: ProductMatch) => void;
  /** Sets a field as if the user had typed `text`. */
  enterText: (field: keyof ContainerFormText, text: string) => void;
  /** Keeps the product, lot and expiry for another container, under a new serial. */
  startNextContainer: () => void;
}

/** The state of Product Confirm and Manual Entry: the fields, and the lookup that fills them in. */
export function useContainerForm(
  initialCode: LookupQuery | null,
  initialValues: FieldSource,
): ContainerForm {
  const [code, setCode] = useState(initialCode);
  const [chosenMatch, setChosenMatch] = useState<ProductMatch>();
  const [generatedSerial, setGeneratedSerial] = useState(() => generateSerial(getRandomBytes));
  const [fallbackValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState<FieldSource>();

  const label = useMemo(() => code && decodeFormCode(code), [code]);
  const lookup = useProductLookup(code);
  const matches = lookup.kind === 'found' ? lookup.matches : [];
  const originalMatch = chosenMatch ?? findDefaultMatch(matches);
  const knownDetails = originalMatch ?? (lookup.kind === 'queued' ? lookup.details : null);

  const form = useSchemaForm(containerFormSchema, {
    defaultValues: {
      barcode: label?.barcode ?? initialValues.barcode ?? '',
      serial: initialValues.serial ?? generatedSerial,
      ...Object.fromEntries(PREFILLED_FIELDS.map((field) => [field, ''])),
    },
  });
  const { control, getFieldState, resetField } = form;

  // Filled-in values become the fields' defaults, so a dirty field is one that the user typed in.
  useLayoutEffect(() => {
    // A save changes the lookup's result, which must not alter the next container of the case.
    const values = savedValues ?? mergeFieldSources(knownDetails, label, fallbackValues);
    for (const field of PREFILLED_FIELDS) {
      if (!getFieldState(field).isDirty) resetField(field, { defaultValue: values[field] ?? '' });
    }
  }, [savedValues, knownDetails, label, fallbackValues, getFieldState, resetField]);

  const [name, manufacturer, size, partNumber] = useWatch({ control, name: PRODUCT_FIELDS });
  const currentMatch = findMatchByDetails(chosenMatch ? [...matches, chosenMatch] : matches, {
    name,
    manufacturer,
    size: size ?? '',
    partNumber: partNumber ?? null,
  });

  function enterText(field: keyof ContainerFormText, text: string): void {
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });
  }

  return {
    form,
    code,
    lookup,
    originalMatch,
    currentMatch,
    generatedSerial,
    enterText,
    applyCode: (nextCode) => {
      setCode(nextCode);
      setSavedValues(undefined);
      // A match chosen among the previous code's results does not apply to this code.
      if (chosenMatch?.matchedBy !== 'text') setChosenMatch(undefined);
      if (nextCode) enterText('barcode', decodeFormCode(nextCode).barcode);
    },
    chooseMatch: (match) => {
      setChosenMatch(match);
      setSavedValues(undefined);
      for (const field of PRODUCT_FIELDS) resetField(field, { defaultValue: match[field] ?? '' });
    },
    startNextContainer: () => {
      const values = { ...form.getValues(), serial: generateSerial(getRandomBytes) };
      setGeneratedSerial(values.serial);
      setSavedValues(values);
      form.reset(values);
    },
  };
}
