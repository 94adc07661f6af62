import type {ReactElement} from 'react';

import type {ControlState, DeviceSettings, Scenario, TestLogin} from 'dev/control/schemas';
import {RequestButton, RequestCheckbox} from './inputs';

const LOGIN_LABELS: Record<TestLogin, string> = {owner: 'Owner', subscriber: 'Subscriber', visitor: 'Visitor'};

const SCENARIO_LABELS: Record<Scenario, string> = {
  calm: 'Calm',
  approachingStorm: 'Approaching hail storm',
  tornadoWarning: 'Tornado warning',
  hailWarning: 'Thunderstorm warning with hail',
  thunderstormWatch: 'Thunderstorm watch',
  hailForecast: '45% hail within 2 hours',
};

const BILLING_OUTCOME_LABELS: Record<DeviceSettings['billingOutcome'], string> = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  pending: 'Stays pending',
  fail: 'Fails',
  unreachable: 'Cannot reach the store',
};

const DEVICE_PATH = '/dev/device/settings';
const FAULTS_PATH = '/dev/faults';

export function SignInSection({ownerCode}: Pick<ControlState, 'ownerCode'>): ReactElement {
  return (
    <section aria-label="Test logins">
      <h2>Sign in as</h2>
      <div className="row">
        {Object.entries(LOGIN_LABELS).map(([login, label]) => (
          <RequestButton key={login} label={label} path="/dev/sign-in" body={{login}} />
        ))}
      </div>
      <p>The owner starts with three locations and the subscriber with none. The visitor has not paid.</p>
      <p>
        Valid owner code: serial <code>{ownerCode.serial}</code>, receipt code <code>{ownerCode.receiptCode}</code>
      </p>
      <div className="row">
        <RequestButton label="Reset these accounts and sign out" path="/dev/reset-logins" />
      </div>
    </section>
  );
}

export function WeatherSection({
  isLive,
  scenario,
  faults,
}: Pick<ControlState, 'isLive' | 'scenario' | 'faults'>): ReactElement {
  return (
    <section aria-label="Weather">
      <h2>Weather</h2>
      {isLive ? (
        <p>The server polls the real NOAA.</p>
      ) : (
        <>
          <p>A scenario happens at the first location of the signed-in account.</p>
          <div className="row">
            {Object.entries(SCENARIO_LABELS).map(([name, label]) => (
              <RequestButton
                key={name}
                label={label}
                path="/dev/scenario"
                body={{scenario: name}}
                isSelected={name === scenario}
              />
            ))}
          </div>
          <RequestCheckbox
            label="NOAA has been down for 30 minutes"
            path={FAULTS_PATH}
            name="isNoaaDown"
            values={faults}
          />
        </>
      )}
      <div className="row">
        <RequestButton label="Run cycle now" path="/dev/cycle" />
      </div>
    </section>
  );
}

export function FaultSection({device, faults}: Pick<ControlState, 'device' | 'faults'>): ReactElement {
  return (
    <section aria-label="Faults">
      <h2>Faults</h2>
      <RequestCheckbox label="Airplane mode" path={DEVICE_PATH} name="isOffline" values={device} />
      <RequestCheckbox label="Notifications denied" path={DEVICE_PATH} name="isPushPermissionDenied" values={device} />
      <RequestCheckbox
        label="Location access denied"
        path={DEVICE_PATH}
        name="isPositionPermissionDenied"
        values={device}
      />
      <RequestCheckbox
        label="Next push fails (retried after a minute)"
        path={FAULTS_PATH}
        name="isNextPushFailing"
        values={faults}
      />
      <RequestCheckbox label="Mail server is down" path={FAULTS_PATH} name="isMailFailing" values={faults} />
    </section>
  );
}

export function StoreSection({device}: Pick<ControlState, 'device'>): ReactElement {
  return (
    <section aria-label="Store">
      <h2>A purchase</h2>
      <div className="row">
        {Object.entries(BILLING_OUTCOME_LABELS).map(([billingOutcome, label]) => (
          <RequestButton
            key={billingOutcome}
            label={label}
            path={DEVICE_PATH}
            body={{billingOutcome}}
            isSelected={billingOutcome === device.billingOutcome}
          />
        ))}
      </div>
      <div className="row">
        <RequestButton label="Lapse the subscription" path="/dev/lapse" />
        <p>An owner has no subscription to lapse.</p>
      </div>
    </section>
  );
}
