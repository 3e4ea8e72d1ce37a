import {
  formatDop,
  pairLines,
  toCentavos,
  totalsOf,
  type Centavos,
  type ExtraWork,
  type ListItem,
  type PricedLine,
  type ProviderQuote,
} from '@cotiza/domain';
import { t } from 'i18next';
import { writeQuantity } from '../wording';

export interface BillLine {
  item: ListItem;
  line: PricedLine;
}

/** What a total is made of, as the screen and the shared text both show it. */
export interface Bill {
  priced: BillLine[];
  unstocked: BillLine[];
  /** Rounding, labour and fees. With the priced lines they add up to the total. */
  charges: { label: string; amount: Centavos }[];
  total: Centavos;
}

export function billOf(work: ProviderQuote | ExtraWork): Bill {
  const quote = 'request' in work ? work : undefined;
  const items = [...(quote?.request.items ?? []), ...work.addedItems];
  const pairs = pairLines(items, work.lines);
  const labour =
    work.labourTasks.length > 0
      ? work.labourTasks
      : [{ name: t('line.labour'), amountDop: work.labourDop }];
  const charges = [
    { label: t('common.rounding'), amount: totalsOf(items, work).rounding },
    ...labour.map(task => ({
      label: task.name,
      amount: toCentavos(task.amountDop),
    })),
    { label: t('editor.visitFee'), amount: toCentavos(quote?.visitFeeDop) },
    {
      label: t('editor.deliveryFee'),
      amount: toCentavos(quote?.deliveryFeeDop),
    },
  ];
  return {
    priced: pairs.filter(({ line }) => line.inStock),
    unstocked: pairs.filter(({ line }) => !line.inStock),
    charges: charges.filter(({ amount }) => amount !== 0),
    total: toCentavos(work.totalDop),
  };
}

/** With short stock, what is supplied is less than what was asked. */
export const writeSupplied = ({ item, line }: BillLine) =>
  writeQuantity({
    unit: item.unit,
    quantity: line.offeredQuantity ?? item.quantity,
  });

export const writeRate = (entry: BillLine) =>
  `${writeSupplied(entry)} × ${formatDop(entry.line.unitPriceDop ?? 0)}`;
