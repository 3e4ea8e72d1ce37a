import type { TypedNumber } from '@cotiza/domain';
import { Column } from '../ui/Flex';
import { TextField } from '../ui/TextField';
import { TypingHelp } from '../ui/TypingHelp';

interface Props {
  label: string;
  value: string;
  /** Null while there is nothing to point out. */
  typed: TypedNumber | null;
  onChange: (text: string) => void;
  hint?: string;
  error?: string;
}

export function QuantityField({ typed, onChange, ...field }: Props) {
  return (
    <Column gap="xs">
      {/* A decimal pad has no slash for 1/2. */}
      <TextField
        {...field}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        maxLength={20}
      />
      <TypingHelp isQuantity typed={typed} onChange={onChange} />
    </Column>
  );
}
