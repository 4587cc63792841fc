import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks';
import { useSignInLink } from '../hooks/auth/useSignInLink';
import { useIdentity } from '../hooks/useIdentity';
import { QueryProvider } from '../providers/QueryProvider';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ChooseOrganisationScreen } from '../screens/organisation/ChooseOrganisationScreen';
import { CreateOrganisationScreen } from '../screens/organisation/CreateOrganisationScreen';
import { receiveUrl } from '../stores/linkStore';
import { hideSnackbar, showSnackbar } from '../stores/snackbarStore';
import { MemberNavigator } from './MemberNavigator';
import { StackNavigator } from './StackNavigator';

const SIGN_IN_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'SignInLink', component: SignInLinkScreen },
];

const NO_ORGANISATION_ROUTES = [
  { name: 'ChooseOrganisation', component: ChooseOrganisationScreen },
  { name: 'CreateOrganisation', component: CreateOrganisationScreen },
];

function SignedInNavigator({ identity, navigationRef }) {
  const { t } = useTranslation();

  // Redeeming the link would let whoever sent it move this phone to their own account.
  useSignInLink(() => showSnackbar(t('auth.alreadySignedIn', { email: identity.email })));

  // A snackbar's text and its Undo belong to this identity.
  useEffect(() => hideSnackbar, []);

  if (identity.orgId) return <MemberNavigator navigationRef={navigationRef} />;
  return <StackNavigator routes={NO_ORGANISATION_ROUTES} navigationRef={navigationRef} />;
}

export function RootNavigator({ navigationRef }) {
  const { links } = useServices();
  const { identity } = useIdentity();

  useEffect(() => {
    links.getInitialUrl().then((url) => url && receiveUrl(url));
    return links.subscribe(receiveUrl);
  }, [links]);

  // The key discards every screen and query when the user, the organisation or the role changes.
  return (
    <QueryProvider key={JSON.stringify(identity)}>
      {identity ? (
        <SignedInNavigator identity={identity} navigationRef={navigationRef} />
      ) : (
        <StackNavigator routes={SIGN_IN_ROUTES} navigationRef={navigationRef} />
      )}
    </QueryProvider>
  );
}
