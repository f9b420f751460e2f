import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';

import type { UploadProgress } from '../hooks/useListUpload';

export function ProgressCard({ label, fileName, fraction }: UploadProgress & { label: string }) {
  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" numberOfLines={1}>
            {fileName}
          </Text>
        </Column>
        <Text variant="figure">{Math.round(fraction * 100)}%</Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}
