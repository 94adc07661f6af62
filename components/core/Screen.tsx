import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type ComponentPropsWithRef, type PropsWithChildren, type ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView} from 'react-native';

import {SPACING, useColors} from 'theme';
import {useContentPadding} from './useScreenInsets';

/** The root of a screen: it fills the space and shrinks above the keyboard. It adds no padding. */
export function Screen({children}: PropsWithChildren): ReactElement {
  const colors = useColors();
  const headerHeight = useContext(HeaderHeightContext);
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={{flex: 1, backgroundColor: colors.background}}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A `Screen` whose children scroll in one padded column inside the safe area. */
export function ScrollScreen({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const padding = useContentPadding();
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[{flexGrow: 1, gap: SPACING.lg}, padding, contentContainerStyle]}
        {...props}
      />
    </Screen>
  );
}
