import { FULFILMENTS, REQUEST_KINDS, type FeedFilter } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils/lists';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Row } from '../ui/Flex';
import { RadiusSlider } from '../ui/RadiusSlider';
import { SpecialtyChoices } from '../ui/SpecialtyChoices';
import { BottomSheet } from './BottomSheet';

type Choices = Omit<FeedFilter, 'lat' | 'lng'>;

interface Props {
  visible: boolean;
  applied: Choices;
  cleared: Choices;
  onApply: (choices: Choices) => void;
  onClose: () => void;
}

export function FeedFilterSheet({
  visible,
  applied,
  cleared,
  onApply,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<Choices>>({});
  const choices = { ...applied, ...changes };
  const change = (more: Partial<Choices>) =>
    setChanges({ ...changes, ...more });

  function close() {
    setChanges({});
    onClose();
  }

  function apply() {
    onApply(choices);
    close();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('filters.title')}
      onClose={close}
      footer={
        <ButtonPair
          secondary={{
            label: t('filters.clear'),
            onPress: () => change(cleared),
          }}
          primary={{ label: t('filters.apply'), onPress: apply }}
        />
      }
    >
      <RadiusSlider
        label={t('filters.radius')}
        radius={choices.radius}
        onChange={radius => change({ radius })}
      />
      <AppText variant="strong">{t('filters.fulfilment')}</AppText>
      <Row wrap>
        {FULFILMENTS.map(way => (
          <ChoiceChip
            key={way}
            label={t(`fulfilment.${way}`)}
            chosen={choices.fulfilment.includes(way)}
            onPress={() =>
              change({ fulfilment: toggled(choices.fulfilment, way) })
            }
          />
        ))}
      </Row>
      <AppText variant="detail" color="inkFaint">
        {t('filters.noneMeansAll')}
      </AppText>
      {REQUEST_KINDS.map(kind => (
        <SpecialtyChoices
          key={kind}
          label={t(`kind.${kind}`)}
          category={kind}
          chosen={choices.specialty}
          onChange={specialty => change({ specialty })}
        />
      ))}
    </BottomSheet>
  );
}
