import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';

/** What keeps a total from being the whole price of the job. */
export function OfferChips({
  partial,
  isDiagnosis,
}: {
  partial: boolean;
  isDiagnosis: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      {partial && <Chip tone="amber" label={t('common.partial')} />}
      {isDiagnosis && <Chip tone="blue" label={t('line.diagnosis')} />}
    </>
  );
}
