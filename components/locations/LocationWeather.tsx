import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {HStack, VStack} from 'components/core/Stack';
import {useContentPadding} from 'components/core/useScreenInsets';
import {ForecastList} from 'components/forecast/ForecastList';
import {useForecast} from 'hooks/useForecast';
import {useOrientation} from 'hooks/useOrientation';
import {SPACING} from 'theme';
import {computeFreshness, isCurrent, mergeFreshness, type Freshness} from 'utils/freshness';
import type {LocationStatus} from './locationStatus';
import {LocationSummary} from './LocationSummary';

interface LocationWeatherProps {
  status: LocationStatus;
  statusFreshness: Freshness;
  refreshStatus: () => Promise<void>;
}

/** The summary above the hourly forecast in portrait, and beside the daily forecast in landscape. */
export function LocationWeather({status, statusFreshness, refreshStatus}: LocationWeatherProps): ReactElement {
  const forecast = useForecast(status.id);
  const orientation = useOrientation();
  const padding = useContentPadding();
  const freshness = forecast.data?.fetchedAt
    ? mergeFreshness(statusFreshness, computeFreshness(forecast, forecast.data))
    : statusFreshness;

  const refreshAll = (): Promise<unknown> => Promise.all([refreshStatus(), forecast.refresh()]);
  const summary = <LocationSummary status={status} freshness={freshness} />;
  const listProps = {
    forecast,
    footer: isCurrent(freshness) && <FreshnessNotice freshness={freshness} />,
    onRefresh: refreshAll,
  };

  // A rotation mounts the other list, which discards the range that the user selected in this one.
  if (orientation === 'portrait') {
    return <ForecastList initialRange="hourly" header={summary} padding={padding} {...listProps} />;
  }
  return (
    <HStack flex={1} align="stretch">
      <VStack flex={2}>
        <ScrollView
          contentContainerStyle={{...padding, paddingRight: SPACING.md}}
          refreshControl={<PullToRefresh onRefresh={refreshAll} />}>
          {summary}
        </ScrollView>
      </VStack>
      <VStack flex={3}>
        <ForecastList initialRange="daily" padding={{...padding, paddingLeft: 0}} {...listProps} />
      </VStack>
    </HStack>
  );
}
