import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/ui';

import { useStrings } from '../../strings';

const FOLDED_LINES = 6;
/** More than fit on a line of the widest page, so that a folded text always hides something. */
const LETTERS_A_LINE = 100;

function isLong(text: string): boolean {
  const lines = text.split('\n').map((line) => Math.ceil(line.length / LETTERS_A_LINE) || 1);
  return lines.reduce((sum, each) => sum + each) > FOLDED_LINES;
}

export function Description({ text }: { text: string }): ReactElement {
  const t = useStrings();
  const [isOpen, setOpen] = useState(false);
  const canFold = isLong(text);
  return (
    <View>
      <Text selectable numberOfLines={canFold && !isOpen ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {canFold && (
        <Button
          look="quiet"
          className="-mb-3 -ml-4 self-start"
          label={t(isOpen ? 'readLess' : 'readMore')}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  );
}
