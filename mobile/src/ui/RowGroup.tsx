import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="small" colour="ink-soft" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function Row({
  label,
  detail,
  value,
  icon,
  onPress,
  isDestructive,
}: RowProps): ReactElement {
  const content = (
    <View className="min-h-12 flex-row items-center gap-3 px-4 py-3">
      {icon && <Icon name={icon} size={22} colour={isDestructive ? 'brand-ink' : 'ink-soft'} />}
      <View className="flex-1">
        <Text colour={isDestructive ? 'brand-ink' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="small" colour="ink-faint">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {onPress && !isDestructive && <Icon name="chevron-forward" size={18} colour="ink-faint" />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
