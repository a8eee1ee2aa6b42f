import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/ui';

import type { Answers, Draft } from '../drafts/draft';

export interface StepProps {
  draft: Draft;
  /** The problems to show, by field name. */
  errors: Record<string, string | undefined>;
  onAnswer: (changes: Partial<Answers> | ((answers: Answers) => Partial<Answers>)) => void;
  onLeave: (name: string) => void;
  onSubmit: () => void;
}

export function StepCard({
  question,
  advice,
  children,
}: {
  question: string;
  advice?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {question}
        </Text>
        {advice ? (
          <Text variant="small" colour="ink-soft">
            {advice}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
