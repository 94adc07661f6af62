import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {IconButton} from 'components/content/IconButton';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {RADIUS, useColors} from 'theme';
import {useZoomGesture} from './useZoomGesture';

interface ZoomableImageProps {
  url: string;
  /** Read by screen readers; not displayed. */
  label: string;
  aspectRatio: number;
  onError: () => void;
}

/** An image that zooms by pinch, double tap or button, and pans while zoomed. */
export function ZoomableImage({url, label, aspectRatio, onError}: ZoomableImageProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState({width: 0, height: 0});
  const [isLoaded, setIsLoaded] = useState(false);
  const {gesture, animatedStyle, isZoomed, toggleZoom} = useZoomGesture(size);

  return (
    <View>
      <View
        style={[styles.frame, {aspectRatio, backgroundColor: colors.tone.neutral.background}]}
        onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
        {!isLoaded && <ActivityIndicator color={colors.primary} />}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View testID="zoomable-image" style={[styles.image, animatedStyle]}>
              <Image
                accessible
                accessibilityLabel={label}
                source={url}
                contentFit="contain"
                allowDownscaling={false}
                style={styles.image}
                onLoad={() => setIsLoaded(true)}
                onError={onError}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <HStack gap="sm" justify="space-between">
        <Text variant="small" isSecondary>
          Pinch or double-tap to zoom
        </Text>
        <IconButton
          icon={isZoomed ? 'remove-circle-outline' : 'add-circle-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          size={28}
          onPress={toggleZoom}
        />
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center', borderRadius: RADIUS.card, overflow: 'hidden'},
  image: {flex: 1, pointerEvents: 'none'},
});
