import { getThreadPhotoEndpoint } from '@hiking/api/messages';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import type { PhotoRefresher } from '../../photos/photo-store';

export function usePhotoRefresher(threadId: string): PhotoRefresher {
  const { api } = useAccountRuntime();
  return (photoId) => api.request(getThreadPhotoEndpoint, { params: { threadId, photoId } });
}
