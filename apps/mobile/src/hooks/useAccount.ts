import type { NoticesRead, ProfileChanges } from '@cotiza/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { accountApi } from '../services/api/accountApi';
import { keys, queryClient, refresh } from '../services/queryCache';
import { usePages } from './usePages';

export const useProfile = () =>
  useQuery({
    queryKey: keys.profile,
    queryFn: accountApi.profile,
    enabled: useSession().isSignedIn,
  });

export const useNotices = () =>
  usePages({
    queryKey: keys.notices,
    fetchPage: accountApi.notices,
    enabled: useSession().isSignedIn,
  });

export const useMarkNoticesRead = () =>
  useMutation({
    mutationFn: (which: NoticesRead) => accountApi.readNotices(which),
    onSuccess: () => refresh(keys.notices),
  }).mutate;

export const useEditProfile = () =>
  useMutation({
    mutationFn: (changes: ProfileChanges) => accountApi.editProfile(changes),
    onSuccess: profile => queryClient.setQueryData(keys.profile, profile),
    onSettled: () => refresh(keys.profile),
  });

export const useReviews = () =>
  usePages({ queryKey: keys.reviews, fetchPage: accountApi.reviews });

export const useReports = () =>
  usePages({ queryKey: keys.reports, fetchPage: accountApi.reports });

export const useReferrals = () =>
  usePages({ queryKey: keys.referrals, fetchPage: accountApi.referrals });

export const useInvitation = () =>
  useQuery({ queryKey: keys.invitation, queryFn: accountApi.invitation }).data;
