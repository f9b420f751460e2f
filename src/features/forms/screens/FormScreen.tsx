import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import type { FormDetail } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  FigureTiles,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  StackHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { FormBoundary } from '../components/FormBoundary';
import { describeApplicability, describeStatus, PURPOSE_LABELS } from '../formTexts';
import { useRouteFormQuery } from '../hooks/formQueries';
import { useDeleteForm, useEnablingMutation, usePreviewMutation } from '../hooks/useFormActions';

export function FormScreen() {
  return <FormBoundary title="Form">{(detail) => <FormOverview detail={detail} />}</FormBoundary>;
}

function FormOverview({ detail }: { detail: FormDetail }) {
  const { form, layout, assignments, questionCount, enablingObstacles } = detail;
  const { refetch } = useRouteFormQuery();
  const preview = usePreviewMutation(form);
  const enabling = useEnablingMutation(form);
  const deleteForm = useDeleteForm(form);
  const fieldCount = layout.formFields.length;
  const isBlocked = !form.isEnabled && enablingObstacles.length > 0;

  return (
    <Screen
      header={
        <StackHeader
          title="Form"
          action={<IconButton icon={Trash} label="Delete form" onPress={deleteForm} />}
        />
      }
      onRefresh={refetch}
      offlineMessage="Changing a form needs a connection."
      footer={
        <Row>
          <Button
            fill
            variant={isBlocked ? 'primary' : 'secondary'}
            icon={Eye}
            label="Preview"
            isLoading={preview.isPending}
            onPress={() => preview.mutate()}
          />
          <Button
            fill
            variant={form.isEnabled || isBlocked ? 'secondary' : 'primary'}
            label={form.isEnabled ? 'Turn off' : 'Turn on'}
            disabled={isBlocked}
            isLoading={enabling.isPending}
            onPress={() => enabling.mutate(!form.isEnabled)}
          />
        </Row>
      }
    >
      <Text variant="heading" role="heading">
        {form.title}
      </Text>
      <SummaryCard label={form.isEnabled ? 'In use' : 'Not in use'} sentence={describeStatus(detail)}>
        <FigureTiles
          figures={[
            form.hasReadyMap
              ? { value: String(form.file.pageCount), label: form.file.pageCount === 1 ? 'Page' : 'Pages' }
              : { value: `${assignments.length} of ${fieldCount}`, label: 'Blanks mapped' },
            { value: String(questionCount), label: questionCount === 1 ? 'Question' : 'Questions' },
          ]}
        />
      </SummaryCard>
      {isBlocked && (
        <Banner tone="warning" title="Before you turn it on" message={enablingObstacles.join('\n')} />
      )}
      <SetupRows detail={detail} />
    </Screen>
  );
}

function SetupRows({ detail: { form, terms, questionCount } }: { detail: FormDetail }) {
  const statedTermCount = terms.filter((term) => term.hasField || term.isPrinted).length;
  const path = `/admin/forms/${form.id}` as const;
  return (
    <ListGroup>
      <ListRow
        title="When it applies"
        subtitle={joinFacts(PURPOSE_LABELS[form.purpose], describeApplicability(form))}
        leading={<IconTile icon={MapPin} />}
        onPress={() => router.push(`${path}/settings`)}
      />
      {!form.hasReadyMap && (
        <ListRow
          title="Blanks"
          subtitle="Choose what goes in each one"
          leading={<IconTile icon={TextCursorInput} />}
          onPress={() => router.push(`${path}/blanks`)}
        />
      )}
      {!form.hasReadyMap && (
        <ListRow
          title="Terms it can state"
          subtitle={`${statedTermCount} of ${terms.length}`}
          leading={<IconTile icon={ListChecks} />}
          onPress={() => router.push(`${path}/terms`)}
        />
      )}
      {questionCount > 0 && (
        <ListRow
          title="Default answers"
          subtitle="What each office usually writes"
          leading={<IconTile icon={MessageSquareText} />}
          onPress={() => router.push(`${path}/answers`)}
        />
      )}
    </ListGroup>
  );
}
