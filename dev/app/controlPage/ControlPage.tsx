import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {useState, type ReactElement} from 'react';

import {APP_NAME} from '@hail/common/appIdentity';
import type {ControlState} from 'dev/control/schemas';
import {FaultSection, SignInSection, StoreSection, WeatherSection} from './ControlSections';
import {MailSection, PushSection} from './OutboxSections';

const POLL_INTERVAL_MS = 500;
const PORTRAIT_SIZE = {width: 390, height: 844};
const LANDSCAPE_SIZE = {width: 844, height: 390};

async function fetchControlState(): Promise<ControlState> {
  return (await axios.get<ControlState>('/dev/state')).data;
}

export function ControlPage(): ReactElement | null {
  const [isLandscape, setIsLandscape] = useState(false);
  const {data: state, isError} = useQuery({
    queryKey: ['state'],
    queryFn: fetchControlState,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (state === undefined) {
    return null;
  }

  const {previewUrl} = state;
  return (
    <main>
      {previewUrl !== null && (
        <iframe className="phone" title="App" src={previewUrl} {...(isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE)} />
      )}
      <div className="controls">
        <header className="column">
          <div className="row">
            {previewUrl !== null && <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>}
            <h1>{APP_NAME}</h1>
          </div>
          <p>To see an alert arrive: sign in as Owner, choose Approaching hail storm, then press Tap on the push.</p>
          {isError && (
            <strong className="error" role="alert">
              The dev server does not answer. Start it with npm run dev.
            </strong>
          )}
        </header>
        <div className="column">
          <SignInSection {...state} />
          <WeatherSection {...state} />
          <FaultSection {...state} />
          <StoreSection {...state} />
        </div>
        <div className="column">
          <PushSection {...state} />
          <MailSection {...state} />
        </div>
      </div>
    </main>
  );
}
