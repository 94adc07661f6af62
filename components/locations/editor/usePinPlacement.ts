import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {GeocodeResult} from '@hail/common/schemas/locations';
import type {Position} from '@hail/common/schemas/primitives';
import {framePositions} from 'components/map/bounds';
import type {MapBounds} from 'components/map/types';
import {useServices} from 'hooks/useServices';
import type {PositionResult} from 'services/types';

/** Wide enough to include most addresses around the center of a town or ZIP code. */
const PIN_MARGIN_KM = 4;
/** Below this zoom a fingertip covers more than a hail swath, so a press zooms in for the user to correct the pin. */
const MIN_PRECISE_ZOOM = 6;
const IMPRECISE_PIN_MARGIN_KM = 50;

export interface PinPlacement {
  bounds: MapBounds;
  /** The search result on whose center the pin is, until the pin moves. */
  searchLabel: string | undefined;
  /** The state of the request for the device's position, until the pin moves. */
  deviceStatus: PositionResult['status'] | 'pending' | undefined;
  moveToMapPosition: (position: Position, cameraZoom: number) => void;
  moveToSearchResult: (result: GeocodeResult) => void;
  moveToDevicePosition: () => void;
}

/** The three ways to set a position. Each calls `onChange`. */
export function usePinPlacement(
  initialPosition: Position | undefined,
  onChange: (position: Position) => void,
): PinPlacement {
  const services = useServices();
  const [bounds, setBounds] = useState(() => framePositions(initialPosition ? [initialPosition] : [], PIN_MARGIN_KM));
  const [searchLabel, setSearchLabel] = useState<string>();
  const deviceRequest = useMutation({mutationFn: () => services.position.getPosition()});

  function movePin(position: Position): void {
    // Resetting drops the callback of a pending request, so that a late result cannot move the pin again.
    deviceRequest.reset();
    setSearchLabel(undefined);
    onChange(position);
  }

  function movePinAndCamera(position: Position): void {
    movePin(position);
    setBounds(framePositions([position], PIN_MARGIN_KM));
  }

  function moveToMapPosition(position: Position, cameraZoom: number): void {
    movePin(position);
    if (cameraZoom < MIN_PRECISE_ZOOM) {
      setBounds(framePositions([position], IMPRECISE_PIN_MARGIN_KM));
    }
  }

  function moveToSearchResult({label, ...position}: GeocodeResult): void {
    movePinAndCamera(position);
    setSearchLabel(label);
  }

  function moveToDevicePosition(): void {
    deviceRequest.mutate(undefined, {
      onSuccess: result => {
        if (result.status === 'found') {
          movePinAndCamera(result.position);
        }
      },
    });
  }

  const deviceStatus = deviceRequest.isPending ? 'pending' : deviceRequest.data?.status;
  return {bounds, searchLabel, deviceStatus, moveToMapPosition, moveToSearchResult, moveToDevicePosition};
}
