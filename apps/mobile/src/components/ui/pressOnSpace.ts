import type { PressableProps } from 'react-native';

/** Props that let the space bar press a control. A phone needs none. */
export const pressOnSpace: (control: PressableProps) => object = () => ({});
