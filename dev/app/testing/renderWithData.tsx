import {render, renderHook, type RenderHookResult} from '@testing-library/react-native';
import type {ComponentType, PropsWithChildren, ReactElement} from 'react';

import {AppDataProvider} from 'network/AppDataProvider';
import type {TestPhone} from './testPhone';
import {runAndSettle} from './time';

function createWrapper({services}: TestPhone): ComponentType<PropsWithChildren> {
  return function Wrapper({children}) {
    return <AppDataProvider services={services}>{children}</AppDataProvider>;
  };
}

/** Renders `element` on the real data layer, and resolves when its first requests have completed. */
export async function renderWithData(phone: TestPhone, element: ReactElement): Promise<void> {
  render(element, {wrapper: createWrapper(phone)});
  await runAndSettle();
}

/** Like `renderWithData`, for a hook. */
export async function renderDataHook<Result>(
  phone: TestPhone,
  useHook: () => Result,
): Promise<RenderHookResult<Result, unknown>> {
  const hook = renderHook(useHook, {wrapper: createWrapper(phone)});
  await runAndSettle();
  return hook;
}
