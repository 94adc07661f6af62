import {useState, type ReactElement} from 'react';

import {IllustratedState} from 'components/content/IllustratedState';
import {LoadFailureState} from 'components/content/LoadFailureState';
import {LoadingState} from 'components/content/LoadingState';
import {ScrollScreen} from 'components/core/Screen';
import {SearchField} from 'components/form/SearchField';
import {AlertCategorySection} from 'components/settings/AlertCategorySection';
import {findAlertTypeGroups} from 'components/settings/alertTypeGroups';
import {AlertTypeSummary} from 'components/settings/AlertTypeSummary';
import {EarlyHailSection} from 'components/settings/EarlyHailSection';
import {useAlertPreferencesResource} from 'hooks/useAlertPreferencesResource';

export function AlertSettingsScreen(): ReactElement {
  const {status, refresh} = useAlertPreferencesResource();
  const [query, setQuery] = useState('');

  if (status !== 'ready') {
    return (
      <ScrollScreen>
        {status === 'loading' ? (
          <LoadingState label="Loading your alert settings…" />
        ) : (
          <LoadFailureState subject="your alert settings" isOffline={status === 'offline'} onRetry={refresh} />
        )}
      </ScrollScreen>
    );
  }

  const isSearching = query.trim() !== '';
  const groups = findAlertTypeGroups(query);
  return (
    <ScrollScreen>
      <SearchField label="Search alert types" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <>
          <EarlyHailSection />
          <AlertTypeSummary />
        </>
      )}
      {groups.map(group => (
        <AlertCategorySection key={group.title} group={group} />
      ))}
      {groups.length === 0 && (
        <IllustratedState
          illustration="search"
          title="No matching alert types"
          message="Try a word such as “tornado”, “flood” or “heat”."
        />
      )}
    </ScrollScreen>
  );
}
