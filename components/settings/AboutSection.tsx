import Constants from 'expo-constants';
import type {ReactElement} from 'react';

import {APP_NAME} from '@hail/common/appIdentity';
import {LegalLinks} from 'components/account/LegalLinks';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';

export function AboutSection(): ReactElement {
  return (
    <VStack gap="sm">
      <ListSection
        title="Data credits"
        footer="Early hail alerts are our own estimates, not official warnings. NOAA does not endorse this app.">
        <ListRow title="Alerts, forecasts and radar" subtitle="NOAA National Weather Service" />
        <ListRow
          title="Hail outlooks and storm tracks"
          subtitle="NOAA Storm Prediction Center; NOAA/CIMSS ProbSevere"
        />
        <ListRow title="Maps and borders" subtitle="© Mapbox, © OpenStreetMap contributors" />
        <ListRow title="Towns and ZIP codes" subtitle="GeoNames (CC BY 4.0); US Census Bureau" />
      </ListSection>
      <LegalLinks />
      <Text variant="caption" isSecondary align="center">
        {APP_NAME} {Constants.expoConfig?.version}
      </Text>
    </VStack>
  );
}
