import { formatDop, type ProblemReport } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import type { RemotePhoto } from '../../utils/jobs/forms';
import { PhotoStrip } from '../dashboard/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Divider, Panel } from '../ui/Panel';

interface Props {
  report: ProblemReport;
  photos: readonly RemotePhoto[];
}

export function ReportPanel({ report, photos }: Props) {
  const { t } = useTranslation();
  const { outcome, refundDop, note } = report;
  return (
    <Panel>
      <Row apart wrap>
        <AppText variant="strong" role="heading">
          {t(`problem.reason.${report.reason}`)}
        </AppText>
        <Chip
          tone={outcome ? 'grey' : 'orange'}
          label={t(`problem.standing.${report.status}`)}
        />
      </Row>
      {report.text ? <AppText color="inkSoft">{report.text}</AppText> : null}
      <PhotoStrip photos={photos} />
      <Divider />
      {outcome ? (
        <Column gap="none">
          <AppText variant="detail" color="inkFaint">
            {t('problem.answer')}
          </AppText>
          <AppText variant="strong">
            {t(`problem.outcome.${outcome}`)}
            {refundDop > 0 &&
              ` ${t('problem.refund', { amount: formatDop(refundDop) })}`}
          </AppText>
          <AppText>{note}</AppText>
        </Column>
      ) : (
        <AppText variant="detail" color="inkFaint">
          {t('problem.paused')}
        </AppText>
      )}
    </Panel>
  );
}
