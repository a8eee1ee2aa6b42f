import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/theme';

export function Card({ className = 'gap-4 p-4', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-xl bg-surface ${className}`} style={SHADOWS.card} {...props} />;
}
