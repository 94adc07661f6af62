import type {ReactElement} from 'react';

import {IconButton} from 'components/content/IconButton';
import {useColors} from 'theme';
import {TextInput, type TextInputProps} from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, ...props}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={20}
      color={colors.secondaryText}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      returnKeyType="search"
      autoCorrect={false}
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
