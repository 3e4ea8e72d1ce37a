import { useTranslation } from 'react-i18next';
import type { Bill, BillLine } from '../../utils/jobs/bill';
import { ActionButton } from '../ui/ActionButton';
import { AmountLine } from '../ui/AmountLine';
import { Column } from '../ui/Flex';
import { Divider } from '../ui/Panel';
import { BillLineRow } from './BillLineRow';

const MOST_SHOWN = { priced: 8, unstocked: 4 };

export function BillTotals({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  return (
    <>
      {bill.charges.map((charge, index) => (
        <AmountLine key={index} {...charge} />
      ))}
      <Divider />
      <AmountLine
        isTotal
        label={t('common.total')}
        detail={t('common.taxIncluded')}
        amount={bill.total}
      />
    </>
  );
}

/** With `onSeeAll`, a long bill shows only its first lines. */
export function BillView({
  bill,
  onSeeAll,
}: {
  bill: Bill;
  onSeeAll?: () => void;
}) {
  const { t } = useTranslation();
  const [priced = [], unstocked = []] = (['priced', 'unstocked'] as const).map(
    part => (onSeeAll ? bill[part].slice(0, MOST_SHOWN[part]) : bill[part]),
  );
  const count = bill.priced.length + bill.unstocked.length;
  const rows = (entries: BillLine[]) =>
    entries.map(entry => <BillLineRow key={entry.item.id} entry={entry} />);
  return (
    <Column gap="md">
      {rows(priced)}
      {onSeeAll && priced.length + unstocked.length < count && (
        <ActionButton
          look="small"
          label={t('job.seeAll', { count })}
          onPress={onSeeAll}
        />
      )}
      <BillTotals bill={bill} />
      {unstocked.length > 0 && <Divider />}
      {rows(unstocked)}
    </Column>
  );
}
