import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { ProductHeading } from './ProductHeading';
import { ProductInputs } from './ProductInputs';
import { StrengthChips } from './StrengthChips';
import type { CatalogEntry } from '../../domain/catalog/listCatalogEntries';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { spacing } from '../../shared/theme/scales';
import { Card } from '../../shared/ui/Card';

type MedicationSectionProps = { context: ReviewContext };

/** The name, strength and form. Once the product is known, only its strength is left to choose. */
export function MedicationSection({ context }: MedicationSectionProps) {
  const { control, setValue } = useReviewFormContext();
  const { errors } = useFormState({ control, name: 'name' });
  const [isCollapsed, setIsCollapsed] = useState(context.template !== undefined);
  const [selectedIngredient, setSelectedIngredient] = useState(context.template?.ingredient);
  if (errors.name && isCollapsed) {
    setIsCollapsed(false);
  }

  function selectEntry({ name, ingredient, form, unit }: CatalogEntry) {
    // A strength that was typed or imported stays, but not one chosen for another ingredient.
    if (selectedIngredient && selectedIngredient !== ingredient) {
      setValue('strength', '');
    }
    setValue('name', name, { shouldDirty: true });
    setValue('ingredient', ingredient);
    setValue('dosageForm', { form, unit });
    setSelectedIngredient(ingredient);
    setIsCollapsed(true);
    Keyboard.dismiss();
  }

  return (
    <Card style={styles.card}>
      {isCollapsed ? (
        <>
          <ProductHeading context={context} onChange={() => setIsCollapsed(false)} />
          <StrengthChips imported={context.imported} />
        </>
      ) : (
        <ProductInputs imported={context.imported} onSelectEntry={selectEntry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
