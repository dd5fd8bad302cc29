import type { ProductMatch } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ButtonRow, ControlledTextField } from '..';
import type { ContainerForm } from '../../hooks/useContainerForm';
import { useManufacturerSuggestions, useProductSuggestions } from '../../hooks/useSuggestions';
import type { PRODUCT_FIELDS } from '../../services/product/containerForm';
import { FieldPair } from './FieldPair';
import { MatchList } from './MatchList';

type ProductField = (typeof PRODUCT_FIELDS)[number];

/** The product's four fields, with suggestions below the one being typed in. */
export function ProductFields({ containerForm }: { containerForm: ContainerForm }): ReactElement {
  const { t } = useTranslation('product');
  const { control, formState, setFocus } = containerForm.form;
  // Not cleared on blur, which would remove a suggestion before the press on it lands.
  const [activeField, setActiveField] = useState<ProductField>('name');
  const values = useWatch({ control });
  const typedText = formState.dirtyFields[activeField] ? (values[activeField] ?? '') : '';

  const isProductSearch = activeField === 'name' || activeField === 'partNumber';
  const products = useProductSuggestions(isProductSearch ? typedText : '');
  const manufacturers = useManufacturerSuggestions(activeField === 'manufacturer' ? typedText : '');

  function chooseProduct(match: ProductMatch): void {
    Keyboard.dismiss();
    containerForm.chooseMatch(match);
  }
  const productList = (
    <MatchList title={t('suggestions.title')} matches={products} onChoose={chooseProduct} />
  );

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('fields.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onFocus={() => setActiveField('name')}
        onSubmitEditing={() => setFocus('manufacturer')}
      />
      {activeField === 'name' && productList}
      <ControlledTextField
        control={control}
        name="manufacturer"
        label={t('fields.manufacturer')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onFocus={() => setActiveField('manufacturer')}
        onSubmitEditing={() => setFocus('size')}
      />
      {manufacturers.length > 0 && (
        <ButtonRow>
          {manufacturers.map((manufacturer) => (
            <Button
              key={manufacturer}
              variant="secondary"
              label={manufacturer}
              onPress={() => containerForm.enterText('manufacturer', manufacturer)}
            />
          ))}
        </ButtonRow>
      )}
      <FieldPair>
        <ControlledTextField
          control={control}
          name="size"
          label={t('fields.size')}
          placeholder={t('fields.optional')}
          autoCapitalize="none"
          returnKeyType="next"
          submitBehavior="submit"
          onFocus={() => setActiveField('size')}
          onSubmitEditing={() => setFocus('partNumber')}
        />
        <ControlledTextField
          control={control}
          name="partNumber"
          label={t('fields.partNumber')}
          placeholder={t('fields.optional')}
          autoCapitalize="characters"
          isCode
          onFocus={() => setActiveField('partNumber')}
        />
      </FieldPair>
      {activeField === 'partNumber' && productList}
    </>
  );
}
