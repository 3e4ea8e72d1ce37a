import type { NoticesRead } from '@cotiza/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { accountApi } from '../services/api/accountApi';
import { keys, refresh } from '../services/queryCache';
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
