import type { ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage } from '@/api';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-action-tint">
        <Icon name={icon} size={28} colour="action-ink" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text colour="ink-soft" className="text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const t = useStrings();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      hint={failureMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
