import { formatCentavos, type Centavos } from '@cotiza/domain';
import { StyleSheet } from 'react-native';
import { roomForText, space, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';

interface Props {
  label: string;
  amount: Centavos;
  detail?: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A label with its amount at the right, or under it when there is no room. */
export function AmountLine({ label, amount, detail, color, isTotal }: Props) {
  return (
    <Row wrap gap="none" style={sheet.line} accessible>
      <AppText variant={isTotal ? 'strong' : 'body'} style={sheet.label}>
        {label}
        {detail ? (
          <AppText variant="detail" color="inkFaint">{` ${detail}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant={isTotal ? 'total' : 'amount'} color={color}>
        {formatCentavos(amount)}
      </AppText>
    </Row>
  );
}

const sheet = StyleSheet.create({
  line: { justifyContent: 'flex-end', columnGap: space.sm },
  label: roomForText(100),
});
