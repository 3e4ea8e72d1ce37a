import { LIMITS } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import { ActionButton } from '../ui/ActionButton';
import { SectionHead } from '../ui/SectionHead';
import { AddPartSheet } from './AddPartSheet';

/** The head of the rows in a repair or a service, where the shop adds its own. */
export function PartsHead() {
  const { t } = useTranslation();
  const { request } = useEditor();
  const isFull = useDraft(
    draft => draft.addedItems.length >= LIMITS.addedItems,
  );
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <SectionHead
        title={t(request.vehicle ? 'editor.parts' : 'editor.materials')}
      >
        <ActionButton
          look="link"
          icon="plus"
          label={t('common.add')}
          spokenLabel={t('editor.addPart')}
          disabled={isFull}
          onPress={() => setAdding(true)}
        />
      </SectionHead>
      <AddPartSheet visible={isAdding} onClose={() => setAdding(false)} />
    </>
  );
}
