import { useState } from 'react';
import { View } from 'react-native';

import type { FormDetail, FormField } from '@/api/generated/api.schemas';
import { ApiImage } from '@/components/ui';
import { createStylesHook, radii } from '@/theme';

import { getFormPagePath } from '../formPaths';

const EXCERPT_HEIGHT = 96;
// The words before a field usually say what it is for.
const LEADING_WIDTH_FRACTION = 0.55;

/** The part of the page around `field` at its printed size, since the sheet covers the page itself. */
export function FieldExcerpt({ detail, field }: { detail: FormDetail; field: FormField }) {
  const styles = useStyles();
  const [excerptWidth, setExcerptWidth] = useState(0);
  const page = detail.layout.pageSizes[field.pageNumber - 1] ?? { width: 0, height: 0 };
  const preferredLeft = field.left - excerptWidth * LEADING_WIDTH_FRACTION;
  const left = Math.max(Math.min(preferredLeft, page.width - excerptWidth), 0);
  const top = field.top - Math.max(EXCERPT_HEIGHT - field.height, EXCERPT_HEIGHT / 2) / 2;
  return (
    <View
      aria-hidden
      style={styles.excerpt}
      onLayout={({ nativeEvent }) => setExcerptWidth(nativeEvent.layout.width)}
    >
      <ApiImage
        path={getFormPagePath(detail.form, field.pageNumber)}
        contentFit="fill"
        style={{ position: 'absolute', left: -left, top: -top, ...page }}
      />
      <View
        style={[
          styles.highlight,
          {
            left: field.left - left - 2,
            top: field.top - top - 2,
            width: field.width + 4,
            height: field.height + 4,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  excerpt: {
    height: EXCERPT_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  highlight: { position: 'absolute', borderWidth: 2, borderRadius: 4, borderColor: colors.inkAccent },
}));
