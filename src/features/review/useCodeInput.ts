import { useRef, useState } from 'react';

import { findLinkMismatch, type LinkMismatch } from './findLinkMismatch';
import type { ReviewContext } from './reviewSchema';
import { createReviewValues } from './reviewValues';
import { applyPageFields, changeCode } from './scriptEdits';
import { parseCodeField } from './scriptValues';
import { useReviewFormContext } from './useReviewForm';
import { useScriptUpdate } from './useScriptUpdate';
import type { ImportedFields } from '../../domain/importing/importedScript';
import { isSameScript, type ScriptLink } from '../../domain/importing/linkDraft';
import { hasValidCheckCharacter } from '../../domain/importing/scriptToken';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { getErrorMessage } from '../actions/getErrorMessage';
import { logError } from '../errorLog/errorLogThunks';
import { type LinkReading, readScriptLink } from '../importing/readScriptLink';

const PRODUCT_FIELDS = ['name', 'ingredient', 'strength'] as const;
const NEW_MEDICATION_FIELDS = [...PRODUCT_FIELDS, 'dosageForm', 'usesPerUnit'] as const;

/** A link that was taken out of the Code field, because its page names another product. */
export type RejectedLink = LinkMismatch & { text: string; reading: LinkReading };

/** A link that is typed by hand is read only once its token is complete, and not at every keystroke. */
function isNewLink(text: string, previousText: string): boolean {
  const { link, code } = parseCodeField(text);
  const previous = parseCodeField(previousText);
  const isPasted = Math.abs(text.length - previousText.length) > 1;
  const isAlreadyRead = previous.link !== null && isSameScript({ link, code }, previous);
  return (
    link !== null && !isAlreadyRead && (isPasted || (code !== null && hasValidCheckCharacter(code)))
  );
}

/** Handles the text of Review's Code field, and reads a link in it like any other. */
export function useCodeInput(context: ReviewContext) {
  const dispatch = useAppDispatch();
  const { getValues, setValue } = useReviewFormContext();
  const updateScript = useScriptUpdate();
  const [reading, setReading] = useState<LinkReading | 'pending' | null>(null);
  const [rejectedLink, setRejectedLink] = useState<RejectedLink | null>(null);
  const valuesBeforeLink = useRef(getValues('script'));

  function changeReading(nextReading: typeof reading) {
    setReading(nextReading);
    updateScript(values => ({ ...values, isLinkPending: nextReading === 'pending' }));
  }

  /** A repeat takes the page's name, so that matching can object to it. A name that the user chose stays. */
  function listFillableFields() {
    if (context.summary) {
      return context.mode === 'add' ? PRODUCT_FIELDS : [];
    }
    return getValues('name').trim() ? [] : NEW_MEDICATION_FIELDS;
  }

  function fillForm(fields: ImportedFields) {
    const imported = { source: 'link', fields, hasParseFailed: false } as const;
    const pageValues = createReviewValues({ ...context, imported });
    updateScript(values => applyPageFields(values, fields, context));
    for (const name of fields.name ? listFillableFields() : []) {
      setValue(name, pageValues[name], { shouldDirty: true });
    }
    if (fields.prescriber) {
      setValue('prescriber', fields.prescriber, { shouldDirty: true });
    }
  }

  function applyReading(result: LinkReading) {
    changeReading(result);
    if (!result.unusableStatus) {
      fillForm(result.fields);
    }
  }

  /** A code that was cleared for the link, or is only the start of it, gives way to the prefilled one. */
  function restoreValuesBeforeLink() {
    const values = valuesBeforeLink.current;
    const isCodeComplete = hasValidCheckCharacter(parseCodeField(values.code).code ?? '');
    const code = isCodeComplete ? values.code : createReviewValues(context).script.code;
    updateScript(() => ({ ...values, code }));
    changeReading(null);
  }

  async function readLink(scriptLink: ScriptLink) {
    changeReading('pending');
    const result = await dispatch(readScriptLink(scriptLink));
    const text = getValues('script.code');
    // The user may have changed the field during the request.
    if (!isSameScript(scriptLink, parseCodeField(text))) {
      return;
    }
    const mismatch =
      listFillableFields().length === 0 &&
      findLinkMismatch(result.fields, getValues(), context.summary?.medication);
    if (mismatch) {
      restoreValuesBeforeLink();
      setRejectedLink({ ...mismatch, text, reading: result });
    } else {
      applyReading(result);
    }
  }

  function acceptLink({ text, reading: result }: RejectedLink) {
    setRejectedLink(null);
    updateScript(values => changeCode(values, text, context));
    applyReading(result);
  }

  function showError(error: unknown) {
    changeReading(null);
    dispatch(logError('userAction', error));
    dispatch(toastShown({ message: getErrorMessage(error), isError: true }));
  }

  function changeText(text: string) {
    const previousText = getValues('script.code');
    if (!getValues('script.isLinkPending')) {
      valuesBeforeLink.current = { ...getValues('script') };
    }
    setRejectedLink(null);
    updateScript(values => changeCode(values, text, context));
    if (isNewLink(text, previousText)) {
      readLink(parseCodeField(text)).catch(showError);
    } else if (!isSameScript(parseCodeField(text), parseCodeField(previousText))) {
      changeReading(null);
    }
  }

  return {
    changeText,
    reading,
    rejectedLink,
    acceptLink,
    dismissLink: () => setRejectedLink(null),
  };
}
