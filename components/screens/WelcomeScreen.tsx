import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';

import type {RootScreenProps} from 'routes';
import {SignInNotice} from 'components/account/SignInNotice';
import {WelcomeHero} from 'components/account/WelcomeHero';
import {Button} from 'components/content/Button';
import {Screen} from 'components/core/Screen';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {FIXED_COLORS, SPACING} from 'theme';

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>): ReactElement {
  const {width, height} = useWindowDimensions();
  const hasTwoColumns = width > height;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <View style={{height: insets.top, backgroundColor: FIXED_COLORS.navy}} />
      <ScrollView
        bounces={false}
        contentContainerStyle={{flexGrow: 1, flexDirection: hasTwoColumns ? 'row' : 'column'}}>
        <WelcomeHero style={hasTwoColumns ? {flex: 2} : {flexGrow: 1}} />
        <SafeAreaView
          edges={['right', 'bottom']}
          style={[{padding: SPACING.lg, gap: SPACING.lg, justifyContent: 'center'}, hasTwoColumns && {flex: 3}]}>
          <VStack gap="sm">
            <Text variant="title" role="heading">
              Know before hail hits
            </Text>
            <Text isSecondary>
              See when hail may arrive and how big it could be, while there’s still time to cover your vehicle. Get
              official severe weather alerts for the places you care about, all across the US.
            </Text>
          </VStack>
          <SignInNotice />
          <VStack gap="sm">
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn', {intent: 'signIn'})} />
            <HStack gap="sm" wrap>
              <Button
                variant="secondary"
                label="Subscribe"
                style={{flexGrow: 1}}
                onPress={() => navigation.navigate('SignIn', {intent: 'subscribe'})}
              />
              <Button
                variant="secondary"
                label="I own a system"
                style={{flexGrow: 1}}
                onPress={() => navigation.navigate('SignIn', {intent: 'verifyOwner'})}
              />
            </HStack>
            <Button
              variant="plain"
              icon="map-outline"
              label="See today’s hail outlook"
              onPress={() => navigation.navigate('HailOutlook')}
            />
          </VStack>
        </SafeAreaView>
      </ScrollView>
    </Screen>
  );
}
