import {
  formatQuantity,
  isShort,
  type ListItem,
  type PricedLine,
} from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { writeQuantity } from '../../utils/wording';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';

/** How a line differs from what was asked: short stock, its brand, its condition. */
export function LineChips({
  item,
  line,
}: {
  item: ListItem;
  line: PricedLine;
}) {
  const { t } = useTranslation();
  const short = isShort(item, line);
  const brand = [line.substitute && t('line.substitute'), line.brand]
    .filter(Boolean)
    .join(': ');
  if (!short && !brand && !line.condition) return null;
  return (
    <Row wrap gap="xs">
      {short && (
        <Chip
          tone="amber"
          label={t('line.short', {
            offered: formatQuantity(line.offeredQuantity ?? 0),
            asked: writeQuantity(item),
          })}
        />
      )}
      {brand ? <Chip label={brand} /> : null}
      {line.condition && <Chip label={t(`condition.${line.condition}`)} />}
    </Row>
  );
}
