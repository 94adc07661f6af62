import type {ReactElement} from 'react';

import type {HailOutlook} from '@hail/common/schemas/hail';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useOrientation} from 'hooks/useOrientation';
import {useTimeZone} from 'hooks/useTimeZone';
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
  const timeZone = useTimeZone();
  const issueTime = formatTimeWithDay(outlook.issuedAt, now, timeZone);
  const isLandscape = useOrientation() === 'landscape';

  const heading = (
    <VStack gap="sm">
      <VStack>
        <Text variant="heading" role="heading">
          Today’s hail forecast
        </Text>
        <Text variant="small" isSecondary>
          Issued {issueTime} · National Weather Service
        </Text>
      </VStack>
      {outlook.isStale && (
        <FreshnessNotice freshness={{updatedAt: new Date(outlook.fetchedAt), isOffline: false, isStale: true}} />
      )}
    </VStack>
  );
  const image = (
    <ZoomableImage
      url={outlook.imageUrl}
      label="Map of today’s chance of hail across the United States"
      aspectRatio={SPC_IMAGE_ASPECT_RATIO}
      onError={onImageError}
    />
  );

  return isLandscape ? (
    <HStack gap="lg" align="flex-start">
      <VStack flex={1}>{image}</VStack>
      <VStack flex={1} gap="md">
        {heading}
        <OutlookGuide />
      </VStack>
    </HStack>
  ) : (
    <VStack gap="md">
      {heading}
      {image}
      <OutlookGuide />
    </VStack>
  );
}
