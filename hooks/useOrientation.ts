import {useStore} from 'zustand';

import type {Orientation} from 'services/types';
import {useAppData} from './useAppData';

export function useOrientation(): Orientation {
  return useStore(useAppData().runtimeStore, state => state.orientation);
}
