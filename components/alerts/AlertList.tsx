import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Alert} from '@hail/common/schemas/alerts';
import type {RootNavigation} from 'routes';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {RecyclingList} from 'components/core/RecyclingList';
import {useContentPadding} from 'components/core/useScreenInsets';
import {SectionTitle} from 'components/text/SectionTitle';
import {useLocations} from 'hooks/useLocations';
import {SPACING} from 'theme';
import {isCurrent, type Freshness} from 'utils/freshness';
import {AlertRow} from './AlertRow';
import {listAffectedLocations} from './alertStatus';

interface AlertListProps {
  /** A string is a section's title. */
  items: (string | Alert)[];
  freshness: Freshness;
  onRefresh: () => Promise<void>;
}

export function AlertList({items, freshness, onRefresh}: AlertListProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const locations = useLocations().data;
  const padding = useContentPadding();
  const notice = <FreshnessNotice freshness={freshness} />;
  return (
    <RecyclingList
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={({item}) => (
        <View style={{paddingBottom: SPACING.md}}>
          {typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <AlertRow
              alert={item}
              locationNames={listAffectedLocations(item, locations).map(({name}) => name)}
              onPress={() => navigation.navigate('AlertDetail', {alertId: item.id})}
            />
          )}
        </View>
      )}
      ListHeaderComponent={isCurrent(freshness) ? null : notice}
      ListHeaderComponentStyle={{paddingBottom: SPACING.lg}}
      ListFooterComponent={isCurrent(freshness) ? notice : null}
      contentContainerStyle={padding}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}
