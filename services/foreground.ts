import {AppState} from 'react-native';

import type {Observable} from './types';

/** The iOS state `inactive`, as under a system prompt, counts as foreground. */
export const foreground: Observable<boolean> = {
  subscribe(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
