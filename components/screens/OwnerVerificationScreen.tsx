import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';

import {MAX_CLAIMS_PER_OWNER_CODE} from '@hail/common/limits';
import {ownerClaimRequestSchema} from '@hail/common/schemas/accounts';
import {Button} from 'components/content/Button';
import {Notice} from 'components/content/Notice';
import {ScrollScreen} from 'components/core/Screen';
import {VStack} from 'components/core/Stack';
import {DiscardChangesDialog} from 'components/form/DiscardChangesDialog';
import {TextField} from 'components/form/TextField';
import {Text} from 'components/text/Text';
import {useClaimOwnership} from 'hooks/useClaimOwnership';
import {describeError} from 'network/describeError';
import {hasErrorCode} from 'network/errors';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} as const;

function getClaimAdvice(error: Error): string | undefined {
  if (hasErrorCode(error, 'owner_code_not_recognised')) {
    return 'Check the serial and the receipt code, then try again.';
  }
  if (hasErrorCode(error, 'owner_code_limit_reached')) {
    return `This code is already used on ${MAX_CLAIMS_PER_OWNER_CODE} accounts. Sign in with one of them, or delete one to free the code.`;
  }
  return undefined;
}

export function OwnerVerificationScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const claim = useClaimOwnership();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(ownerClaimRequestSchema),
    defaultValues: {serial: '', receiptCode: ''},
  });
  const submitForm = handleSubmit(values => claim.mutate(values));

  // On a small screen the error appears below the visible part of the form.
  function scrollToError(): void {
    if (claim.isError) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }

  return (
    <ScrollScreen ref={scrollViewRef} onContentSizeChange={scrollToError}>
      <VStack gap="xs">
        <Text variant="heading" role="heading">
          Free with your hail protection system
        </Text>
        <Text isSecondary>Verify your purchase once. Your access never expires.</Text>
      </VStack>
      <TextField
        control={control}
        name="serial"
        label="System serial"
        hint="8 to 16 letters or digits"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('receiptCode')}
        {...CODE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="receiptCode"
        label="Receipt code"
        hint="From your purchase receipt"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        {...CODE_INPUT_PROPS}
      />
      {claim.error && <Notice tone="error" title={describeError(claim.error)} message={getClaimAdvice(claim.error)} />}
      <Button label="Verify" isBusy={claim.isPending} onPress={() => void submitForm()} />
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </ScrollScreen>
  );
}
