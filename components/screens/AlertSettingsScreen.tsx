import {useState, type ReactElement} from 'react';

import {IllustratedState} from 'components/content/IllustratedState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {ScrollScreen} from 'components/core/Screen';
import {SearchField} from 'components/form/SearchField';
import {AlertCategorySection} from 'components/settings/AlertCategorySection';
import {findAlertTypeGroups} from 'components/settings/alertTypeGroups';
import {AlertTypeSummary} from 'components/settings/AlertTypeSummary';
import {EarlyHailSection} from 'components/settings/EarlyHailSection';
import {useAlertPreferencesResource} from 'hooks/useAlertPreferencesResource';

export function AlertSettingsScreen(): ReactElement {
  const preferences = useAlertPreferencesResource();
  const [query, setQuery] = useState('');

  if (preferences.status !== 'ready') {
    return (
      <ScrollScreen>
        <PendingResourceState resource={preferences} subject="your alert settings" />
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
