import { isWork, type ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { writeDay } from '../../utils/dates';
import { wordedFor } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';

export function TermsPanel({ quote }: { quote: ProviderQuote }) {
  const { t } = useTranslation();
  const { estDays, warrantyDays, note } = quote;
  const days = (count: number | null) =>
    count ? t('common.days', { count }) : undefined;
  const terms = [
    [
      t('editor.basis'),
      isWork(quote.request.kind) &&
        (quote.basis === 'diagnosis'
          ? t('line.repairNotIncluded', wordedFor(quote.request))
          : t('editor.firm')),
    ],
    [
      t('editor.ways'),
      !quote.chosenFulfilment &&
        quote.fulfilment.map(way => t(`fulfilment.${way}`)).join(', '),
    ],
    [t('editor.estDays'), days(estDays)],
    [t('editor.warranty'), days(warrantyDays)],
    [
      t('job.lastDay'),
      !quote.acceptedAt && writeDay(quote.validUntil, 'weekday'),
    ],
  ].filter(([, value]) => value);
  if (terms.length === 0 && !note) return null;
  return (
    <Panel>
      {terms.map(([label, value], index) => (
        <Row key={index} apart wrap accessible>
          <AppText color="inkSoft">{label}</AppText>
          <AppText variant="strong">{value}</AppText>
        </Row>
      ))}
      {note ? (
        <Column gap="none">
          <AppText color="inkSoft">{t('job.note')}</AppText>
          <AppText selectable>{note}</AppText>
        </Column>
      ) : null}
    </Panel>
  );
}
