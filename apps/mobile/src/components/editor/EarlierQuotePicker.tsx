import { formatDop, searchFor } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { useQuoteList } from '../../hooks/useQuotes';
import { writeAge } from '../../utils/dates';
import { borrowedFrom } from '../../utils/drafts/draft';
import { joinFacts, writeVehicle } from '../../utils/wording';
import { BottomSheet } from '../overlays/BottomSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { SearchBox } from '../ui/SearchBox';

/** Offered only while there is no labour, part or fee that it would overwrite. */
export function EarlierQuotePicker() {
  const { t } = useTranslation();
  const { edit, request, now } = useEditor();
  const isBlank = useDraft(
    draft =>
      draft.addedItems.length === 0 &&
      draft.visitFee === '' &&
      !draft.visit?.windows.length &&
      draft.tasks.every(task => task.name + task.amount === ''),
  );
  const earlier = useQuoteList({ kind: 'work' });
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  if (!earlier.items?.length) return null;

  const matches = searchFor(search);
  const choices = earlier.items
    .map(quote => ({
      quote,
      facts: joinFacts(
        quote.request.vehicle && writeVehicle(quote.request.vehicle),
        formatDop(quote.totalDop),
        writeAge(quote.sentAt, now),
      ),
    }))
    .filter(({ quote, facts }) => matches(`${quote.request.title} ${facts}`));

  return (
    <>
      {isBlank && (
        <ActionButton
          look="small"
          icon="history"
          label={t('editor.useEarlier')}
          onPress={() => setOpen(true)}
        />
      )}
      <BottomSheet
        visible={isOpen}
        title={t('editor.earlierTitle')}
        onClose={() => setOpen(false)}
      >
        <View>
          <SearchBox
            label={t('editor.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
        {choices.map(({ quote, facts }) => (
          <Panel
            key={quote.id}
            look="inset"
            onPress={() => {
              edit(borrowedFrom(quote, request));
              setOpen(false);
            }}
          >
            <AppText variant="strong">{quote.request.title}</AppText>
            <AppText variant="detail" color="inkSoft">
              {facts}
            </AppText>
          </Panel>
        ))}
        {choices.length === 0 && (
          <AppText color="inkSoft" centered>
            {t('editor.noEarlier')}
          </AppText>
        )}
        {earlier.hasMore && (
          <ActionButton
            look="link"
            label={t('editor.olderOnes')}
            busy={earlier.isFetching}
            onPress={earlier.loadMore}
          />
        )}
      </BottomSheet>
    </>
  );
}
