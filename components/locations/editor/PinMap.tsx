import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Position} from '@hail/common/schemas/primitives';
import {Notice} from 'components/content/Notice';
import {HStack, VStack} from 'components/core/Stack';
import {MapOverlayButton} from 'components/map/MapOverlay';
import {MapPin} from 'components/map/MapPin';
import {useStyleLoadTimeout} from 'components/map/useStyleLoadTimeout';
import {useServices} from 'hooks/useServices';
import {RADIUS, SPACING, useColors} from 'theme';
import type {PinPlacement} from './usePinPlacement';

const MAP_INSETS = {top: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm};
/** The keyboard can shrink the frame to nothing. The map is clipped instead, so that it can still fit its bounds. */
const MIN_MAP_HEIGHT = 160;

export function PinMap({position, placement}: {position: Position | null; placement: PinPlacement}): ReactElement {
  const {MapView} = useServices();
  const colors = useColors();
  const [cameraZoom, setCameraZoom] = useState(0);
  const {hasTimedOut, onStyleLoad} = useStyleLoadTimeout('standard');

  function handlePress(pressedPosition: Position): void {
    Keyboard.dismiss();
    placement.moveToMapPosition(pressedPosition, cameraZoom);
  }

  return (
    <View style={[styles.frame, {backgroundColor: colors.tone.neutral.background, borderColor: colors.border}]}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel="Map for placing the pin"
          mapStyle="standard"
          bounds={placement.bounds}
          insets={MAP_INSETS}
          markers={position ? [{id: 'pin', position, content: <MapPin />, anchor: 'bottom'}] : []}
          onPress={handlePress}
          onCameraIdle={({zoom}) => setCameraZoom(zoom)}
          onStyleLoad={onStyleLoad}
        />
      </View>
      <VStack gap="sm" style={[styles.controls, styles.passThrough]}>
        <HStack justify="flex-end" style={styles.passThrough}>
          <MapOverlayButton
            icon="navigate"
            label="Use my location"
            isLabelVisible
            isBusy={placement.deviceStatus === 'pending'}
            onPress={placement.moveToDevicePosition}
          />
        </HStack>
        {hasTimedOut && (
          <Notice tone="warning" icon="cloud-offline" title="The map isn’t loading" message="Check your connection." />
        )}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  map: {flex: 1, minHeight: MIN_MAP_HEIGHT},
  controls: {position: 'absolute', ...MAP_INSETS},
  passThrough: {pointerEvents: 'box-none'},
});
