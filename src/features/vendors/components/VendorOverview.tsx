import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import type { VendorDetail } from '@/api/generated/api.schemas';
import {
  Banner,
  Column,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  showError,
  SummaryCard,
  Text,
} from '@/components/ui';
import { getDevice } from '@/device';
import { formatPhone } from '@/lib/phone';
import { formatCount } from '@/lib/text';

import { CATEGORY_ICONS } from '../categoryIcons';
import { StarIcon } from './Stars';

export function VendorOverview({ detail }: { detail: VendorDetail }) {
  const { name, category, categoryLabel, hidden, phone, email, website } = detail.vendor;
  return (
    <>
      <Row gap="md">
        <IconTile icon={CATEGORY_ICONS[category]} size={56} />
        <Column fill gap="none">
          <Text variant="heading">{name}</Text>
          <Text color="foregroundMuted">{categoryLabel}</Text>
        </Column>
      </Row>
      {hidden && <Banner tone="warning" title="Hidden" message="Agents and clients don’t see this vendor." />}
      <RatingCard {...detail} />
      <ListGroup>
        {phone && (
          <ListRow
            title={formatPhone(phone)}
            leading={<Icon icon={Phone} />}
            onPress={() => Linking.openURL(`tel:${phone}`).catch(showError)}
          />
        )}
        {email && (
          <ListRow
            title={email}
            leading={<Icon icon={Mail} />}
            onPress={() => Linking.openURL(`mailto:${email}`).catch(showError)}
          />
        )}
        {website && (
          <ListRow
            title={website.replace(/^https?:\/\//, '')}
            leading={<Icon icon={Globe} />}
            onPress={() => getDevice().browser.openPage(website).catch(showError)}
          />
        )}
      </ListGroup>
    </>
  );
}

function RatingCard({ vendor: { averageStars, reviewCount }, starCounts }: VendorDetail) {
  if (averageStars === null) return <SummaryCard label="Rating" sentence="Nobody has reviewed them yet." />;
  const distribution = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <SummaryCard label="Rated by your brokerage">
      <Row gap="xl">
        <Column gap="none">
          <Row gap="xs">
            <Text variant="figureLarge">{averageStars.toFixed(1)}</Text>
            <StarIcon size={22} />
          </Row>
          <Text variant="caption">{formatCount(reviewCount, 'review')}</Text>
        </Column>
        <Column fill gap="none">
          {distribution.map(({ stars, count }) => (
            <Row key={stars} gap="sm">
              <Text variant="caption" style={{ fontVariant: ['tabular-nums'] }}>
                {stars}
              </Text>
              <Column fill>
                <ProgressBar
                  label={`${formatCount(stars, 'star')}: ${count}`}
                  fraction={count / reviewCount}
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </SummaryCard>
  );
}
