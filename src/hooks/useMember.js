import { useLiveDocument } from './useLiveDocument';
import { useSession } from './useSession';

/** Returns one member, or null when there is none that the reader may see. */
export function useMember(memberId) {
  const { member } = useSession();
  return useLiveDocument({
    collectionName: 'members',
    id: memberId,
    readCache: async () => (memberId === member.id ? member : undefined),
  });
}
