import { formatDay, sarajevoDay } from '@kvadrat/core/local';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlaceOf } from '@/features/places';
import { useLanguage } from '@/i18n';
import { Button, EmptyState, IconButton, Loaded, RowGroup, Sheet, Touchable } from '@/ui';

import { holdsWork, STEPS, type Draft } from '../drafts/draft';
import { suggestedTexts } from '../drafts/fields';
import { discardDraft, useDrafts } from '../drafts/store';
import { useBackgroundWork } from '../drafts/useBackgroundWork';
import { usePhotoAddresses } from '../photos/usePhotoAddresses';
import { startPosting } from '../startPosting';
import { useStrings } from '../strings';
import { stepHref } from '../useStepNavigation';
import { Summary } from './Summary';

export function useUnfinishedDrafts(): Draft[] {
  return Object.values(useDrafts())
    .filter(holdsWork)
    .sort((a, b) => b.edited_at.localeCompare(a.edited_at));
}

export function DraftRow({
  draft,
  onOpen,
}: {
  draft: Draft;
  onOpen: (href: Href) => void;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [isDeleting, setDeleting] = useState(false);
  const { id, answers, step, published, edited_at } = draft;
  const place = usePlaceOf(answers.pin, answers.location_id);
  const [cover] = usePhotoAddresses(answers.photos.slice(0, 1));
  const title = answers.title || suggestedTexts(answers, place, language).title;
  const day = formatDay(sarajevoDay(edited_at), language);
  const detail = published
    ? `${t('unsavedEdit')} · ${day}`
    : t('stepOf', { step: STEPS.indexOf(step) + 1, steps: STEPS.length, name: day });
  const summary = <Summary cover={cover} title={title} detail={detail} />;
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        aria-label={t('continueDraft', { title })}
        onPress={() => onOpen(stepHref(id, step))}
        className="flex-1 py-3 pl-3"
      >
        {summary}
      </Touchable>
      <IconButton
        icon="trash-outline"
        colour="ink-soft"
        label={t('deleteDraft', { title })}
        onPress={() => setDeleting(true)}
      />
      {isDeleting && (
        <Sheet title={t('deleteTitle')} onClose={() => setDeleting(false)}>
          {summary}
          <Button look="brand" label={t('delete')} onPress={() => discardDraft(draft)} />
          <Button look="secondary" label={t('keep')} onPress={() => setDeleting(false)} />
        </Sheet>
      )}
    </View>
  );
}

/** The member's drafts, from this device and from their others. */
export function DraftList(): ReactElement {
  const t = useStrings();
  const sync = useBackgroundWork();
  const drafts = useUnfinishedDrafts();
  if (drafts.length === 0)
    return (
      <Loaded query={sync}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title={t('noDrafts')}
            hint={t('noDraftsHint')}
            action={{ label: t('post'), onPress: startPosting }}
          />
        )}
      </Loaded>
    );
  return (
    <RowGroup>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} onOpen={(href) => router.push(href)} />
      ))}
    </RowGroup>
  );
}
