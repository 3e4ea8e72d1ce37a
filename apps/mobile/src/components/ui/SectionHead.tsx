import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';

interface Props {
  title: string;
  /** A running subtotal or an action, at the right. */
  children?: ReactNode;
}

export function SectionHead({ title, children }: Props) {
  return (
    <Row apart wrap gap="none" style={sheet.head}>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const sheet = StyleSheet.create({
  head: {
    minHeight: TOUCH_SIZE,
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.sectionHead,
  },
});
