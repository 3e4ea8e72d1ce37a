import { formatAmount, formatQuantity, type TypedNumber } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { FieldError } from './FieldError';
import { Column, Row } from './Flex';

interface Props {
  typed: TypedNumber | null;
  isQuantity?: boolean;
  onChange: (text: string) => void;
}

/** Why a typed number was not understood, with a button for each way to read an ambiguous one. */
export function TypingHelp({ typed, isQuantity, onChange }: Props) {
  const { t } = useTranslation();
  if (!typed || typed.ok) return null;
  const readings = typed.readings?.map(reading =>
    isQuantity ? formatQuantity(reading / 1000) : formatAmount(reading),
  );
  return (
    <Column gap="xs">
      <FieldError text={t(`typingProblem.${typed.problem}`)} />
      {readings && (
        <Row wrap>
          {readings.map(text => (
            <ActionButton
              key={text}
              look="small"
              label={isQuantity ? text : `RD$${text}`}
              onPress={() => onChange(text)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
