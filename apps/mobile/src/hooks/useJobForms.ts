import {
  LIMITS,
  type Findings,
  type NewReport,
  type ProviderQuote,
} from '@cotiza/domain';
import { findingsSchema, newReportSchema } from '@cotiza/domain/schemas';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodError } from 'zod';
import { quotesApi } from '../services/api/quotesApi';
import { newId } from '../services/ids';
import { uploadPhotos } from '../services/photos';
import { keys, refresh } from '../services/queryCache';
import { usePhoneDispatch, usePhoneStore } from '../store';
import { noteWritten } from '../store/notes';
import { writeWindow } from '../utils/dates';
import { describeFieldError } from '../utils/failures';
import type { JobForm, ReportForm } from '../utils/jobs/forms';
import { timeOf } from '../utils/jobs/standing';
import { useSaveFailed } from './useDrafts';
import { useNote } from './useNote';
import { usePhotoTray } from './usePhotos';
import { useQuoteAction } from './useQuotes';

const photosKeyOf = (key: string) => `${key}:photos`;

/** A form is forgotten when the quote shows that it is no longer needed, whether or not its reply came. */
function useForgetting(key: string, isSpent: boolean) {
  const dispatch = usePhoneDispatch();
  useEffect(() => {
    if (!isSpent) return;
    dispatch(noteWritten({ key, value: undefined }));
    dispatch(noteWritten({ key: photosKeyOf(key), value: undefined }));
  }, [dispatch, key, isSpent]);
}

function problemWith(field: string, error: ZodError | undefined) {
  const issue = error?.issues.find(({ path }) => path[0] === field);
  return describeFieldError(
    issue && { type: issue.code, message: issue.message },
  );
}

export function useFindingsForm(
  quote: ProviderQuote,
  onDone: () => void,
): JobForm {
  const key = `findings:${quote.id}`;
  const [text = '', setText] = useNote<string>(key);
  const tray = usePhotoTray(photosKeyOf(key), LIMITS.photos);
  const [isChecked, setChecked] = useState(false);
  useForgetting(
    key,
    quote.visit?.status === 'done' || quote.visit?.status === 'cancelled',
  );
  const sending = useQuoteAction(quote.id, {
    act: async (findings: Findings) =>
      quotesApi.finishVisit(quote.id, {
        ...findings,
        photos: await uploadPhotos(tray.photos),
      }),
    hasLanded: ({ visit }) => visit?.status === 'done',
    onDone,
  });
  const checked = findingsSchema.safeParse({ findings: text });
  return {
    text,
    setText,
    textError: isChecked ? problemWith('findings', checked.error) : undefined,
    tray,
    isUnsaved: useSaveFailed(),
    isStarted: text !== '' || tray.photos.length > 0,
    submit: () =>
      checked.success ? sending.mutate(checked.data) : setChecked(true),
    isSending: sending.isPending,
    error: sending.error,
  };
}

interface ReportNote {
  reason?: NewReport['reason'];
  text: string;
  /** The key of the last send, and what was sent with it. */
  sent?: { key: string; body: string };
}

const reportsOn = (quote: ProviderQuote) =>
  quote.timeline.filter(entry => entry.type === 'quote_disputed').length;

export function useReportForm(
  quote: ProviderQuote,
  onDone: () => void,
): ReportForm {
  const { t } = useTranslation();
  const store = usePhoneStore();
  // Numbered, so that a job's second report never starts from the text or the key of its first.
  const filed = reportsOn(quote);
  const keyOf = (number: number) => `report:${quote.id}:${number}`;
  const key = keyOf(filed + 1);
  useForgetting(keyOf(filed), filed > 0);
  useForgetting(key, quote.status === 'confirmed' || quote.status === 'lost');

  const missed = quote.visit?.status === 'no_show' && timeOf(quote.visit);
  const [kept, keep] = useNote<ReportNote>(key);
  const note: ReportNote =
    kept ??
    (missed
      ? {
          reason: 'customer_unreachable',
          text: t('visit.noShowReport', { window: writeWindow(missed) }),
        }
      : { text: '' });
  const tray = usePhotoTray(photosKeyOf(key), 1);
  const [isChecked, setChecked] = useState(false);

  async function send(typed: NewReport) {
    const [photoUrl = null] = await uploadPhotos(tray.photos);
    const report = { ...typed, photoUrl };
    const body = JSON.stringify(report);
    const sent = note.sent?.body === body ? note.sent : { key: newId(), body };
    keep({ ...note, sent });
    // With a full disk the report still goes: the server takes only one while it is open.
    await store.save().catch(() => {});
    await quotesApi.report(report, sent.key);
    return quotesApi.one(quote.id);
  }

  const sending = useQuoteAction(quote.id, {
    act: send,
    hasLanded: latest => latest.status === 'disputed',
    onDone() {
      refresh(keys.reports);
      onDone();
    },
  });
  const { reset } = sending;
  useEffect(() => {
    reset();
    setChecked(false);
  }, [filed, reset]);

  const checked = newReportSchema.safeParse({
    quoteId: quote.id,
    reason: note.reason,
    text: note.text,
  });
  return {
    reason: note.reason,
    setReason: reason => keep({ ...note, reason }),
    reasonError:
      isChecked && !note.reason ? t('problem.chooseReason') : undefined,
    text: note.text,
    setText: text => keep({ ...note, text }),
    textError: isChecked ? problemWith('text', checked.error) : undefined,
    tray,
    isUnsaved: useSaveFailed(),
    isStarted: kept !== undefined,
    submit: () =>
      checked.success ? sending.mutate(checked.data) : setChecked(true),
    isSending: sending.isPending,
    error: sending.error,
  };
}
