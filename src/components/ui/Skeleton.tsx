import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, useColors } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { ListGroup } from './List';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function SkeletonBlock({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: radii.chip, backgroundColor: useColors().divider }} />;
}

/** Pulses its blocks, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <Column>{children}</Column>
    </Animated.View>
  );
}

function SkeletonRow({ imageWidth, imageHeight }: { imageWidth: number; imageHeight: number }) {
  return (
    <Row gap="md">
      <SkeletonBlock width={imageWidth} height={imageHeight} />
      <Column fill gap="sm">
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="45%" height={12} />
      </Column>
    </Row>
  );
}

export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={{ paddingVertical: 12 }}>
            <SkeletonRow imageWidth={40} imageHeight={40} />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

export function PropertyCardsSkeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonRow imageWidth={84} imageHeight={63} />
          <SkeletonBlock width="60%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** A summary card above a list. */
export function DetailSkeleton() {
  return (
    <Column>
      <Skeleton>
        <Card>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock height={18} />
          <SkeletonBlock height={60} />
        </Card>
      </Skeleton>
      <RowsSkeleton />
    </Column>
  );
}
