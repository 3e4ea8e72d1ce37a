import { View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  fill?: boolean;
}

interface RowProps extends Props {
  /** Children that do not fit, on a small phone or with large text, go to the next line. */
  wrap?: boolean;
  /** Pushes the children apart. */
  apart?: boolean;
  top?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        gap !== 'none' && { gap: space[gap] },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, apart, top, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      style={[
        { flexDirection: 'row', alignItems: top ? 'flex-start' : 'center' },
        wrap && { flexWrap: 'wrap' },
        apart && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
