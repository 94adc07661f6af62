import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement} from 'react';

import {Divider} from 'components/core/Divider';
import {VStack} from 'components/core/Stack';
import {SectionTitle} from 'components/text/SectionTitle';
import {Text} from 'components/text/Text';
import {Card} from './Card';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card of rows with a divider between each two. */
export function ListSection({title, footer, children}: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <VStack gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="small" isSecondary>
          {footer}
        </Text>
      )}
    </VStack>
  );
}
