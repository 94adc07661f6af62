import {screen} from '@testing-library/react-native';

import {MINUTE_MS} from '@hail/common/durations';
import {renderWithData} from 'dev/app/testing/renderWithData';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime} from 'dev/app/testing/time';
import {HomeNotices} from './HomeNotices';

const UNREGISTERED_TEXT = /can’t reach this phone/;

async function launchWithHangingTokenRequest(phone) {
  jest.spyOn(phone.services.push, 'requestToken').mockReturnValue(new Promise(() => {}));
  await renderWithData(phone, <HomeNotices />);
  await advanceTime(MINUTE_MS);
}

test('warns when the phone gets no push token', async () => {
  await launchWithHangingTokenRequest(createTestPhone());

  expect(screen.getByText(UNREGISTERED_TEXT)).toBeOnTheScreen();
});

test('does not warn when an earlier launch registered the phone', async () => {
  const phone = createTestPhone();
  await renderWithData(phone, <HomeNotices />);
  screen.unmount();

  await launchWithHangingTokenRequest(phone);

  expect(screen.queryByText(UNREGISTERED_TEXT)).toBeNull();
});
