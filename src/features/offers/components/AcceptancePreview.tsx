import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { OfferAcceptancePreview } from '@/api/generated/api.schemas';
import { Banner, Checkbox, Column, ListGroup, QueryBoundary, Row, Section, Text } from '@/components/ui';
import { TimelinePreviewList } from '@/features/deadlines';
import { spacing } from '@/theme';

import { OFFER_ERROR_MESSAGES } from '../offerText';

interface AcceptancePreviewProps {
  query: UseQueryResult<OfferAcceptancePreview>;
  /** A warning counts as acknowledged only while its wording stays the same. */
  acknowledgedMessages: string[];
  onChange: (acknowledgedMessages: string[]) => void;
}

export function AcceptancePreview({ query, acknowledgedMessages, onChange }: AcceptancePreviewProps) {
  if (getErrorCode(query.error) === 'validation_failed') {
    return <Banner tone="negative" title={getErrorMessage(query.error)} />;
  }

  function setAcknowledged(message: string, isAcknowledged: boolean) {
    const otherMessages = acknowledgedMessages.filter((other) => other !== message);
    onChange(isAcknowledged ? [...otherMessages, message] : otherMessages);
  }

  return (
    <QueryBoundary query={query} errorMessages={OFFER_ERROR_MESSAGES}>
      {({ warnings, timeline }) => (
        <>
          {warnings.length > 0 && (
            <Section title="Before you confirm">
              <ListGroup>
                {warnings.map(({ code, message }) => (
                  <Row key={code} gap="xs" style={{ paddingVertical: spacing.sm, marginLeft: -spacing.md }}>
                    <Checkbox
                      label={message}
                      value={acknowledgedMessages.includes(message)}
                      onChange={(isAcknowledged) => setAcknowledged(message, isAcknowledged)}
                    />
                    <Column fill>
                      <Text>{message}</Text>
                    </Column>
                  </Row>
                ))}
              </ListGroup>
            </Section>
          )}
          <Section title="The timeline this creates">
            <TimelinePreviewList preview={timeline} />
          </Section>
        </>
      )}
    </QueryBoundary>
  );
}
