import type {ReactElement} from 'react';

import type {Alert} from '@hail/common/schemas/alerts';
import {ListSection} from 'components/content/ListSection';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import {SPACING} from 'theme';
import {formatZonedTime} from 'utils/formatTime';
import {isAlertActive} from './alertStatus';

function FactRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <HStack
      accessible
      aria-label={`${label}: ${value}`}
      gap="sm"
      justify="space-between"
      wrap
      style={{paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md}}>
      <Text isSecondary>{label}</Text>
      <Text variant="bodyBold">{value}</Text>
    </HStack>
  );
}

export function AlertFacts({alert}: {alert: Alert}): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone(alert.timeZone);
  return (
    <ListSection title="About this alert">
      <FactRow label="Severity" value={alert.severity} />
      <FactRow label="Urgency" value={alert.urgency} />
      <FactRow label="Issued" value={formatZonedTime(alert.sentAt, now, timeZone)} />
      <FactRow
        label={new Date(alert.onset) > now ? 'Starts' : 'Started'}
        value={formatZonedTime(alert.onset, now, timeZone)}
      />
      <FactRow
        label={isAlertActive(alert, now) ? 'Expires' : 'Scheduled end'}
        value={formatZonedTime(alert.expires, now, timeZone)}
      />
    </ListSection>
  );
}
