import { countView, type ListingDetail } from '@kvadrat/core/listings';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { call, useOnline } from '@/api';
import { ListingDetails, type SectionPlace } from '@/features/listings';
import { LoanLink } from '@/features/market';
import { GuestCalendar, HostCalendarLink } from '@/features/stays';
import { ListingEstimate } from '@/features/valuation';
import { goBack } from '@/lib';
import { ActionBar, Screen } from '@/ui';

import { useStrings } from '../strings';
import { ManageSheet } from './owner/ManageSheet';
import { OwnerActions, OwnerNotes } from './owner/OwnerParts';
import { FloatingHeader, SOLID_HEADER_HEIGHT } from './page/FloatingHeader';
import { PriceHistory } from './page/PriceHistory';
import { Seller } from './page/Seller';
import { VisitorActions } from './page/VisitorActions';
import { RoutedListing } from './RoutedListing';

const SOLID_AFTER = 180;

function ListingPage({ listing }: { listing: ListingDetail }): ReactElement {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  // Offline, the banner already clears the status bar.
  const top = useOnline() ? insets.top : 0;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [isSolid, setSolid] = useState(false);
  const [places, setPlaces] = useState<SectionPlace[]>([]);
  const [currentKey, setCurrentKey] = useState<string>();
  const [isManaging, setManaging] = useState(false);
  const { id, own } = listing;
  const owned = own && { ...listing, own };
  const covered = top + SOLID_HEADER_HEIGHT;
  const jumpTo = ({ y }: SectionPlace): void =>
    scroller.current?.scrollTo({ y: y - covered, animated });
  const calendar = {
    key: 'calendar',
    title: t('calendar'),
    content: own ? <HostCalendarLink listingId={id} /> : <GuestCalendar listingId={id} />,
  };
  const loan = { key: 'loan', title: t('loan'), content: <LoanLink price={listing.price_bam} /> };
  const calendarPlace = places.find(({ key }) => key === calendar.key);

  useEffect(() => {
    // A view that goes uncounted is nothing to tell the reader about.
    call(countView, { params: { id } }).catch(() => undefined);
  }, [id]);

  return (
    <Screen underStatusBar>
      <FloatingHeader
        listing={listing}
        top={top}
        isSolid={isSolid}
        sections={places}
        currentKey={currentKey}
        onJump={jumpTo}
      />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-6"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          // The last sections cannot reach the top, so at the end the middle of the page counts.
          const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
          const readAt = contentOffset.y + (isAtEnd ? layoutMeasurement.height / 2 : covered + 1);
          setSolid(contentOffset.y > SOLID_AFTER);
          setCurrentKey(places.findLast(({ y }) => y <= readAt)?.key);
        }}
      >
        <ListingDetails
          listing={listing}
          notice={owned && <OwnerNotes listing={owned} />}
          price={listing.deal === 'sale' ? <ListingEstimate listing={listing} /> : undefined}
          sections={[
            ...(listing.deal === 'short_stay' ? [calendar] : []),
            { key: 'history', title: t('history'), content: <PriceHistory listing={listing} /> },
            ...(listing.deal === 'sale' && listing.status === 'active' ? [loan] : []),
            { key: 'seller', title: t('seller'), content: <Seller listing={listing} /> },
          ]}
          onSectionsPlaced={setPlaces}
        />
      </ScrollView>
      <ActionBar>
        {owned ? (
          <OwnerActions listing={owned} onManage={() => setManaging(true)} />
        ) : (
          <VisitorActions
            listing={listing}
            onChooseDates={() => calendarPlace && jumpTo(calendarPlace)}
          />
        )}
      </ActionBar>
      {owned && isManaging && (
        <ManageSheet listing={owned} onClose={() => setManaging(false)} onDeleted={goBack} />
      )}
    </Screen>
  );
}

export function ListingScreen(): ReactElement {
  return (
    <RoutedListing>{(listing) => <ListingPage key={listing.id} listing={listing} />}</RoutedListing>
  );
}
