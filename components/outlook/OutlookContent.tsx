import type {ReactElement} from 'react';

import type {HailOutlook} from '@hail/common/schemas/hail';
import {LastUpdatedNotice} from 'components/content/LastUpdatedNotice';
import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useOrientation} from 'hooks/useOrientation';
import {useServices} from 'hooks/useServices';
import {formatTimeWithDay} from 'utils/formatTime';
import {OutlookGuide} from './OutlookGuide';
import {ZoomableImage} from './ZoomableImage';

const SPC_IMAGE_ASPECT_RATIO = 1630 / 1110;

export function OutlookContent({
  outlook,
  onImageError,
}: {
  outlook: HailOutlook;
  onImageError: () => void;
}): ReactElement {
  const now = useNow();
  const timeZone = useServices().locale.getTimeZone();
  const issueTime = formatTimeWithDay(outlook.issuedAt, now, timeZone);
  const isLandscape = useOrientation() === 'landscape';
  const columnFlex = isLandscape ? 1 : undefined;

  return (
    <VStack gap="lg" style={{flexDirection: isLandscape ? 'row' : 'column'}}>
      <VStack gap="sm" flex={columnFlex}>
        <VStack>
          <Text variant="heading" role="heading">
            Today’s hail forecast
          </Text>
          <Text variant="small" isSecondary>
            Issued {issueTime} by the National Weather Service
          </Text>
        </VStack>
        {outlook.isStale && (
          <LastUpdatedNotice updatedAt={outlook.fetchedAt} now={now} timeZone={timeZone} isOffline={false} isStale />
        )}
        <ZoomableImage
          url={outlook.imageUrl}
          label="Map of today’s chance of hail across the United States"
          aspectRatio={SPC_IMAGE_ASPECT_RATIO}
          onError={onImageError}
        />
        <Text variant="caption" isSecondary align="center">
          Pinch or double-tap the map to zoom
        </Text>
      </VStack>
      <VStack flex={columnFlex}>
        <OutlookGuide />
      </VStack>
    </VStack>
  );
}
