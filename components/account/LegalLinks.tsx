import type {ReactElement} from 'react';

import {HStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useServices} from 'hooks/useServices';
import {SPACING, useColors} from 'theme';
import {useOpenUrl} from './useOpenUrl';

const PAGES = [
  {title: 'Terms of Use', path: '/terms'},
  {title: 'Privacy Policy', path: '/privacy'},
];

export function LegalLinks(): ReactElement {
  const colors = useColors();
  const {apiUrl} = useServices();
  const openUrl = useOpenUrl();
  return (
    <HStack justify="center" wrap>
      {PAGES.map(({title, path}) => (
        <Touchable
          key={path}
          role="link"
          aria-label={title}
          style={{paddingHorizontal: SPACING.md}}
          onPress={() => openUrl(apiUrl + path)}>
          <Text variant="smallBold" color={colors.primary}>
            {title}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}
