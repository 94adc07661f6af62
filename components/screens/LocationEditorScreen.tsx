import {useEffect, useState, type ReactElement} from 'react';

import type {RootScreenProps} from 'routes';
import {Button} from 'components/content/Button';
import {IllustratedState} from 'components/content/IllustratedState';
import {ScrollScreen} from 'components/core/Screen';
import {LocationEditor} from 'components/locations/editor/LocationEditor';
import {useLocation} from 'hooks/useLocation';

export function LocationEditorScreen({navigation, route}: RootScreenProps<'LocationEditor'>): ReactElement {
  const location = useLocation(route.params?.locationId);
  const [isFinished, setIsFinished] = useState(false);

  // Navigates one render after finishing, when the editor no longer asks before its changes are discarded.
  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }, [isFinished, navigation]);

  if (route.params && !location) {
    return (
      <ScrollScreen>
        <IllustratedState illustration="location" title="Location deleted" message="It’s no longer monitored.">
          <Button variant="secondary" label="Go to Home" onPress={() => setIsFinished(true)} />
        </IllustratedState>
      </ScrollScreen>
    );
  }
  return <LocationEditor location={location} isFinished={isFinished} onFinish={() => setIsFinished(true)} />;
}
