import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';
import {useSignInState} from 'hooks/useSignInState';
import {describeError} from 'network/describeError';

/** Reports the progress or failure of an opened sign-in link, or that the last session expired. */
export function SignInNotice(): ReactElement | null {
  const {isVerifying, linkError, hasSessionExpired} = useSignInState();
  if (isVerifying) {
    return <Notice tone="info" icon="hourglass-outline" title="Signing you in…" />;
  }
  if (linkError) {
    return <Notice tone="error" title="Couldn’t sign you in" message={describeError(linkError)} />;
  }
  if (hasSessionExpired) {
    return <Notice tone="warning" title="You’ve been signed out" message="Sign in again to keep getting alerts." />;
  }
  return null;
}
