import { getErrorMessage } from '@/api/errors';
import type { DncEntryImportResult } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui';
import { formatCount, joinWithAnd } from '@/lib/text';

import { ProgressCard } from './ProgressCard';
import type { ListUpload } from '../hooks/useListUpload';

const MAX_LISTED_ROW_COUNT = 20;

function describeSkippedRows({ alreadyListedCount, invalidRowNumbers }: DncEntryImportResult): string {
  const rows = invalidRowNumbers.slice(0, MAX_LISTED_ROW_COUNT).map(String);
  const unlistedRowCount = invalidRowNumbers.length - rows.length;
  if (unlistedRowCount > 0) rows.push(`${unlistedRowCount} more`);
  const sentences = [
    alreadyListedCount > 0 && `${formatCount(alreadyListedCount, 'was', 'were')} already on the list.`,
    rows.length > 0 &&
      `Fix the number in ${rows.length === 1 ? 'row' : 'rows'} ${joinWithAnd(rows)}, then import the file again.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function EntryImportStatus({ upload }: { upload: ListUpload<DncEntryImportResult> }) {
  const { progress, error, data: result } = upload;
  if (progress) return <ProgressCard label="Importing" {...progress} />;
  if (error) return <Banner tone="negative" title="Nothing was imported" message={getErrorMessage(error)} />;
  if (!result) return null;
  return (
    <Banner
      tone={result.invalidRowNumbers.length > 0 ? 'warning' : 'positive'}
      title={`Added ${formatCount(result.addedCount, 'number')}`}
      message={describeSkippedRows(result)}
    />
  );
}
