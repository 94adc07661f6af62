import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {signInLinkRequestSchema} from '@hail/common/schemas/accounts';
import type {RootScreenProps} from 'routes';
import {LinkSentState} from 'components/account/LinkSentState';
import {SignInNotice} from 'components/account/SignInNotice';
import {Button} from 'components/content/Button';
import {Notice} from 'components/content/Notice';
import {ScrollScreen} from 'components/core/Screen';
import {VStack} from 'components/core/Stack';
import {TextField} from 'components/form/TextField';
import {Text} from 'components/text/Text';
import {useRequestSignInLink} from 'hooks/useRequestSignInLink';
import {describeError} from 'network/describeError';

const TITLE_BY_INTENT = {
  signIn: 'What’s your e-mail?',
  subscribe: 'Sign in to subscribe',
  verifyOwner: 'Sign in to verify your system',
};

export function SignInScreen({route}: RootScreenProps<'SignIn'>): ReactElement {
  const {intent} = route.params;
  const linkRequest = useRequestSignInLink();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {control, handleSubmit} = useForm({resolver: zodResolver(signInLinkRequestSchema), defaultValues: {email: ''}});
  const submitForm = handleSubmit(({email}) => {
    if (!linkRequest.isPending) {
      linkRequest.mutate({email, intent}, {onSuccess: () => setRecipient(email)});
    }
  });

  if (recipient !== null) {
    return (
      <ScrollScreen>
        <SignInNotice />
        <LinkSentState email={recipient} intent={intent} onChangeAddress={() => setRecipient(null)} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <SignInNotice />
      <VStack gap="xs">
        <Text variant="heading" role="heading">
          {TITLE_BY_INTENT[intent]}
        </Text>
        <Text isSecondary>We’ll send a link that signs you in or creates your account. No password needed.</Text>
      </VStack>
      <TextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {linkRequest.error && (
        <Notice tone="error" title="Couldn’t send the link" message={describeError(linkRequest.error)} />
      )}
      <Button label="Send sign-in link" isBusy={linkRequest.isPending} onPress={() => void submitForm()} />
    </ScrollScreen>
  );
}
