import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/ui';

import { useStrings } from '../../strings';

/** Asks before the screen is left with unsaved changes, by whichever way back. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<Parameters<typeof navigation.dispatch>[0]>();
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = (): void => setLeaving(undefined);
  return (
    <Sheet title={t('leaveQuestion')} onClose={stay}>
      <Button label={t('keepEditing')} onPress={stay} />
      <Button look="secondary" label={t('discard')} onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
