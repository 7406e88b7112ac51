import { Fragment, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DosageFormPicker } from './DosageFormPicker';
import { NameField } from './NameField';
import { NameSuggestions } from './NameSuggestions';
import { StrengthField } from './StrengthField';
import type { CatalogEntry } from '../../domain/catalog/listCatalogEntries';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { Columns } from '../../shared/ui/Columns';

type ProductInputsProps = {
  imported: ImportedScript | null;
  onSelectEntry: (entry: CatalogEntry) => void;
};

export function ProductInputs({ imported, onSelectEntry }: ProductInputsProps) {
  const { control, setFocus, subscribe } = useReviewFormContext();
  const query = useWatch({ control, name: 'name' }).trim();
  const [isSuggesting, setIsSuggesting] = useState(false);

  // Editing another field closes the suggestions. A blur does not: hiding the keyboard to read them causes one.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change' && name !== 'name') {
            setIsSuggesting(false);
          }
        },
      }),
    [subscribe],
  );

  function keepTypedName() {
    setIsSuggesting(false);
    setFocus('strength');
  }

  // The status of an imported strength needs the full width.
  const FieldPair = imported ? Fragment : Columns;

  return (
    <>
      <NameField
        imported={imported}
        onChange={() => setIsSuggesting(true)}
        onSubmit={keepTypedName}
      />
      {isSuggesting && query !== '' && (
        <NameSuggestions query={query} onSelect={onSelectEntry} onDismiss={keepTypedName} />
      )}
      <FieldPair>
        <StrengthField imported={imported} onFocus={() => setIsSuggesting(false)} />
        <DosageFormPicker />
      </FieldPair>
    </>
  );
}
