import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionBar, Button, Header, IconButton, Screen, showToast } from '@/ui';

import { holdsWork, STEPS, type Draft, type Step } from '../drafts/draft';
import { UploadStatus } from '../photos/UploadStatus';
import { useStrings } from '../strings';
import { useExit } from '../useStepNavigation';

interface Props {
  draft: Draft;
  step: Step;
  onBack?: () => void;
  /** The step's main button. */
  action: ReactNode;
  children: ReactNode;
}

export function StepFrame({ draft, step, onBack, action, children }: Props): ReactElement {
  const t = useStrings();
  const exit = useExit();
  const reached = STEPS.indexOf(step) + 1;
  const position = t('stepOf', { step: reached, steps: STEPS.length, name: t(step) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(position), [position]);
  const leave = (): void => {
    if (holdsWork(draft)) showToast(t('draftKept'));
    exit();
  };
  return (
    <Screen>
      <Header
        title={t(draft.published ? 'editListing' : 'newListing')}
        subtitle={position}
        onBack={null}
      >
        <IconButton icon="close" label={t('leave')} onPress={leave} />
      </Header>
      <View aria-hidden className="flex-row gap-1 px-4 pb-2">
        {STEPS.map((each, index) => (
          <View
            key={each}
            className={`h-1 flex-1 rounded-full ${index < reached ? 'bg-action' : 'bg-line-strong opacity-30'}`}
          />
        ))}
      </View>
      {children}
      <UploadStatus photos={draft.answers.photos} />
      <ActionBar>
        {onBack && (
          <Button look="secondary" className="flex-1" label={t('back')} onPress={onBack} />
        )}
        <View className="flex-[2]">{action}</View>
      </ActionBar>
    </Screen>
  );
}
