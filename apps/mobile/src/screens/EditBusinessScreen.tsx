import type { Business } from '@cotiza/domain';
import { businessSchema } from '@cotiza/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileFormFrame } from '../components/account/ProfileFormFrame';
import { BusinessFields } from '../components/auth/BusinessFields';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { useProfile } from '../hooks/useAccount';
import { useLocating } from '../hooks/usePlace';
import { useProfileForm } from '../hooks/useProfileForm';

function BusinessForm({
  business: { businessName, category, specialties, lat, lng },
}: {
  business: Business;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<Business>({
    resolver: zodResolver(businessSchema),
    defaultValues: { businessName, category, specialties, lat, lng },
  });
  const form = useProfileForm(formState.isDirty);
  return (
    <ProfileFormFrame
      title={t('account.business')}
      form={form}
      onSave={() => void handleSubmit(changes => form.save(changes))()}
    >
      <BusinessFields control={control} locating={useLocating()} />
    </ProfileFormFrame>
  );
}

export function EditBusinessScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return profile.data ? (
    <BusinessForm business={profile.data} />
  ) : (
    <AwaitingScreen title={t('account.business')} source={profile} />
  );
}
