import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Medication } from '../../domain/medications/medication';
import type { LinkForm } from '../../features/importing/useLinkForm';
import { FormTextField } from '../../shared/forms/FormField';
import { minHeight } from '../../shared/theme/scales';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';

type LinkFieldCardProps = { form: LinkForm; medication: Medication | null };

export function LinkFieldCard({ form, medication }: LinkFieldCardProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'link' });
  return (
    <Card>
      {medication && <MedicationHeading medication={medication} />}
      <FormTextField
        control={form.control}
        name="links"
        label={t('fieldLabel')}
        placeholder={t('placeholder')}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        multiline
        style={styles.input}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('paste')}
        onPress={form.submitClipboard}
      />
    </Card>
  );
}

// Several pasted messages scroll inside the field, so its error stays in view.
const styles = StyleSheet.create({ input: { maxHeight: minHeight.input * 4 } });
