import { hasPassed, type PostedRequest } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';

/** A cached request may be past its last day without knowing it. */
export const statusAt = (request: PostedRequest, now: Date) =>
  request.status === 'open' && hasPassed(request.closesOn, now)
    ? 'closed'
    : request.status;

export function ClosedRequestCallout({
  request,
  now,
}: {
  request: PostedRequest;
  now: Date;
}) {
  const { t } = useTranslation();
  const status = statusAt(request, now);
  return status === 'open' ? null : (
    <Callout tone="error" icon="lock-outline" text={t(`request.${status}`)} />
  );
}
