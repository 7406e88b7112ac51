import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes the screen in an effect, after `DiscardEditsGuard` has rendered without unsaved edits. */
export function useCloseOnSave() {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
  return { isSaved, closeAsSaved: () => setIsSaved(true) };
}
