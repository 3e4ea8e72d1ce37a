import { isWork, LIMITS } from '@cotiza/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { useFeedPlace } from '../../hooks/usePlace';
import { useQuote } from '../../hooks/useQuotes';
import { writeDay } from '../../utils/dates';
import { joinFacts, wordedFor, writeDistance } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { wrappingLine } from '../ui/wrappingLine';
import { EarlierQuotePicker } from './EarlierQuotePicker';
import { VisitSection } from './VisitSection';
import { LabourSection } from './LabourSection';

const BASES = ['firm', 'diagnosis'] as const;

function BasisChoice() {
  const { t } = useTranslation();
  const { edit, request } = useEditor();
  const basis = useDraft(draft => draft.basis);
  return (
    <>
      <SegmentedControl
        label={t('editor.basis')}
        options={BASES}
        labelOf={option => t(`editor.${option}`)}
        value={basis}
        onChange={option => edit({ basis: option })}
      />
      <AppText variant="detail" color="inkFaint">
        {basis === 'firm'
          ? t('editor.firmHint')
          : t('editor.diagnosisHint', wordedFor(request))}
      </AppText>
    </>
  );
}

/** An extra prices what the visit found, so the findings stay at hand. */
function Findings() {
  const { t } = useTranslation();
  const quoteId = useDraft(draft => draft.extraFor);
  const findings = useQuote(quoteId ?? undefined).data?.visit?.findings;
  return findings ? (
    <Callout
      icon="clipboard-text-outline"
      text={`${t('visit.findings')}: ${findings}`}
    />
  ) : null;
}

function ExtraTitle() {
  const { t } = useTranslation();
  const { edit, focus } = useEditor();
  const title = useDraft(draft => draft.title);
  const attach = useCallback(
    (box: TextInput | null) => focus.attach('title', box),
    [focus],
  );
  return (
    <Panel>
      <TextField
        ref={attach}
        label={t('editor.extraTitle')}
        hint={t('editor.extraHint')}
        value={title}
        {...wrappingLine(text => edit({ title: text }))}
        maxLength={LIMITS.nameLength}
      />
    </Panel>
  );
}

/** Everything above the rows: the request, and for work its basis, labour and visit. */
export function EditorIntro() {
  const { t } = useTranslation();
  const { request } = useEditor();
  const place = useFeedPlace();
  const isExtra = useDraft(draft => draft.extraFor !== null);
  const quotesWork = isWork(request.kind) && !isExtra;
  return (
    <>
      <Column gap="none">
        <AppText variant="headline" color="red">
          {request.title}
        </AppText>
        <AppText variant="detail" color="inkFaint">
          {joinFacts(
            request.areaLabel,
            place && writeDistance(place, request),
            request.deadline &&
              t('request.deadline', { day: writeDay(request.deadline) }),
          )}
        </AppText>
      </Column>
      {quotesWork && request.description ? (
        <AppText>{request.description}</AppText>
      ) : null}
      {isExtra && <Findings />}
      {isExtra && <ExtraTitle />}
      {quotesWork && <EarlierQuotePicker />}
      {quotesWork && <BasisChoice />}
      <LabourSection />
      {quotesWork && <VisitSection />}
    </>
  );
}
