import { useEffect, useEffectEvent } from 'react';

import { consumeUrl, useLinkStore } from '../../stores/linkStore';

/** Calls `onLink({ token, email })` once for each sign-in or invitation link that opens the app. */
export function useSignInLink(onLink) {
  const pendingUrl = useLinkStore((state) => state.signInUrl);
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    const url = consumeUrl('signInUrl');
    if (!url) return;
    const { searchParams } = new URL(url);
    handleLink({ token: searchParams.get('token'), email: searchParams.get('email') });
  }, [pendingUrl]);
}
