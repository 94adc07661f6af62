import {useEffect, useState, type ReactElement} from 'react';

import type {RootScreenProps} from 'routes';
import {ScrollScreen} from 'components/core/Screen';
import {LocationEditor} from 'components/locations/editor/LocationEditor';
import {LocationDeletedState} from 'components/locations/LocationDeletedState';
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
        <LocationDeletedState onGoHome={() => setIsFinished(true)} />
      </ScrollScreen>
    );
  }
  return <LocationEditor location={location} isFinished={isFinished} onFinish={() => setIsFinished(true)} />;
}
