import { statusAt, type PostedRequest } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';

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
