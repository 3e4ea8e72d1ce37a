import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Column } from '../ui/Flex';
import {
  AwaitingView,
  LoadingView,
  StaleBanner,
  type Loadable,
} from './LoadStates';
import { useBottomInset } from './useBottomInset';

interface Props<Item> {
  /** From `usePages`. */
  source: Loadable & {
    items: Item[] | undefined;
    isFetching: boolean;
    hasMore: boolean;
    loadMore: () => void;
  };
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
}

/** A long list with its loading, empty, failed and offline states, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
}: Props<Item>) {
  const bottomInset = useBottomInset();
  const [isPulled, setPulled] = useState(false);

  function pull() {
    setPulled(true);
    void source.refetch().finally(() => setPulled(false));
  }

  return (
    <FlashList
      data={source.items ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={sheet.item}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <Column
          gap="md"
          style={(Boolean(header) || Boolean(source.error)) && sheet.item}
        >
          {source.items && <StaleBanner source={source} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        source.items ? empty : <AwaitingView source={source} />
      }
      ListFooterComponent={
        source.hasMore && !source.error ? (
          <LoadingView isFetching={source.isFetching} />
        ) : null
      }
      onEndReached={source.loadMore}
      // New rows come in at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          colors={[colors.brand]}
        />
      }
      contentContainerStyle={{
        padding: space.lg,
        paddingBottom: space.lg + bottomInset,
      }}
    />
  );
}

const sheet = StyleSheet.create({
  item: { paddingBottom: space.md },
});
