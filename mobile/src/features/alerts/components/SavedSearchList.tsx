import {
  deleteSavedSearch,
  listSavedSearches,
  updateSavedSearch,
  type SavedSearch,
} from '@kvadrat/core/alerts';
import { searchLink } from '@kvadrat/core/search';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { call, refresh, useRoute } from '@/api';
import { askToNotify } from '@/features/notifications';
import { useFilterSummary } from '@/features/search';
import {
  Button,
  EmptyState,
  Loaded,
  Row,
  RowGroup,
  ScrollBody,
  Sheet,
  showFailure,
  SwitchRow,
} from '@/ui';

import { useStrings } from '../strings';

const afterChange = { onSuccess: () => refresh(listSavedSearches), onError: showFailure };

function SavedSearchCard({
  search: { id, name, filters, notify },
}: {
  search: SavedSearch;
}): ReactElement {
  const t = useStrings();
  const summary = useFilterSummary(filters);
  const [isAsking, setAsking] = useState(false);
  const switching = useMutation({
    mutationFn: (isOn: boolean) =>
      call(updateSavedSearch, { params: { id }, body: { notify: isOn } }),
    ...afterChange,
  });
  const removing = useMutation({
    mutationFn: () => call(deleteSavedSearch, { params: { id } }),
    ...afterChange,
  });
  return (
    <>
      <RowGroup>
        <Row
          label={name}
          detail={summary === name ? undefined : summary}
          onPress={() => router.navigate(searchLink(filters))}
        />
        <SwitchRow
          label={t('notify')}
          isOn={switching.isPending ? switching.variables : notify}
          onChange={(isOn) => {
            if (isOn) void askToNotify();
            switching.mutate(isOn);
          }}
        />
        <Row isDestructive label={t('remove')} onPress={() => setAsking(true)} />
      </RowGroup>
      {isAsking && (
        <Sheet title={t('removeNamed', { name })} onClose={() => setAsking(false)}>
          <Button
            look="brand"
            label={t('confirmRemove')}
            onPress={() => {
              setAsking(false);
              removing.mutate();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** For members only. */
export function SavedSearchList(): ReactElement {
  const t = useStrings();
  const searches = useRoute(listSavedSearches, {});
  return (
    <ScrollBody underDock>
      <Loaded query={searches}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={t('none')}
              hint={t('noneHint')}
              action={{ label: t('search'), onPress: () => router.navigate('/search') }}
            />
          ) : (
            items.map((search) => <SavedSearchCard key={search.id} search={search} />)
          )
        }
      </Loaded>
    </ScrollBody>
  );
}
