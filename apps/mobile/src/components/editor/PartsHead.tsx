import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import { ActionButton } from '../ui/ActionButton';
import { SectionHead } from '../ui/SectionHead';

/** The head of the rows in a repair or a service, where the shop adds the first of its own. */
export function PartsHead({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const { request } = useEditor();
  const hasAdded = useDraft(draft => draft.addedItems.length > 0);
  return (
    <SectionHead
      title={t(request.vehicle ? 'editor.parts' : 'editor.materials')}
    >
      {!hasAdded && (
        <ActionButton
          look="link"
          icon="plus"
          label={t('common.add')}
          spokenLabel={t('editor.addPart')}
          onPress={onAdd}
        />
      )}
    </SectionHead>
  );
}
