import type {ReactElement} from 'react';
import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';

import {Icon} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {useAnnouncement} from 'components/core/useAnnouncement';
import {Text} from 'components/text/Text';
import {useColors} from 'theme';
import {TextInput, type TextInputProps} from './TextInput';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Displayed under the input while it has no error. */
  hint?: string;
}

/** A labelled input bound to a react-hook-form field, with the field's error under it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const colors = useColors();
  const {field, fieldState} = useController({control, name});
  const {ref, value, onChange, onBlur} = field;
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage);
  return (
    <VStack gap="xs">
      <Text variant="smallBold">{label}</Text>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...props}
      />
      {errorMessage !== undefined && (
        <HStack gap="xs">
          <Icon name="alert-circle" size={16} color={colors.error} />
          <Text variant="small" role="alert" color={colors.error}>
            {errorMessage}
          </Text>
        </HStack>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="small" isSecondary>
          {hint}
        </Text>
      )}
    </VStack>
  );
}
