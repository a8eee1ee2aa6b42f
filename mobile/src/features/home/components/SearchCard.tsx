import type { Deal } from '@kvadrat/core/catalogue';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { startPosting } from '@/features/posting';
import { Card, Field, Icon, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';

export function SearchCard(): ReactElement {
  const t = useStrings();
  const [q, setQ] = useState('');
  const search = (deal?: Deal): void =>
    router.navigate({ pathname: '/search', params: { ...(q && { q }), ...(deal && { deal }) } });
  return (
    <Card className="gap-3 p-3">
      <Field
        label={t('search')}
        placeholder={t('search')}
        hidesLabel
        icon="search"
        enterKeyHint="search"
        maxLength={100}
        value={q}
        onChangeText={setQ}
        onSubmitEditing={() => search()}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className="grow flex-row rounded-full border border-line p-0.5">
          <Touchable
            onPress={() => search('sale')}
            className="min-h-11 grow items-center justify-center rounded-full bg-brand-tint px-3"
          >
            <Text variant="label" colour="brand-ink">
              {t('buy')}
            </Text>
          </Touchable>
          <Touchable
            onPress={() => search('rent')}
            className="min-h-11 grow items-center justify-center rounded-full px-3"
          >
            <Text variant="label" colour="ink-soft">
              {t('rent')}
            </Text>
          </Touchable>
        </View>
        <Touchable
          onPress={() => startPosting()}
          className="min-h-12 flex-row items-center gap-2 rounded-full bg-brand px-4"
        >
          <Icon name="add-circle-outline" colour="on-fill" />
          <View>
            <Text variant="label" colour="on-fill">
              {t('post')}
            </Text>
            <Text variant="caption" colour="on-fill">
              {t('free')}
            </Text>
          </View>
        </Touchable>
      </View>
    </Card>
  );
}
