import type { ListingStep } from '@kvadrat/core/listings';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, Touchable } from '@/ui';

import type { ShownListing } from '../../shown';
import { useStrings } from '../../strings';
import { ListingBadges } from '../ListingBadges';
import { Carousel } from './Carousel';
import { Description } from './Description';
import { FactStrip, FactTables } from './Facts';
import { ListingMap } from './ListingMap';
import { Dates, ListingPrice, TitleAndPlace } from './Overview';
import { Sections, type DetailSection, type SectionPlace } from './Sections';

interface Props {
  listing: ShownListing;
  /** Stands above the price, for what must be read first. */
  notice?: ReactNode;
  /** Takes the place of the plain price. */
  price?: ReactNode;
  /** These follow the description, the details and the map. */
  sections?: DetailSection[];
  /** Makes this the preview of an unsaved listing, where each part leads back to its step. */
  onEdit?: (step: ListingStep) => void;
  onSectionsPlaced?: (places: SectionPlace[]) => void;
}

function ChangeButton({ step, onPress }: { step: ListingStep; onPress: () => void }): ReactElement {
  const t = useStrings();
  return (
    <Touchable aria-label={t(`change_${step}`)} onPress={onPress} className="h-11 justify-center">
      <View className="flex-row items-center gap-1 rounded-full bg-action-tint px-3 py-1.5">
        <Icon name="pencil" size={14} colour="action-ink" />
        <Text variant="label" colour="action-ink">
          {t(step === 'price' || step === 'photos' ? `change_${step}` : 'change')}
        </Text>
      </View>
    </Touchable>
  );
}

/** All that a buyer reads, from edge to edge. It does not scroll by itself. */
export function ListingDetails({
  listing,
  notice,
  price = <ListingPrice listing={listing} />,
  sections = [],
  onEdit,
  onSectionsPlaced,
}: Props): ReactElement {
  const t = useStrings();
  const { id, description } = listing;
  const change = (step: ListingStep): ReactNode =>
    onEdit && <ChangeButton step={step} onPress={() => onEdit(step)} />;
  const openPhoto = (index: number): void =>
    onEdit ? onEdit('photos') : router.push(`/listing/${id}/gallery?photo=${index + 1}`);

  const described: DetailSection = {
    key: 'description',
    title: t('description'),
    action: change('description'),
    content: description ? (
      <Description text={description} />
    ) : (
      <Text colour="ink-soft">{t('noDescription')}</Text>
    ),
  };
  const ownSections: DetailSection[] = [
    ...(description || onEdit ? [described] : []),
    {
      key: 'facts',
      title: t('facts'),
      action: change('facts'),
      content: <FactTables listing={listing} />,
    },
    {
      key: 'location',
      title: t('location'),
      action: change('location') ?? (
        <Button
          look="quiet"
          className="-mr-4"
          label={t('largerMap')}
          onPress={() => router.push(`/listing/${id}/map`)}
        />
      ),
      content: <ListingMap listing={listing} />,
    },
  ];

  const lead = (
    <>
      <View>
        <Carousel listing={listing} onPress={openPhoto} />
        <View className="absolute right-4 top-2">{change('photos')}</View>
      </View>
      <View className="-mt-6 gap-4 rounded-t-2xl bg-page px-4 pt-5">
        {notice}
        <View className="gap-2">
          <View className="flex-row items-center justify-between gap-2">
            <ListingBadges listing={listing} dealTone="action" />
            {change('type')}
          </View>
          <TitleAndPlace listing={listing} />
        </View>
        <View className="gap-1">
          {price}
          {onEdit && <View className="self-end">{change('price')}</View>}
        </View>
        <FactStrip listing={listing} />
        <Dates listing={listing} />
      </View>
    </>
  );
  return (
    <Sections lead={lead} sections={[...ownSections, ...sections]} onPlaced={onSectionsPlaced} />
  );
}
