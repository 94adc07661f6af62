import type {ReactElement} from 'react';

import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {useUser} from 'hooks/useUser';
import {DeleteAccountRow} from './DeleteAccountRow';
import {SignOutRow} from './SignOutRow';

export function AccountSection(): ReactElement {
  const user = useUser();
  return (
    <ListSection title="Account">
      <ListRow icon="person-circle-outline" title="Signed in as" subtitle={user?.email} />
      <SignOutRow />
      <DeleteAccountRow />
    </ListSection>
  );
}
