import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Share from 'lucide-react-native/icons/share';
import { z } from 'zod';

import { EmptyState, IconButton, Screen, StackHeader } from '@/components/ui';

import { PageList } from '../components/PageList';
import { describeFile, PDF_MIME_TYPE } from '../fileTexts';
import { useFileSharing } from '../hooks/useFileSharing';

const routeParamsSchema = z.object({
  title: z.string(),
  // A link can set this, and requests to it carry the access token, so it has to be a path on the API.
  recordPath: z.string().regex(/^(\/[\w-]+)+$/),
  pageCount: z.coerce.number().int().min(1).max(5000),
  mimeType: z.string(),
  version: z.string(),
});

interface ViewedFile {
  title: string;
  /** The API path under which `/content` and `/pages/<number>` are served. */
  recordPath: string;
  pageCount: number;
  mimeType?: string;
  /** The stored file's ID. With it, pages that were opened once stay readable offline. */
  id?: string;
}

/** Opens the viewer: `openFile({ title, recordPath, ...record.file })`. */
export function openFile({ title, recordPath, pageCount, mimeType = PDF_MIME_TYPE, id }: ViewedFile): void {
  const params = { title, recordPath, pageCount, mimeType, version: id ?? randomUUID() };
  router.push({ pathname: '/files/view', params });
}

export function FileViewerScreen() {
  const file = routeParamsSchema.safeParse(useLocalSearchParams()).data;
  const sharing = useFileSharing();

  if (!file) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState icon={FileQuestionMark} title="This link doesn’t open a document" />
      </Screen>
    );
  }

  const { title, recordPath, pageCount, mimeType, version } = file;
  const shareButton = (
    <IconButton
      icon={Share}
      label="Share"
      disabled={sharing.isPending}
      onPress={() => sharing.mutate({ path: `${recordPath}/content`, title, mimeType })}
    />
  );
  return (
    <Screen
      scrolls={false}
      header={<StackHeader title={title} subtitle={describeFile(file)} action={shareButton} />}
    >
      <PageList
        reachesScreenBottom
        pageCount={pageCount}
        getPagePath={(pageNumber) =>
          `${recordPath}/pages/${pageNumber}?version=${encodeURIComponent(version)}`
        }
      />
    </Screen>
  );
}
