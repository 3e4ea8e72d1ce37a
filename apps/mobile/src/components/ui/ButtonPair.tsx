import { StyleSheet, View } from 'react-native';
import { ActionButton, type ButtonAction } from './ActionButton';
import { Row } from './Flex';

export interface Actions {
  primary?: ButtonAction;
  secondary?: ButtonAction;
}

/** One or two large buttons, side by side while they fit. */
export function ButtonPair({ primary, secondary }: Actions) {
  return (
    <Row wrap style={sheet.pair}>
      {secondary && (
        <View style={sheet.half}>
          <ActionButton look="outlined" {...secondary} />
        </View>
      )}
      {primary && (
        <View style={sheet.half}>
          <ActionButton {...primary} />
        </View>
      )}
    </Row>
  );
}

const sheet = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  half: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
