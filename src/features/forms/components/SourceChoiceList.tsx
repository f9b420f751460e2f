import { useState } from 'react';
import { View } from 'react-native';

import { Column, ListRow, SearchInput, Text } from '@/components/ui';

import type { FieldSource, SourceChoice } from '../assignments';

interface SourceChoiceListProps {
  choices: SourceChoice[];
  searchLabel?: string;
  emptyText?: string;
  onChoose: (source: FieldSource) => void;
}

export function SourceChoiceList({ choices, searchLabel, emptyText, onChoose }: SourceChoiceListProps) {
  const [searchText, setSearchText] = useState('');
  const searchWords = searchText.toLowerCase().split(/[\s'’]+/);
  const matches = choices.filter(({ title }) =>
    searchWords.every((word) => title.toLowerCase().includes(word)),
  );
  return (
    <Column gap="xs">
      {searchLabel ? <SearchInput label={searchLabel} value={searchText} onChange={setSearchText} /> : null}
      <View>
        {matches.map(({ title, subtitle, source }) => (
          <ListRow
            key={JSON.stringify(source)}
            title={title}
            subtitle={subtitle}
            trailing={null}
            onPress={() => onChoose(source)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text color="foregroundMuted">{emptyText}</Text>}
    </Column>
  );
}
