import { useMutation, useQueries } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { relocated } from '../services/photoFile';
import { pickPhotos } from '../services/photoPicker';
import { readPrivatePhoto } from '../services/photos';
import { keys } from '../services/queryCache';
import type {
  HeldPhoto,
  PhotoSource,
  PhotoTray,
  RemotePhoto,
} from '../utils/jobs/forms';
import { useNote } from './useNote';

/** Photos that wait on the phone for their form to be sent. Apart from its text, so that typing does not rewrite them. */
export function usePhotoTray(noteKey: string, most: number): PhotoTray {
  const [photos = [], keep] = useNote<HeldPhoto[]>(noteKey);
  const adding = useMutation({
    mutationFn(source: PhotoSource) {
      let held = photos;
      return pickPhotos(source, most - photos.length, photo =>
        keep((held = [...held, photo])),
      );
    },
  });
  return {
    photos: photos.map(relocated),
    most,
    add: adding.mutate,
    remove: id => keep(photos.filter(photo => photo.id !== id)),
    isAdding: adding.isPending,
    mayLackCamera:
      Platform.OS === 'ios' &&
      adding.variables === 'camera' &&
      adding.data?.didCancel === true,
    error: adding.error,
  };
}

export const usePrivatePhotos = (urls: readonly string[]): RemotePhoto[] =>
  useQueries({
    queries: urls.map(url => ({
      queryKey: [...keys.account, 'photo', url],
      queryFn: () => readPrivatePhoto(url),
      staleTime: Infinity,
      refetchOnReconnect: true,
      // A few of them would fill the storage that drafts need.
      persister: undefined,
    })),
  }).map(({ data, isError, isFetching, refetch }) => ({
    uri: data,
    retry: isError && !isFetching ? () => void refetch() : undefined,
  }));
