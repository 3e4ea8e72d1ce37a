import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';

interface Props {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Under the title. */
  children?: ReactNode;
}

export function TabHead({ title, action, children }: Props) {
  return (
    <Column gap="xs" style={sheet.head}>
      <Row style={sheet.titleRow}>
        <AppText variant="title" role="heading" fill>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const sheet = StyleSheet.create({
  head: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  titleRow: { minHeight: TOUCH_SIZE },
});
