import { formatCentavos, isWork, LIMITS } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import type { Draft } from '../../utils/drafts/draft';
import { centavosOf, readFee } from '../../utils/drafts/reading';
import { toggled } from '../../utils/lists';
import { AppText } from '../ui/AppText';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { SectionHead } from '../ui/SectionHead';
import { TextField } from '../ui/TextField';
import { AmountRow } from './AmountRow';
import { DaysStepper } from './DaysStepper';

const WORK_DAYS = [
  0, 1, 2, 3, 4, 5, 6, 7, 10, 15, 20, 30, 45, 60, 90, 120, 180,
];
const WARRANTY_DAYS = [0, 7, 15, 30, 60, 90, 180, 365, 730];
const VALIDITY_DAYS = Array.from(
  { length: LIMITS.maxValidityDays },
  (_, index) => index + 1,
);

const termsOf = (draft: Draft) => ({
  fulfilment: draft.fulfilment,
  deliveryFee: draft.deliveryFee,
  estDays: draft.estDays ?? 0,
  warrantyDays: draft.warrantyDays ?? 0,
  validityDays: draft.validityDays ?? 0,
  note: draft.note,
  isExtra: draft.extraFor !== null,
  isEdit: draft.replaces !== null,
});

export function TermsSection() {
  const { t } = useTranslation();
  const { edit, request } = useEditor();
  const terms = useDraft(termsOf);
  const workDays = (
    <DaysStepper
      label={t(terms.isExtra ? 'editor.extraDays' : 'editor.estDays')}
      steps={WORK_DAYS}
      days={terms.estDays}
      zeroLabel={t('editor.unstated')}
      onChange={days => edit({ estDays: days || null })}
    />
  );
  if (terms.isExtra) return <Panel>{workDays}</Panel>;

  const delivers = terms.fulfilment.includes('delivery');
  const fee = readFee(terms.deliveryFee);
  return (
    <>
      <SectionHead
        title={t(
          request.fulfilment.includes('delivery')
            ? 'editor.deliveryTerms'
            : 'editor.terms',
        )}
      >
        {delivers && (
          <AppText variant="amount">{formatCentavos(centavosOf(fee))}</AppText>
        )}
      </SectionHead>
      <Panel>
        {request.fulfilment.length > 1 && (
          <Row wrap role="group" aria-label={t('editor.ways')}>
            {request.fulfilment.map(way => {
              const ways = toggled(terms.fulfilment, way);
              return (
                <ChoiceChip
                  key={way}
                  label={t(`fulfilment.${way}`)}
                  chosen={terms.fulfilment.includes(way)}
                  onPress={() => ways.length > 0 && edit({ fulfilment: ways })}
                />
              );
            })}
          </Row>
        )}
        {delivers && (
          <AmountRow
            id="deliveryFee"
            label={t('editor.deliveryFee')}
            value={terms.deliveryFee}
            typed={fee}
            onChange={deliveryFee => edit({ deliveryFee })}
          />
        )}
        {isWork(request.kind) && (
          <>
            {workDays}
            <DaysStepper
              label={t('editor.warranty')}
              steps={WARRANTY_DAYS}
              days={terms.warrantyDays}
              zeroLabel={t('editor.noWarranty')}
              onChange={warrantyDays => edit({ warrantyDays })}
            />
          </>
        )}
        <DaysStepper
          label={t('editor.validity')}
          steps={terms.isEdit ? [0, ...VALIDITY_DAYS] : VALIDITY_DAYS}
          days={terms.validityDays}
          zeroLabel={t('editor.sameValidity')}
          onChange={days => edit({ validityDays: days || null })}
        />
        <TextField
          multiline
          label={t('editor.note')}
          value={terms.note}
          onChangeText={note => edit({ note })}
          maxLength={LIMITS.noteLength}
          hint={`${terms.note.length}/${LIMITS.noteLength} · ${t('editor.maskHint')}`}
        />
      </Panel>
    </>
  );
}
