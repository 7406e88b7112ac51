import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderPreview } from './OrderPreview';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Profile } from '../../domain/profiles/profile';
import { usePhoneActions } from '../../features/pharmacyRun/usePhoneActions';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Columns } from '../../shared/ui/Columns';
import { Sheet } from '../../shared/ui/Sheet';

type OrderButtonsProps = {
  profile: Profile;
  items: readonly PharmacyRunItem[];
  phoneNumber: string;
};

export function OrderButtons({ profile, items, phoneNumber }: OrderButtonsProps) {
  const { t } = useTranslation('pharmacyRun');
  const ownerLabel = useOwnerLabel(profile.id);
  const { startCall, composeMessage } = usePhoneActions(phoneNumber);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const recipient = joinDetails(profile.pharmacyName || profile.pharmacyPhone, ownerLabel);

  function sendOrder(message: string) {
    setIsPreviewOpen(false);
    composeMessage(message);
  }

  return (
    <View style={styles.container}>
      <Columns>
        <Button
          isSmall
          variant="secondary"
          icon={Phone}
          label={t('pharmacy.call')}
          accessibleName={`${t('pharmacy.call')} ${recipient}`}
          onPress={startCall}
        />
        <Button
          isSmall
          variant="secondary"
          icon={MessageSquareText}
          label={t('pharmacy.text')}
          accessibleName={`${t('pharmacy.text')} ${recipient}`}
          onPress={() => setIsPreviewOpen(true)}
        />
      </Columns>
      <Sheet
        isOpen={isPreviewOpen}
        title={t('order.title')}
        subtitle={recipient}
        onClose={() => setIsPreviewOpen(false)}
      >
        {items.length > 0 ? (
          <OrderPreview profile={profile} items={items} onSend={sendOrder} />
        ) : (
          <Banner tone="accent" message={t('order.empty')} />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
