import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, DAYS_PER_WEEK } from '../../domain/calendar/calendarDate';
import type { ChartRange } from '../../domain/medicationList/buildWeekChart';
import type { Profile } from '../../domain/profiles/profile';
import type { ExportDocument } from '../../features/documents/ExportDocument';
import {
  describeChangeList,
  describeMedicationList,
} from '../../features/medicationList/describeMedicationList';
import { describeWeekChart } from '../../features/medicationList/describeWeekChart';
import { selectMedicationList } from '../../features/medicationList/selectMedicationList';
import {
  selectActiveProfile,
  selectIsActiveProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useAppSelector } from '../../store/hooks';
import { ExportButtons } from '../../widgets/documents/ExportButtons';
import { ChangesSegment } from '../../widgets/medicationList/ChangesSegment';
import { ChartSegment } from '../../widgets/medicationList/ChartSegment';
import { ContactSections } from '../../widgets/medicationList/ContactSections';
import { ListSegment } from '../../widgets/medicationList/ListSegment';
import { PersonCard } from '../../widgets/medicationList/PersonCard';

const VIEWS = ['list', 'chart', 'changes'] as const;

export function MedicationListScreen() {
  const { t } = useTranslation('medicationList');
  const navigation = useNavigation();
  const profile = useAppSelector(selectActiveProfile);
  const isEditable = !useAppSelector(selectIsActiveProfileReadOnly);
  const list = useAppSelector(state => selectMedicationList(state, profile.id));
  const { today } = list;
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const range = chosenRange ?? { startDate: today, endDate: addDays(today, DAYS_PER_WEEK - 1) };
  const isEmpty = view !== 'changes' && list.productGroups.length === 0;
  // Large text stacks the buttons, and pinned they would then cover most of a small screen.
  const shouldPinButtons = !useIsLargeText();
  const editDetails = isEditable ? () => navigation.navigate('PersonDetails') : undefined;

  function describeDocument(person: Profile): ExportDocument {
    switch (view) {
      case 'list':
        return describeMedicationList(person, list);
      case 'chart':
        return describeWeekChart(person, list, range);
      case 'changes':
        return describeChangeList(person, list);
    }
  }

  const exportButtons = !isEmpty && (
    <ExportButtons profile={profile} describeDocument={describeDocument} />
  );
  const segments = {
    list: <ListSegment list={list} isEditable={isEditable} />,
    chart: <ChartSegment list={list} range={range} onChangeRange={setChosenRange} />,
    changes: <ChangesSegment list={list} />,
  };

  return (
    <Screen
      title={t('title')}
      headerAction={
        editDetails && <Button isSmall variant="plain" label={t('edit')} onPress={editDetails} />
      }
      footer={shouldPinButtons && exportButtons}
    >
      <PersonCard profile={profile} today={today} onEdit={editDetails} />
      <SegmentedControl
        options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {isEmpty ? (
        <EmptyState icon={ClipboardList} title={t('empty.title')} message={t('empty.message')}>
          {isEditable && (
            <Button
              label={t('empty.action')}
              icon={Plus}
              onPress={() => navigation.navigate('Add')}
            />
          )}
        </EmptyState>
      ) : (
        segments[view]
      )}
      {view === 'list' && <ContactSections profile={profile} />}
      {!shouldPinButtons && exportButtons}
    </Screen>
  );
}
