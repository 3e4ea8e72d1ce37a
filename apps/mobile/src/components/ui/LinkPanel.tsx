import { isTextLarge } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Glyph, type GlyphName } from './Glyph';
import { Panel } from './Panel';

interface Props {
  icon: GlyphName;
  title: string;
  detail?: string;
  onPress: () => void;
}

export function LinkPanel({ icon, title, detail, onPress }: Props) {
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        {!isTextLarge() && <Glyph name={icon} size={24} color="brand" />}
        <Column fill gap="none">
          <AppText variant="strong">{title}</AppText>
          {detail ? (
            <AppText variant="detail" color="inkFaint">
              {detail}
            </AppText>
          ) : null}
        </Column>
        <Glyph name="chevron-right" color="inkFaint" />
      </Row>
    </Panel>
  );
}
