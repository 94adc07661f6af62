import type {FrameLocator, Locator, Page} from '@playwright/test';

type Scope = Page | FrameLocator;

/** A string must equal the button's whole label. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function getTab(scope: Scope, name: string): Locator {
  return scope.getByRole('tab', {name});
}

/** Ignores the screens that the stack navigator keeps mounted below the current one. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({visible: true});
}

/** Without `name`, matches every card on Home. */
export function getLocationCard(scope: Scope, name = '.+'): Locator {
  return getButton(scope, new RegExp(`^${name}, .*hail risk`));
}
