import FileText from 'lucide-react-native/icons/file-text';

import type { AmendmentDetail } from '@/api/generated/api.schemas';
import { Banner, IconTile, ListGroup, ListRow } from '@/components/ui';
import { openFile } from '@/features/files';
import { formatCount } from '@/lib/text';

export function AmendmentFileRow({ amendment }: { amendment: AmendmentDetail }) {
  const { id, title, pdfStatus, fileId, mimeType, pageCount } = amendment;
  if (fileId === null || mimeType === null || pageCount === null) {
    return pdfStatus === 'failed' ? (
      <Banner tone="negative" title="The PDF couldn’t be made" message="Revise the amendment to try again." />
    ) : (
      <Banner tone="accent" icon={FileText} title="Writing the PDF…" />
    );
  }
  return (
    <ListGroup>
      <ListRow
        title="View and share"
        subtitle={formatCount(pageCount, 'page')}
        leading={<IconTile icon={FileText} />}
        onPress={() => openFile({ title, recordPath: `/amendments/${id}`, id: fileId, mimeType, pageCount })}
      />
    </ListGroup>
  );
}
