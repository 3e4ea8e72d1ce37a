import { formatCentavos, isWork, LIMITS } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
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

export function TermsSection() {
  const { t } = useTranslation();
  const { edit, request } = useEditor();
  const draft = useDraft(
    ({
      fulfilment,
      deliveryFee,
      estDays,
      warrantyDays,
      validityDays,
      note,
      extraFor,
      replaces,
    }) => ({
      fulfilment,
      deliveryFee,
      estDays,
      warrantyDays,
      validityDays,
      note,
      extraFor,
      replaces,
    }),
  );
  const workDays = (
    <DaysStepper
      label={t(draft.extraFor ? 'editor.extraDays' : 'editor.estDays')}
      steps={WORK_DAYS}
      days={draft.estDays ?? 0}
      zeroLabel={t('editor.unstated')}
      onChange={days => edit({ estDays: days || null })}
    />
  );
  if (draft.extraFor) return <Panel>{workDays}</Panel>;

  const delivers = draft.fulfilment.includes('delivery');
  const fee = readFee(draft.deliveryFee);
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
              const ways = toggled(draft.fulfilment, way);
              return (
                <ChoiceChip
                  key={way}
                  label={t(`fulfilment.${way}`)}
                  chosen={draft.fulfilment.includes(way)}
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
            value={draft.deliveryFee}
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
              days={draft.warrantyDays ?? 0}
              zeroLabel={t('editor.noWarranty')}
              onChange={warrantyDays => edit({ warrantyDays })}
            />
          </>
        )}
        <DaysStepper
          label={t('editor.validity')}
          steps={draft.replaces ? [0, ...VALIDITY_DAYS] : VALIDITY_DAYS}
          days={draft.validityDays ?? 0}
          zeroLabel={t('editor.sameValidity')}
          onChange={days => edit({ validityDays: days || null })}
        />
        <TextField
          multiline
          label={t('editor.note')}
          value={draft.note}
          onChangeText={note => edit({ note })}
          maxLength={LIMITS.noteLength}
          hint={`${draft.note.length}/${LIMITS.noteLength} · ${t('editor.maskHint')}`}
        />
      </Panel>
    </>
  );
}
