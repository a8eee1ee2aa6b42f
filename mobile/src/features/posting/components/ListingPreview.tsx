import type { ListingStep } from '@kvadrat/core/listings';
import type { Place } from '@kvadrat/core/places';
import { listingHints } from '@kvadrat/core/posting';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingDetails } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Row, RowGroup, Text } from '@/ui';

import type { Answers } from '../drafts/draft';
import { factsOf, shownOf, textsOf } from '../drafts/fields';
import { usePhotoAddresses } from '../photos/usePhotoAddresses';
import { useStrings } from '../strings';
import { AskingPrice } from './AskingPrice';

interface Props {
  answers: Answers;
  place: Place | undefined;
  onOpen: (step: ListingStep) => void;
}

export function ListingPreview({ answers, place, onOpen }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { type, deal, photos } = answers;
  const facts = factsOf(answers);
  const addresses = usePhotoAddresses(photos);
  const photo_rooms = photos.map(({ room }) => room);
  const hints = listingHints({
    type,
    deal,
    facts,
    photo_rooms,
    hasOwnText: Boolean(answers.description),
  });
  const listing = {
    ...shownOf(answers),
    place,
    photos: addresses.flatMap((address) => address ?? []),
    photo_rooms: photo_rooms.filter((_, index) => addresses[index]),
    ...textsOf(answers, place, language),
  };
  return (
    <>
      <Text variant="small" colour="ink-soft">
        {t('asSeen')}
      </Text>
      <View className="-mx-4">
        <ListingDetails
          listing={listing}
          price={<AskingPrice answers={answers} />}
          onEdit={onOpen}
        />
      </View>
      {hints.length > 0 && (
        <RowGroup title={t('hints')}>
          {hints.map(({ step, text }) => (
            <Row
              key={text.en}
              icon="bulb-outline"
              label={text[language]}
              onPress={() => onOpen(step)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
