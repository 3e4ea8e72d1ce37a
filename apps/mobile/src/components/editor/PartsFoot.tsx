import { LIMITS } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft } from '../../context/EditorContext';
import { space } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Flex';

/** Further parts are added from where they land, so a long list needs no scrolling back. */
export function PartsFoot({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const added = useDraft(draft => draft.addedItems.length);
  if (added === 0) return null;
  return (
    <Row style={sheet.foot}>
      <ActionButton
        look="link"
        icon="plus"
        label={t('editor.addPart')}
        disabled={added >= LIMITS.addedItems}
        onPress={onAdd}
      />
    </Row>
  );
}

const sheet = StyleSheet.create({
  foot: { paddingHorizontal: space.md },
});
