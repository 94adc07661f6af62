import type {ReactElement} from 'react';

import {Button} from 'components/content/Button';
import {IllustratedState} from 'components/content/IllustratedState';
import {showToast} from 'components/content/toast';
import {useAnnouncement} from 'components/core/useAnnouncement';
import {useRequestSignInLink} from 'hooks/useRequestSignInLink';
import {describeError} from 'network/describeError';
import type {SignInIntent} from 'stores/sessionStore';

interface LinkSentStateProps {
  email: string;
  intent: SignInIntent;
  onChangeAddress: () => void;
}

export function LinkSentState({email, intent, onChangeAddress}: LinkSentStateProps): ReactElement {
  const linkRequest = useRequestSignInLink();
  const message = `We sent a sign-in link to ${email}. Open it on this phone within 15 minutes.`;
  useAnnouncement(message);

  function resendLink(): void {
    linkRequest.mutate(
      {email, intent},
      {
        onSuccess: () => showToast('success', 'We sent a new link. Check your spam folder too.'),
        onError: error => showToast('error', describeError(error)),
      },
    );
  }

  return (
    <IllustratedState illustration="mail" title="Check your e-mail" message={message}>
      <Button variant="secondary" label="Send a new link" isBusy={linkRequest.isPending} onPress={resendLink} />
      <Button variant="plain" label="Use a different address" onPress={onChangeAddress} />
    </IllustratedState>
  );
}
