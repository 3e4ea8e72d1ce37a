import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import {
  colors,
  noFocusRing,
  radii,
  space,
  TOUCH_SIZE,
  typography,
} from '../../theme';
import { Row } from './Flex';
import { Glyph } from './Glyph';
import { usePinnedGrowth } from './Pinned';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const mostGrowth = usePinnedGrowth();
  return (
    <Row style={[sheet.box, focused && sheet.marked]}>
      <Glyph name="magnify" size={20} color="inkFaint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={t('editor.search')}
        placeholderTextColor={colors.inkFaint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={mostGrowth}
        style={sheet.input}
      />
    </Row>
  );
}

const sheet = StyleSheet.create({
  box: {
    flexGrow: 1,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  marked: {
    borderColor: colors.red,
    outlineColor: colors.red,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  input: {
    ...typography.input,
    flex: 1,
    width: 90,
    minHeight: TOUCH_SIZE,
    // Under the box's border, so that the field is as tall as the box.
    marginVertical: -1,
    paddingVertical: 0,
    color: colors.ink,
    ...noFocusRing,
  },
});
