import { useSession } from './useSession';

export function useIsCurator(): boolean {
  return useSession().user?.role === 'curator';
}
