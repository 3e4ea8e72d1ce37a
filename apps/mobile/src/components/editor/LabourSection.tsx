import { formatCentavos, LIMITS } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { newId } from '../../services/ids';
import {
  colors,
  growsWithText,
  radii,
  space,
  TOUCH_SIZE,
  typography,
} from '../../theme';
import type { TypedTask } from '../../utils/drafts/draft';
import { labourOf, readTask } from '../../utils/drafts/reading';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { Panel } from '../ui/Panel';
import { SectionHead } from '../ui/SectionHead';
import { wrappingLine } from '../ui/wrappingLine';
import { AmountRow } from './AmountRow';

/** About two lines of the room beside the price on a small phone. */
const CHARACTERS_BESIDE_PRICE = 24;

/** One box is enough for a plain price; named tasks show the customer what it is made of. */
export function LabourSection() {
  const { t } = useTranslation();
  const { edit, peek } = useEditor();
  const tasks = useDraft(draft => draft.tasks);
  if (tasks.length === 0) return null;
  const change = (id: string, changes: Partial<TypedTask>) =>
    edit({
      tasks: peek().tasks.map(task =>
        task.id === id ? { ...task, ...changes } : task,
      ),
    });

  return (
    <>
      <SectionHead title={t('line.labour')}>
        <AppText variant="amount">{formatCentavos(labourOf(tasks))}</AppText>
      </SectionHead>
      <Panel style={sheet.tasks}>
        {tasks.map((task, index) => (
          <AmountRow
            key={task.id}
            id={task.id}
            label={
              tasks.length === 1
                ? t('editor.priceOf', { name: t('line.labour').toLowerCase() })
                : t('editor.taskPrice', { number: index + 1 })
            }
            value={task.amount}
            typed={readTask(task)}
            onChange={amount => change(task.id, { amount })}
            isLeadLong={task.name.length > CHARACTERS_BESIDE_PRICE}
            lead={
              <TextInput
                aria-label={t('editor.taskName', { number: index + 1 })}
                placeholder={t('editor.taskPlaceholder')}
                placeholderTextColor={colors.inkFaint}
                value={task.name}
                {...wrappingLine(name => change(task.id, { name }))}
                maxLength={LIMITS.nameLength}
                style={sheet.name}
              />
            }
            trail={
              tasks.length > 1 && (
                <GlyphButton
                  icon="close"
                  label={t('editor.removeTask', { number: index + 1 })}
                  onPress={() =>
                    edit({
                      tasks: peek().tasks.filter(({ id }) => id !== task.id),
                    })
                  }
                />
              )
            }
          />
        ))}
        <Row>
          <ActionButton
            look="link"
            icon="plus"
            label={t('editor.addTask')}
            disabled={tasks.length >= LIMITS.labourTasks}
            onPress={() =>
              edit({
                tasks: [...peek().tasks, { id: newId(), name: '', amount: '' }],
              })
            }
          />
        </Row>
      </Panel>
    </>
  );
}

const sheet = StyleSheet.create({
  tasks: { paddingBottom: 0 },
  name: {
    ...typography.input,
    ...growsWithText,
    width: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radii.row,
    color: colors.ink,
    backgroundColor: colors.page,
  },
});
