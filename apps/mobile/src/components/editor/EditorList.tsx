import { isWork, type ListItem } from '@cotiza/domain';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { colors, space } from '../../theme';
import { itemsOf } from '../../utils/drafts/draft';
import { AppText } from '../ui/AppText';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Column, Row } from '../ui/Flex';
import { Pinned } from '../ui/Pinned';
import { SearchBox } from '../ui/SearchBox';
import { AddPartSheet } from './AddPartSheet';
import { EditorIntro } from './EditorIntro';
import { FillBanner } from './FillBanner';
import { PartsFoot } from './PartsFoot';
import { PartsHead } from './PartsHead';
import { PriceRow } from './PriceRow';
import { RowDetailsSheet } from './RowDetailsSheet';
import { TermsSection } from './TermsSection';
import { useNarrowing } from './useNarrowing';

const SEARCHABLE_FROM = 10;
/** High on the screen, so that the row stays above any keyboard with the next one in sight. */
const REVEAL_POSITION = 0.25;

const idOf = (item: ListItem) => item.id;

/** `scrollToIndex` stops at the last row, short of the button under it. */
const centreEndOfRows = (list: FlashListRef<ListItem>) =>
  list.scrollToOffset({
    offset:
      list.getFirstItemOffset() +
      list.getChildContainerDimensions().height -
      list.getWindowSize().height / 2,
  });

export function EditorList() {
  const { t } = useTranslation();
  const { request, focus } = useEditor();
  const list = useRef<FlashListRef<ListItem>>(null);
  const source = useDraft(({ extraFor, addedItems }) => ({
    extraFor,
    addedItems,
  }));
  const items = useMemo(() => itemsOf(source, request), [source, request]);
  const {
    shown,
    search,
    setSearch,
    isUnansweredOnly,
    toggleUnanswered,
    showAll,
  } = useNarrowing(items);
  const [details, setDetails] = useState<{
    item: ListItem;
    visible: boolean;
    opening: number;
  } | null>(null);
  const hiddenTarget = useRef<string | null>(null);

  useEffect(() => {
    focus.order = shown.map(idOf);
    focus.reveal = id => {
      const index = focus.order.indexOf(id);
      hiddenTarget.current =
        index < 0 && items.some(item => item.id === id) ? id : null;
      if (index >= 0)
        return list.current?.scrollToIndex({
          index,
          viewPosition: REVEAL_POSITION,
        });
      if (hiddenTarget.current) showAll();
    };
    if (hiddenTarget.current) focus.focus(hiddenTarget.current);
  }, [focus, items, shown, showAll]);

  const [isAdding, setAdding] = useState(false);
  const startAdding = () => setAdding(true);
  const hasNewRow = useRef(false);
  function showNewRow() {
    hasNewRow.current = true;
    showAll();
  }
  useEffect(() => {
    if (!hasNewRow.current) return;
    hasNewRow.current = false;
    if (list.current) centreEndOfRows(list.current);
  }, [shown]);

  const openDetails = useCallback(
    (item: ListItem) =>
      setDetails(last => ({
        item,
        visible: true,
        opening: (last?.opening ?? 0) + 1,
      })),
    [],
  );
  const renderRow: ListRenderItem<ListItem> = useCallback(
    ({ item }) => <PriceRow item={item} onDetails={openDetails} />,
    [openDetails],
  );

  return (
    <>
      {items.length >= SEARCHABLE_FROM && (
        <Pinned>
          <Row wrap style={sheet.narrowing}>
            <SearchBox
              label={t('editor.search')}
              value={search}
              onChange={setSearch}
            />
            <ChoiceChip
              label={t('editor.unansweredOnly')}
              chosen={isUnansweredOnly}
              onPress={toggleUnanswered}
            />
          </Row>
        </Pinned>
      )}
      <FlashList
        ref={list}
        data={shown}
        keyExtractor={idOf}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={sheet.content}
        ListHeaderComponent={
          <Column style={sheet.header}>
            <EditorIntro />
            {isWork(request.kind) && <PartsHead onAdd={startAdding} />}
            <FillBanner />
            {items.length > 0 && shown.length === 0 && (
              <AppText color="inkSoft">{t('editor.noRows')}</AppText>
            )}
          </Column>
        }
        ListFooterComponent={
          <Column>
            <PartsFoot onAdd={startAdding} />
            <TermsSection />
          </Column>
        }
      />
      <AddPartSheet
        visible={isAdding}
        onAdded={showNewRow}
        onClose={() => setAdding(false)}
      />
      {details && (
        <RowDetailsSheet
          key={details.opening}
          item={details.item}
          visible={details.visible}
          onClose={() => setDetails({ ...details, visible: false })}
        />
      )}
    </>
  );
}

const sheet = StyleSheet.create({
  narrowing: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.card,
  },
  content: { paddingHorizontal: space.md, paddingVertical: space.md },
  header: { marginBottom: space.sm },
});
