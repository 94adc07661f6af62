import type {ReactElement} from 'react';

import {Button} from 'components/content/Button';
import {ListSection} from 'components/content/ListSection';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useAlertPreference} from 'hooks/useAlertPreference';
import {useUnits} from 'hooks/useUnits';
import {useUpdateAlertPreferences} from 'hooks/useUpdateAlertPreferences';
import type {AlertTypeGroup} from './alertTypeGroups';
import {AlertTypeRow} from './AlertTypeRow';

function EnabledCount({codes}: {codes: string[]}): ReactElement {
  const enabledCount = useAlertPreference(
    ({enabledTypeCodes}) => codes.filter(code => enabledTypeCodes.includes(code)).length,
  );
  return (
    <Text variant="small" isSecondary>
      {enabledCount} of {codes.length} on
    </Text>
  );
}

/** During a search, the count and the All and None buttons apply to the matching types only. */
export function AlertCategorySection({group: {title, types}}: {group: AlertTypeGroup}): ReactElement {
  const updatePreferences = useUpdateAlertPreferences();
  const units = useUnits();
  const codes = types.map(type => type.code);
  return (
    <VStack gap="sm">
      <HStack justify="space-between" wrap>
        <VStack>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <EnabledCount codes={codes} />
        </VStack>
        <HStack>
          <Button
            variant="plain"
            label="All"
            aria-label={`${title}: all`}
            onPress={() => updatePreferences({enableTypeCodes: codes})}
          />
          <Button
            variant="plain"
            label="None"
            aria-label={`${title}: none`}
            onPress={() => updatePreferences({disableTypeCodes: codes})}
          />
        </HStack>
      </HStack>
      <ListSection>
        {types.map(type => (
          <AlertTypeRow key={type.code} type={type} units={units} />
        ))}
      </ListSection>
    </VStack>
  );
}
