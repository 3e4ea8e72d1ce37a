import {
  SPECIALTIES_BY_CATEGORY,
  type RequestKind,
  type Specialty,
} from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils/lists';
import { AppText } from './AppText';
import { ChoiceChip } from './ChoiceChip';
import { Column, Row } from './Flex';

interface Props {
  label: string;
  category: RequestKind;
  chosen: readonly Specialty[];
  onChange: (chosen: Specialty[]) => void;
}

export function SpecialtyChoices({ label, category, chosen, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={label}>
      <AppText variant="strong">{label}</AppText>
      <Row wrap>
        {SPECIALTIES_BY_CATEGORY[category].map(specialty => (
          <ChoiceChip
            key={specialty}
            label={t(`specialty.${specialty}`)}
            chosen={chosen.includes(specialty)}
            onPress={() => onChange(toggled(chosen, specialty))}
          />
        ))}
      </Row>
    </Column>
  );
}
