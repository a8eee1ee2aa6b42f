import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Sums up what is inside, such as how many are chosen. */
  badge?: string;
  /** Opens it, so that a problem is never hidden. */
  hasProblem: boolean;
  children: ReactNode;
}

/** A row of a `RowGroup` that unfolds into fields. */
export function Fold({ title, badge, hasProblem, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (hasProblem && !isOpen) setOpen(true);
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      >
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <View>{badge ? <Badge tone="action" label={badge} /> : null}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="ink-faint" />
      </Touchable>
      {isOpen && <View className="gap-4 px-4 pb-4">{children}</View>}
    </View>
  );
}
