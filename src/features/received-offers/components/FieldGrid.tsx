import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui';

const MIN_FIELD_WIDTH = 136;

/** Short fields two to a line, or one when the text is large. */
export function FieldGrid({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View
            key={field.key}
            style={{ flexGrow: 1, flexBasis: '40%', minWidth: MIN_FIELD_WIDTH * fontScale }}
          >
            {field}
          </View>
        ))}
    </Row>
  );
}
