import { SANTO_DOMINGO, type Business } from '@cotiza/domain';
import { businessSchema, codeRequestSchema } from '@cotiza/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePhoneState } from '../store';
import { useNote } from './useNote';
import { useFeedPlace } from './usePlace';

/** Kept on the phone, since a cheap one may kill the app while its owner reads the SMS. */
interface TypedSoFar {
  business: Business;
  phone: string;
  referralCode: string;
}

/** The business starts from the kind of request being quoted and the feed's place. */
export function useSignUpForms(requestId: string | undefined) {
  const category = usePhoneState(
    state => state.draftRequests[requestId ?? '']?.kind ?? 'materials',
  );
  const { lat, lng } = useFeedPlace() ?? SANTO_DOMINGO;
  const [typed, keepTyped] = useNote<TypedSoFar>('signUp');
  const [referralCode, setReferralCode] = useState(typed?.referralCode ?? '');

  const businessForm = useForm<Business>({
    resolver: zodResolver(businessSchema),
    defaultValues: typed?.business ?? {
      businessName: '',
      category,
      specialties: [],
      lat,
      lng,
    },
  });
  const phoneForm = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: typed?.phone ?? '' },
  });

  useEffect(() => {
    const keep = () =>
      keepTyped({
        business: businessForm.getValues(),
        phone: phoneForm.getValues('phone'),
        referralCode,
      });
    keep();
    const subscriptions = [businessForm.watch(keep), phoneForm.watch(keep)];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [businessForm, phoneForm, referralCode, keepTyped]);

  const forget = () => keepTyped(undefined);
  return { businessForm, phoneForm, referralCode, setReferralCode, forget };
}
