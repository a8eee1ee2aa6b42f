import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/theme';

import { Icon } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'search', icon: 'search' },
  { name: 'saved', icon: 'heart' },
  { name: 'profile', icon: 'person' },
] as const;

const DOCK_HEIGHT = 60;

const useDockOffset = (): number => Math.max(useSafeAreaInsets().bottom, 12);

/** How much room a tab's content leaves at its end, to scroll clear of the dock. */
export const useDockClearance = (): number => useDockOffset() + DOCK_HEIGHT + 20;

interface Props {
  activeTab: string | undefined;
  onOpen: (tab: string) => void;
  onPost: () => void;
}

export function Dock({ activeTab, onOpen, onPost }: Props): ReactElement {
  const t = useStrings();
  return (
    <View
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: useDockOffset(), pointerEvents: 'box-none' }}
    >
      <View
        role="navigation"
        className="w-full max-w-md flex-row items-center gap-2 rounded-full border border-line bg-surface px-2"
        style={[SHADOWS.floating, { height: DOCK_HEIGHT }]}
      >
        <View role="tablist" className="flex-1 flex-row">
          {TABS.map(({ name, icon }) => {
            const isActive = name === activeTab;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={t(name)}
                aria-selected={isActive}
                onPress={() => onOpen(name)}
                className={`h-11 min-w-11 grow flex-row items-center justify-center gap-2 rounded-full ${isActive ? 'shrink bg-action-tint px-3' : ''}`}
              >
                <Icon
                  name={isActive ? icon : `${icon}-outline`}
                  size={21}
                  colour={isActive ? 'action-ink' : 'ink-soft'}
                />
                {isActive && (
                  <Text variant="label" colour="action-ink" numberOfLines={1} className="shrink">
                    {t(name)}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
        <View className="h-8 w-px bg-line" />
        <Touchable
          aria-label={t('post')}
          onPress={onPost}
          style={SHADOWS.floating}
          className="h-11 w-11 items-center justify-center rounded-full bg-brand"
        >
          <Icon name="add" size={26} colour="on-fill" />
        </Touchable>
      </View>
    </View>
  );
}
