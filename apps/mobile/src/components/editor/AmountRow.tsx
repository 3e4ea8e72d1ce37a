import type { TypedNumber } from '@cotiza/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { roomForText } from '../../theme';
import { AmountBox } from '../ui/AmountBox';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { TypingHelp } from '../ui/TypingHelp';

interface Props {
  id: string;
  label: string;
  value: string;
  typed: TypedNumber | null;
  onChange: (text: string) => void;
  /** In place of the label, at the left. */
  lead?: ReactNode;
  /** Gives the lead a line of its own. */
  isLeadLong?: boolean;
  trail?: ReactNode;
}

/** A labelled amount that is not an item's: a fee or a task. */
export function AmountRow({
  id,
  label,
  value,
  typed,
  onChange,
  lead,
  isLeadLong,
  trail,
}: Props) {
  const { focus } = useEditor();
  const [stage, setStage] = useState<'untouched' | 'typing' | 'left'>(
    'untouched',
  );
  const attach = useCallback(
    (box: TextInput | null) => focus.attach(id, box),
    [focus, id],
  );
  const isMisread =
    typed?.ok === false &&
    stage !== 'typing' &&
    (stage === 'left' || value !== '');
  return (
    <Column gap="xs">
      <Row wrap style={sheet.row}>
        <View style={[sheet.lead, isLeadLong && sheet.wholeLine]}>
          {lead ?? <AppText variant="strong">{label}</AppText>}
        </View>
        <Row gap="none">
          <AmountBox
            ref={attach}
            label={label}
            value={value}
            isWrong={isMisread}
            onChange={text => {
              setStage('typing');
              onChange(text);
            }}
            onFocusChange={focused =>
              focused ? focus.noticeFocus(id) : setStage('left')
            }
          />
          {trail}
        </Row>
      </Row>
      {isMisread && <TypingHelp typed={typed} onChange={onChange} />}
    </Column>
  );
}

const sheet = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  lead: roomForText(120),
  wholeLine: { flexBasis: '100%' },
});
