import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { OfficeView } from '@/lib/office/officeView';
import { useActing } from '@/hooks/session/useActing';

/** Opens the weekend's own tabs as one person gets them. Coming back to the board ends it. */
export function useViewAs(office: OfficeView): (personId: string, withDraft: boolean) => void {
  const navigation = useNavigation();
  const { viewAs, stopActing, readOnly } = useActing();

  useEffect(
    () => (readOnly ? navigation.addListener('focus', stopActing) : undefined),
    [navigation, readOnly, stopActing],
  );

  return (id, withDraft) => {
    viewAs({ id, displayName: office.nameOf(id) }, { withDraft });
    navigation.navigate('Weekend', { weekendId: office.plan.weekend.id });
  };
}
