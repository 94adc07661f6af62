import {StackActions} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';

import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {runAndSettle} from 'dev/app/testing/time';
import {DiscardChangesDialog} from './DiscardChangesDialog';

const FORM_ROUTE = {name: 'LocationEditor', params: {locationId: 'location-1'}};

function ChangedForm() {
  return <DiscardChangesDialog hasChanges />;
}

/** Opens Alert Detail above the form, and then navigates to the screen below the form. */
async function navigateBelowCoveredForm() {
  const rendered = await renderScreen(createTestPhone(), ChangedForm, FORM_ROUTE);
  await runAndSettle(() => rendered.navigation.navigate('AlertDetail'));
  await runAndSettle(() => rendered.navigation.dispatch(StackActions.popTo('Previous')));
  return rendered;
}

test('returns to a covered form to show the dialog', async () => {
  const {getCurrentRoute} = await navigateBelowCoveredForm();

  expect(getCurrentRoute()).toMatchObject(FORM_ROUTE);
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('completes the prevented navigation after "Discard"', async () => {
  const {getCurrentRoute} = await navigateBelowCoveredForm();

  await pressControls('Discard');

  expect(getCurrentRoute().name).toBe('Previous');
});
