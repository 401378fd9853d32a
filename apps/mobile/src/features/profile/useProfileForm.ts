import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  getProfileFormDefaults,
  type ProfileFormOutput,
  profileFormSchema,
  type ProfileFormValues,
} from '@/domain/profileForm';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/recordSelectors';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFormOutput>;

export function useProfileForm(): ProfileForm {
  const profile = useAppSelector(selectProfile);
  const regionalWeightUnit = getLocales()[0].regionCode === 'US' ? 'lb' : 'kg';
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileFormDefaults(profile, regionalWeightUnit),
  });
}
