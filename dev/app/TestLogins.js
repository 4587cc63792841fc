import { upperFirst } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';

import { Avatar, ListRow, RowGroup, SectionHeader } from '../../src/components';
import { useServices } from '../../src/hooks';
import { showSnackbar } from '../../src/stores/snackbarStore';
import { createEmulatorToken } from '../backend/memberTokens';
import { TEST_LOGINS } from '../demo/plant/identities';

/** Signs in to the demo plant with one tap. */
export function TestLogins() {
  const { backend } = useServices();

  function signInAs(member) {
    signInWithCustomToken(backend.auth, createEmulatorToken(member)).catch((error) =>
      showSnackbar(error.message),
    );
  }

  return (
    <>
      <SectionHeader title="Demo plant" />
      <RowGroup>
        {TEST_LOGINS.map((member) => (
          <ListRow
            key={member.id}
            title={upperFirst(member.appRole)}
            subtitle={member.name}
            left={<Avatar name={member.name} />}
            onPress={() => signInAs(member)}
          />
        ))}
      </RowGroup>
    </>
  );
}
