import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { useOfficesQuery } from '@/api/offices';
import {
  DetailSkeleton,
  FilterChips,
  ListGroup,
  QueryBoundary,
  Screen,
  Section,
  StackHeader,
  SummaryCard,
  ValueRow,
} from '@/components/ui';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount } from '@/lib/text';

import { DefaultGroupSheet } from '../components/DefaultGroupSheet';
import { DEFAULT_GROUPS, type DefaultGroup, formatSetting } from '../defaultsDisplay';
import { useOfferDefaultsQuery } from '../hooks/useOfferSettings';

export function OfferDefaultsScreen() {
  const { office: ownOffice } = useCurrentUser();
  const offices = useOfficesQuery().data ?? [ownOffice];
  const [officeId, setOfficeId] = useState(ownOffice.id);
  const [editedGroup, setEditedGroup] = useState<DefaultGroup | null>(null);
  const query = useOfferDefaultsQuery(officeId);

  return (
    <Screen
      header={
        <StackHeader title="Offer defaults" subtitle={offices.find(({ id }) => id === officeId)?.name} />
      }
      onRefresh={query.refetch}
      offlineMessage="Changes need a connection."
    >
      {offices.length > 1 && (
        <FilterChips
          options={offices.map(({ id, name }) => ({ value: id, label: name }))}
          value={officeId}
          onChange={setOfficeId}
        />
      )}
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(defaults) => (
          <>
            <SummaryCard
              label="A new offer starts with"
              sentence={`${formatBasisPoints(defaults.earnestBasisPoints)} earnest money, ${formatCount(defaults.inspectionDayCount, 'day')} to inspect and closing in ${formatCount(defaults.closingDayCount, 'day')}.`}
            />
            {DEFAULT_GROUPS.map((group) => (
              <Section
                key={group.title}
                title={group.title}
                action={{
                  label: 'Edit',
                  accessibilityLabel: `Edit ${group.title}`,
                  onPress: () => setEditedGroup(group),
                }}
              >
                <ListGroup>
                  {group.settings.map((setting) => (
                    <ValueRow
                      key={setting.name}
                      label={setting.label}
                      value={formatSetting(setting, defaults)}
                    />
                  ))}
                </ListGroup>
              </Section>
            ))}
            {editedGroup && (
              <DefaultGroupSheet
                officeId={officeId}
                group={editedGroup}
                defaults={defaults}
                onClose={() => setEditedGroup(null)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
