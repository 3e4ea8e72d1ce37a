import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../theme';
import { Failure } from '../../utils/failures';
import { AwaitingView } from '../layout/LoadStates';

const originOf = (url: string) => url.match(/^https?:\/\/[^/?#]+/)?.[0];

/** The gateway's page, which may not lead anywhere outside its own origin. Whatever it shows proves nothing. */
export function PaymentPage({ url, label }: { url: string; label: string }) {
  const page = useRef<WebView>(null);
  const unreachable = {
    error: new Failure('offline'),
    refetch: () => Promise.resolve(page.current?.reload()),
  };
  return (
    <WebView
      ref={page}
      source={{ uri: url }}
      aria-label={label}
      // An address outside this list would be handed to the phone's browser instead of being refused.
      originWhitelist={['*']}
      // iOS also asks about the page's own frames, such as a bank's 3-D Secure check.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || originOf(request.url) === originOf(url)
      }
      setSupportMultipleWindows={false}
      incognito
      startInLoadingState
      renderError={() => (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        >
          <AwaitingView source={unreachable} />
        </View>
      )}
    />
  );
}
