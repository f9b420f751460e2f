import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Office } from '@/api/generated/api.schemas';
import { useOfficesQuery } from '@/api/offices';
import {
  Card,
  FigureTiles,
  IconButton,
  IconTile,
  QueryBoundary,
  Row,
  Column,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { formatCents } from '@/lib/money';

import { OfficeSheet } from '../components/OfficeSheet';
import { getTimezoneLabel } from '../timezones';

export function OfficesScreen() {
  const query = useOfficesQuery();
  const [sheet, setSheet] = useState<{ office?: Office } | null>(null);

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title="Offices"
          action={
            <IconButton icon={Plus} label="New office" variant="primary" onPress={() => setSheet({})} />
          }
        />
      }
    >
      <QueryBoundary query={query}>
        {(offices) =>
          offices.map((office) => (
            <Card key={office.id} onPress={() => setSheet({ office })}>
              <Row gap="md">
                <IconTile icon={Building} />
                <Column fill gap="none">
                  <Text variant="subheading">{office.name}</Text>
                  <Text variant="caption" color={office.postalAddress ? undefined : 'warning'}>
                    {office.postalAddress ?? 'Add its postal address'}
                  </Text>
                </Column>
              </Row>
              <FigureTiles
                figures={[
                  { value: formatCents(office.showingFeeCents), label: 'Showing price' },
                  { value: office.stateCode, label: getTimezoneLabel(office.timezone) },
                ]}
              />
            </Card>
          ))
        }
      </QueryBoundary>
      {sheet && <OfficeSheet office={sheet.office} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
