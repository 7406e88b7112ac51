import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/medications/medication';
import { useAction } from '../../features/actions/useAction';
import { declineNewCourse } from '../../features/doses/doseThunks';
import { selectMedicationsAwaitingCourse } from '../../features/doses/selectMedicationsAwaitingCourse';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { Dialog } from '../../shared/ui/Dialog';
import { useAppSelector } from '../../store/hooks';

type NewCoursePromptProps = {
  /** Limits the question to one medication. */
  medicationId?: string;
};

/** Asks for a new course's dates once a finished course gets a script or a pickup, by whatever route. */
export function NewCoursePrompt({ medicationId }: NewCoursePromptProps) {
  const medication = useAppSelector(state =>
    selectMedicationsAwaitingCourse(state).find(({ id }) => !medicationId || id === medicationId),
  );
  return medication ? <NewCourseDialog key={medication.id} medication={medication} /> : null;
}

function NewCourseDialog({ medication }: { medication: Medication }) {
  const { t } = useTranslation('doses', { keyPrefix: 'newCourse' });
  const navigation = useNavigation();
  const { runAction } = useAction();
  const ownerLabel = useOwnerLabel(medication.profileId);
  // The dialog must close even if the answer cannot be stored.
  const [isOpen, setIsOpen] = useState(true);

  function declineCourse() {
    setIsOpen(false);
    runAction(declineNewCourse(medication.id));
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t('title', { name: medication.name })}
      message={ownerLabel ? t('messageWithOwner', { ownerLabel }) : t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('decline')}
      onConfirm={() => navigation.navigate('Dose', { medicationId: medication.id })}
      onClose={declineCourse}
    />
  );
}
