import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { LoadingView } from '../layout/LoadStates';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';

interface Props {
  uri: string | undefined;
  label: string;
  aspectRatio: number;
}

/** A photo across a sheet. On a poor signal it comes late or not at all. */
export function LargePhoto({ uri, label, aspectRatio }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  // In a browser, a new handler starts the download again.
  const show = useCallback(() => setState('shown'), []);
  const fail = useCallback(() => setState('failed'), []);
  if (state === 'failed') {
    return (
      <Callout tone="error" text={t('common.loadFailed')}>
        <ActionButton
          look="link"
          label={t('common.retry')}
          onPress={() => setState('loading')}
        />
      </Callout>
    );
  }
  return (
    <View style={[sheet.frame, { aspectRatio }]}>
      {state === 'loading' && <LoadingView />}
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        resizeMode="contain"
        onLoad={show}
        onError={fail}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const sheet = StyleSheet.create({
  frame: { width: '100%', justifyContent: 'center' },
});
