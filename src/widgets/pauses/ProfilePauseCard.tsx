import { PauseRow } from './PauseRow';
import { selectProfilePauses } from '../../features/pauses/selectProfilePauses';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';

export function ProfilePauseCard() {
  const pauses = useAppSelector(selectProfilePauses);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  if (pauses.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {pauses.map(pause => (
        <PauseRow key={pause.id} pause={pause} isEditable={!isReadOnly} />
      ))}
    </RowGroup>
  );
}
