import type {ReactElement} from 'react';

import {ListSection} from 'components/content/ListSection';
import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SPACING, type TextVariant} from 'theme';
import {parseAlertParagraphs} from './alertParagraphs';

interface AlertTextSectionProps {
  title: string;
  /** Hard-wrapped NWS text. Nothing is rendered when it is null or blank. */
  text: string | null;
  variant?: TextVariant;
}

export function AlertTextSection({title, text, variant}: AlertTextSectionProps): ReactElement | null {
  const paragraphs = parseAlertParagraphs(text ?? '');
  if (paragraphs.length === 0) {
    return null;
  }
  return (
    <ListSection title={title}>
      <VStack gap="md" style={{padding: SPACING.lg}}>
        {paragraphs.map((paragraph, index) => (
          <VStack key={index} accessible>
            {paragraph.label !== null && (
              <Text variant="overline" isSecondary>
                {paragraph.label}
              </Text>
            )}
            <Text variant={variant} selectable>
              {paragraph.text}
            </Text>
          </VStack>
        ))}
      </VStack>
    </ListSection>
  );
}
