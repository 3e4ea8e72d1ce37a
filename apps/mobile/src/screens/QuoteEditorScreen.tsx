import { useTranslation } from 'react-i18next';
import { EditorList } from '../components/editor/EditorList';
import { PinnedRequest } from '../components/editor/PinnedRequest';
import { SendFlow } from '../components/editor/SendFlow';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { EditorProvider } from '../context/EditorContext';
import { useToast } from '../context/ToastContext';
import { useDropDraft, useOpenDraft } from '../hooks/useDrafts';
import { useRequest } from '../hooks/useFeed';
import { useQuote } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';
import { haptics } from '../services/haptics';
import { usePhoneState } from '../store';
import { draftIdOf, type Draft } from '../utils/drafts/draft';

/** Nobody is told of a request that they have not quoted, so the editor asks whether it is still open. */
const REQUEST_POLL_MS = 20_000;

export function QuoteEditorScreen({
  navigation,
  route,
}: ScreenProps<'QuoteEditor'>) {
  const { t } = useTranslation();
  const target = route.params;
  const draftId = draftIdOf(target);
  const showToast = useToast();
  const dropDraft = useDropDraft();
  const replacedId = usePhoneState(
    state => state.drafts[draftId]?.replaces?.quoteId,
  );
  const quoteSource = useQuote(replacedId ?? target.quoteId);
  const requestSource = useRequest(target.requestId, REQUEST_POLL_MS);
  const quote = quoteSource.data;
  const request = requestSource.data ?? quote?.request;
  const isReady = useOpenDraft(target, request, quote, useNow());

  function leave(quoteId: string, sent: Draft) {
    haptics.success();
    showToast({
      title: t(
        sent.extraFor
          ? 'send.proposed'
          : sent.replaces
            ? 'send.edited'
            : 'send.sent',
      ),
    });
    if (sent.extraFor || sent.replaces)
      navigation.popTo('QuoteRecord', { quoteId });
    else
      navigation.popTo('Tabs', { screen: 'MyQuotes', params: { tab: 'sent' } });
    dropDraft(draftId);
  }

  if (!isReady || !request) {
    return (
      <AwaitingScreen
        title={t('request.quote')}
        source={request ? quoteSource : requestSource}
      />
    );
  }

  const title = t(
    `editor.title.${target.purpose === 'extra' ? 'extra' : replacedId ? 'edit' : request.kind}`,
  );
  return (
    <EditorProvider draftId={draftId} request={request}>
      <ScreenFrame
        head={<TopBar title={title} />}
        footer={<SendFlow quote={quote} onSent={leave} />}
      >
        <PinnedRequest />
        <EditorList />
      </ScreenFrame>
    </EditorProvider>
  );
}
