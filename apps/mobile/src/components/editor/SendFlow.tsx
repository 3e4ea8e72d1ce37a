import { isUnderWay, statusAt, type ProviderQuote } from '@cotiza/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { useSession } from '../../context/SessionContext';
import { useSaveFailed } from '../../hooks/useDrafts';
import { useSendDraft } from '../../hooks/useSendDraft';
import { haptics } from '../../services/haptics';
import { keys, refresh } from '../../services/queryCache';
import { problemsOf } from '../../utils/drafts/checks';
import { BLANK_ROW, type Draft } from '../../utils/drafts/draft';
import { readDraft } from '../../utils/drafts/reading';
import { describeProblem } from '../../utils/failures';
import { Callout } from '../ui/Callout';
import { EditorFooter } from './EditorFooter';
import { SendSheet } from './SendSheet';

interface Props {
  quote: ProviderQuote | undefined;
  onSent: (quoteId: string, draft: Draft) => void;
}

/** A closing sheet hands the focus back to where it was, so a box is focused only after it has gone. */
const SHEET_GONE_MS = 400;

/** The editor's footer, and the way from it through Confirm send, sign-up and top-up to a sent quote. */
export function SendFlow({ quote, onSent }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isSignedIn } = useSession();
  const { draftId, request, now, peek, edit, focus } = useEditor();
  const sending = useSendDraft(draftId, request, onSent);
  const saveFailed = useSaveFailed();
  const [isReviewing, setReviewing] = useState(false);
  const [objection, setObjection] = useState<{
    text: string;
    to: Draft;
  } | null>(null);
  const objectionStands = useDraft(draft => draft === objection?.to);

  const status = statusAt(request, now);
  const jobEnded =
    quote && !isUnderWay(quote.status) ? t('editor.jobEnded') : undefined;
  const closedText = peek().extraFor
    ? jobEnded
    : status === 'open'
      ? undefined
      : t(`request.${status}`);

  function object(text: string, boxId?: string) {
    haptics.warning();
    setReviewing(false);
    if (boxId) focus.focus(boxId);
    setObjection({ text, to: peek() });
  }

  function review() {
    Keyboard.dismiss();
    const { misread, unanswered } = readDraft(peek(), request);
    if (misread[0]) return object(t('editor.misread'), misread[0]);
    const [problem] =
      unanswered.length > 0 ? [] : problemsOf(peek(), request, now);
    if (problem)
      return object(
        describeProblem(problem),
        problem.path === 'labourDop' ? peek().tasks[0]?.id : problem.path,
      );
    // The sheet must show the commission and the balance as they stand now.
    refresh(keys.settings, keys.profile);
    sending.reset();
    setReviewing(true);
  }

  const awaitsSignIn = useRef(false);
  function send() {
    awaitsSignIn.current = !isSignedIn;
    if (isSignedIn) sending.mutate(peek());
    else navigation.navigate('SignIn', { requestId: request.id });
  }

  const resumeAfterSignIn = useEffectEvent(() => {
    if (awaitsSignIn.current && isSignedIn) send();
    awaitsSignIn.current = false;
  });
  useEffect(() => {
    if (isFocused) resumeAfterSignIn();
  }, [isFocused]);

  const warning =
    closedText ??
    (objectionStands ? objection?.text : saveFailed && t('editor.notSaved'));
  return (
    <>
      {warning ? <Callout tone="error" text={warning} /> : null}
      <EditorFooter disabled={closedText !== undefined} onReview={review} />
      <SendSheet
        visible={isReviewing && isFocused}
        quote={quote}
        closedText={closedText}
        sending={sending}
        onSend={send}
        onClose={() => setReviewing(false)}
        onJump={itemId => {
          setReviewing(false);
          setTimeout(() => focus.focus(itemId), SHEET_GONE_MS);
        }}
        onMarkOut={itemIds => {
          edit({
            rows: Object.fromEntries(
              itemIds.map(id => [
                id,
                { ...BLANK_ROW, ...peek().rows[id], out: true },
              ]),
            ),
          });
          review();
        }}
        onTopUp={shortfallDop => {
          sending.reset();
          navigation.navigate('TopUp', { shortfallDop });
        }}
      />
    </>
  );
}
