import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../theme';
import { Failure } from '../../utils/failures';
import { AwaitingView } from '../layout/LoadStates';

// The web view reports addresses in their normal form, with no capitals in the host and no `:443`.
const originOf = (url: string) => URL.canParse(url) && new URL(url).origin;

/** The gateway's page, which may not lead anywhere outside its own origin. Whatever it shows proves nothing. */
export function PaymentPage({ url, label }: { url: string; label: string }) {
  // A new view, because one whose process has died cannot be reloaded, and a reload would post the card again.
  const [opening, setOpening] = useState(0);
  const reopen = () => setOpening(opening + 1);
  const unreachable = {
    error: new Failure('offline'),
    refetch: () => Promise.resolve(reopen()),
  };
  return (
    <WebView
      key={opening}
      source={{ uri: url }}
      aria-label={label}
      // An address outside this list would be handed to the phone's browser instead of being refused.
      originWhitelist={['*']}
      // iOS also asks about the page's own frames, such as a bank's 3-D Secure check.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || originOf(request.url) === originOf(url)
      }
      // A phone short of memory ends the page while its owner reads the bank's SMS.
      onRenderProcessGone={reopen}
      onContentProcessDidTerminate={reopen}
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
