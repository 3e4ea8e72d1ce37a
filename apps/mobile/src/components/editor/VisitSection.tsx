import {
  dayOf,
  DEFAULT_VISIT,
  formatCentavos,
  hasStarted,
  LIMITS,
  overlaps,
  type VisitOffer,
  type VisitWindow,
} from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { useScheduledVisits } from '../../hooks/useQuotes';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { writeDay, writeHours, writeWindow } from '../../utils/dates';
import { centavosOf, readFee } from '../../utils/drafts/reading';
import { wordedFor } from '../../utils/wording';
import { VisitTimeSheet } from '../overlays/VisitTimeSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { CheckRow } from '../ui/CheckRow';
import { FieldError } from '../ui/FieldError';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { GlyphButton } from '../ui/GlyphButton';
import { Panel } from '../ui/Panel';
import { SectionHead } from '../ui/SectionHead';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Touchable } from '../ui/Touchable';
import { AmountRow } from './AmountRow';

const PLACES = ['customer', 'shop'] as const;

function VisitWindows({
  windows,
  onChange,
}: {
  windows: VisitWindow[];
  onChange: (windows: VisitWindow[]) => void;
}) {
  const { t } = useTranslation();
  const { now } = useEditor();
  const booked = useScheduledVisits();
  const [isPicking, setPicking] = useState(false);
  const without = (window: VisitWindow) =>
    windows.filter(other => !overlaps(other, window));

  function pick(window: VisitWindow) {
    const others = without(window);
    const picked =
      others.length < windows.length
        ? others
        : [...others, window].sort((a, b) =>
            a.startsAt.localeCompare(b.startsAt),
          );
    onChange(picked.slice(0, LIMITS.visitWindows));
    if (picked.length >= LIMITS.visitWindows) setPicking(false);
  }

  return (
    <>
      <Row wrap>
        {windows.map(window => (
          <Touchable
            key={window.startsAt}
            aria-label={t('editor.removeWindow', {
              window: writeWindow(window),
            })}
            onPress={() => onChange(without(window))}
            style={sheet.window}
          >
            <Column gap="none">
              <AppText variant="detail" color="redDeep">
                {writeDay(dayOf(window.startsAt), 'weekday')}
              </AppText>
              <AppText variant="label" color="redDeep">
                {writeHours(window)}
              </AppText>
            </Column>
            <Glyph name="close" size={18} color="redDeep" />
          </Touchable>
        ))}
        {windows.length < LIMITS.visitWindows && (
          <ActionButton
            look="small"
            icon="plus"
            label={t('editor.addWindow')}
            spokenLabel={t('editor.addWindowSpoken')}
            onPress={() => setPicking(true)}
          />
        )}
      </Row>
      {windows.length === 0 && (
        <AppText variant="detail" color="inkFaint">
          {t('editor.noWindows')}
        </AppText>
      )}
      {windows.some(window => hasStarted(window, now)) && (
        <FieldError text={t('fieldProblem.in_the_past')} />
      )}
      {booked
        .filter(visit => windows.some(window => overlaps(window, visit)))
        .map(visit => (
          <Callout
            key={visit.quote.id}
            tone="warning"
            text={`${t('visitTimes.clash', { title: visit.title })} (${writeWindow(visit)})`}
          />
        ))}
      <VisitTimeSheet
        visible={isPicking}
        now={now}
        booked={booked}
        chosen={windows}
        onPick={pick}
        onClose={() => setPicking(false)}
        footer={
          <ActionButton
            label={t('editor.done')}
            onPress={() => setPicking(false)}
          />
        }
      />
    </>
  );
}

export function VisitSection() {
  const { t } = useTranslation();
  const { edit, request } = useEditor();
  const { visit, visitFee } = useDraft(({ visit, visitFee }) => ({
    visit,
    visitFee,
  }));

  if (!visit) {
    return (
      <SectionHead title={t('line.visit')}>
        <ActionButton
          look="link"
          icon="plus"
          label={t('editor.offerVisit')}
          spokenLabel={t('editor.offerVisitSpoken')}
          onPress={() => edit({ visit: DEFAULT_VISIT })}
        />
      </SectionHead>
    );
  }

  const fee = readFee(visitFee);
  const change = (changes: Partial<VisitOffer>) =>
    edit({ visit: { ...visit, ...changes } });
  return (
    <>
      <SectionHead title={t('line.visit')}>
        <Row gap="none">
          <AppText variant="amount">{formatCentavos(centavosOf(fee))}</AppText>
          {!request.siteVisit && (
            <GlyphButton
              icon="close"
              label={t('editor.dropVisit')}
              onPress={() => edit({ visit: null })}
            />
          )}
        </Row>
      </SectionHead>
      <Panel>
        <SegmentedControl
          label={t('visitTimes.place')}
          options={PLACES}
          labelOf={place => t(`visitTimes.${place}`)}
          value={visit.place}
          onChange={place => change({ place })}
        />
        <VisitWindows
          windows={visit.windows}
          onChange={windows => change({ windows })}
        />
        <AmountRow
          id="visitFee"
          label={t('editor.visitFee')}
          value={visitFee}
          typed={fee}
          onChange={text => edit({ visitFee: text })}
        />
        {centavosOf(fee) > 0 && (
          <CheckRow
            label={t('editor.feeCredited', wordedFor(request))}
            checked={visit.feeCredited}
            onChange={feeCredited => change({ feeCredited })}
          />
        )}
      </Panel>
    </>
  );
}

const sheet = StyleSheet.create({
  window: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.red,
    backgroundColor: colors.redTint,
  },
});
