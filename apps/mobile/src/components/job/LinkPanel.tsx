import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Panel } from '../ui/Panel';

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
        <Glyph name={icon} size={24} color="brand" />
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
