import {useState, type ReactElement, type ReactNode} from 'react';
import type {ViewStyle} from 'react-native';

import type {Forecast} from '@hail/common/schemas/forecasts';
import {IllustratedState} from 'components/content/IllustratedState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {RecyclingList} from 'components/core/RecyclingList';
import {VStack} from 'components/core/Stack';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {useNow} from 'hooks/useNow';
import type {Resource} from 'hooks/useResource';
import {useTimeZone} from 'hooks/useTimeZone';
import {buildForecastItems, type ForecastRange} from './forecastItems';
import {ForecastRow} from './ForecastRow';
import {TableFooter, TableHeader} from './TableEdges';

const RANGE_OPTIONS = [
  {value: 'hourly', label: '48 hours'},
  {value: 'daily', label: '7 days'},
] as const;

interface ForecastListProps {
  forecast: Resource<Forecast>;
  initialRange: ForecastRange;
  /** Content that scrolls with the table, above and below it. */
  header?: ReactNode;
  footer?: ReactNode;
  padding: ViewStyle;
  onRefresh: () => Promise<unknown>;
}

export function ForecastList({
  forecast,
  initialRange,
  header,
  footer,
  padding,
  onRefresh,
}: ForecastListProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const now = useNow();
  const timeZone = useTimeZone(forecast.data?.timeZone);
  const items = forecast.data ? buildForecastItems(forecast.data, range, now, timeZone) : [];
  return (
    <RecyclingList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({item}) => <ForecastRow item={item} />}
      ListHeaderComponent={
        <VStack gap="md">
          {header}
          {forecast.data?.fetchedAt && (
            <SegmentedControl label="Forecast range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
          )}
          {items.length > 0 && <TableHeader range={range} />}
        </VStack>
      }
      ListEmptyComponent={
        forecast.status === 'ready' ? (
          <IllustratedState
            illustration="error"
            title="Forecast unavailable"
            message="We don’t have a current forecast for this location. Pull down to check again."
          />
        ) : (
          <PendingResourceState resource={forecast} subject="the forecast" />
        )
      }
      ListFooterComponent={
        <VStack gap="md">
          {items.length > 0 && <TableFooter range={range} timeZone={timeZone} />}
          {footer}
        </VStack>
      }
      contentContainerStyle={padding}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}
