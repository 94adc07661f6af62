import type {ReactElement} from 'react';

import type {GeocodeResult} from '@hail/common/schemas/locations';
import {Button} from 'components/content/Button';
import {IllustratedState} from 'components/content/IllustratedState';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {LoadingState} from 'components/content/LoadingState';
import {useGeocode} from 'hooks/useGeocode';

interface SearchResultsProps {
  query: string;
  onSelect: (result: GeocodeResult) => void;
  onCancel: () => void;
}

export function SearchResults({query, onSelect, onCancel}: SearchResultsProps): ReactElement {
  const results = useGeocode(query);
  const cancelButton = <Button variant="secondary" icon="map-outline" label="Use the map" onPress={onCancel} />;

  if (results.status === 'loading') {
    return <LoadingState label="Searching…" />;
  }
  if (results.status !== 'ready') {
    return (
      <IllustratedState
        illustration="offline"
        title="Search isn’t available"
        message="Check your connection, or place the pin on the map.">
        {cancelButton}
        <Button variant="plain" label="Try again" onPress={() => void results.refresh()} />
      </IllustratedState>
    );
  }
  if (results.data.length === 0) {
    return (
      <IllustratedState illustration="search" title="No places found" message="Try a US town and state, or a ZIP code.">
        {cancelButton}
      </IllustratedState>
    );
  }
  return (
    <ListSection>
      {results.data.map(result => (
        <ListRow
          key={`${result.label} ${result.lat} ${result.lon}`}
          icon="location-outline"
          title={result.label}
          onPress={() => onSelect(result)}
        />
      ))}
    </ListSection>
  );
}
