import type { Showing } from '@/api/generated/api.schemas';
import { PropertySummary, Text } from '@/components/ui';

import { formatWindow, getPhotoPath } from '../showingText';

interface ShowingPropertyProps {
  showing: Showing;
  caption: string | null;
  isHeader?: boolean;
}

export function ShowingProperty({ showing, caption, isHeader }: ShowingPropertyProps) {
  return (
    <PropertySummary
      isHeader={isHeader}
      address={showing.address}
      facts={formatWindow(showing)}
      photoPath={getPhotoPath(showing)}
    >
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </PropertySummary>
  );
}
