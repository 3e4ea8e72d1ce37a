import { formatCentavos, lineTotal } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText, space } from '../../theme';
import { writeRate, type BillLine } from '../../utils/jobs/bill';
import { writeQuantity } from '../../utils/wording';
import { LineChips } from '../dashboard/LineChips';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';

export function BillLineRow({ entry }: { entry: BillLine }) {
  const { t } = useTranslation();
  const { item, line } = entry;
  return (
    <Column gap="xs" accessible>
      <Row wrap top gap="none" style={sheet.row}>
        <Column gap="none" style={sheet.name}>
          <AppText color={line.inStock ? 'ink' : 'inkSoft'}>
            {item.name}
          </AppText>
          <AppText variant="detail" color="inkFaint">
            {line.inStock ? writeRate(entry) : writeQuantity(item)}
          </AppText>
        </Column>
        {line.inStock ? (
          <AppText variant="amount">
            {formatCentavos(lineTotal(item, line))}
          </AppText>
        ) : (
          <Chip tone="red" label={t('line.notInStock')} />
        )}
      </Row>
      {line.inStock && <LineChips item={item} line={line} />}
    </Column>
  );
}

const sheet = StyleSheet.create({
  row: { justifyContent: 'flex-end', columnGap: space.sm },
  name: roomForText(140),
});
