import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '../../domain/backup/backup';
import { summarizeBackup } from '../../domain/backup/summarizeBackup';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateWithDistance } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { ProfileAvatar } from '../profiles/ProfileAvatar';

type BackupContentsProps = { backup: Backup; isRecovery: boolean };

/** What `backup` holds, and what restoring it will do. */
export function BackupContents({ backup, isRecovery }: BackupContentsProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const today = useAppSelector(selectToday);
  const store = useAppStore();
  // Computed once, so that the text does not change while the sheet closes after the restore.
  const [summary] = useState(() => summarizeBackup(backup, store.getState().records));
  const profiles = summary.profiles.map(({ profile }) => profile);

  return (
    <>
      <RowGroup isPlain>
        <ListRow
          icon={CalendarClock}
          label={t('exportDate')}
          title={formatDateWithDistance(summary.exportDate, today)}
        />
        {summary.profiles.map(({ profile, medicationCount, scriptCount }) => (
          <ListRow
            key={profile.id}
            leading={<ProfileAvatar profile={profile} peers={profiles} />}
            title={profile.name}
            subtitle={joinDetails(
              t('medicationCount', { count: medicationCount }),
              t('scriptCount', { count: scriptCount }),
            )}
          />
        ))}
      </RowGroup>
      {isRecovery ? (
        <Banner tone="warning" message={t('recoveryEffect')} />
      ) : (
        <Banner
          tone="accent"
          message={t('mergeEffect', { count: summary.missingMedicationCount })}
        />
      )}
    </>
  );
}
