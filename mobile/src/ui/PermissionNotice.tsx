import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';

import { defineStrings } from '@/i18n';

import { Button } from './Button';
import { Notice } from './Notice';

const useStrings = defineStrings('permission', {
  settings: { bs: 'Otvori postavke', en: 'Open settings' },
});

/** Explains a refused permission. A page cannot open the browser's settings, so only phones get the button. */
export function PermissionNotice({ text }: { text: string }): ReactElement {
  const t = useStrings();
  return (
    <View role="alert" className="gap-2">
      <Notice tone="caution" icon="lock-closed-outline" text={text} />
      {Platform.OS !== 'web' && (
        <Button
          look="secondary"
          icon="settings-outline"
          label={t('settings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  );
}
