import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import type { FormDetail } from '@/api/generated/api.schemas';
import { Banner, Button, Row, Screen, StackHeader } from '@/components/ui';
import { PageList } from '@/features/files';

import { findNextUnassignedField } from '../assignments';
import { AssignmentSheet } from '../components/AssignmentSheet';
import { FieldOverlay } from '../components/FieldOverlay';
import { FormBoundary } from '../components/FormBoundary';
import { getFormPagePath } from '../formPaths';
import { useEnablingMutation, usePreviewMutation } from '../hooks/useFormActions';

const TITLE = 'Blanks';

export function FormMapperScreen() {
  return <FormBoundary title={TITLE}>{(detail) => <FormMapper detail={detail} />}</FormBoundary>;
}

function FormMapper({ detail }: { detail: FormDetail }) {
  const { form, layout, assignments } = detail;
  const preview = usePreviewMutation(form);
  const enabling = useEnablingMutation(form);
  const [selectedFieldId, setSelectedFieldId] = useState<string>();
  const selectedField = layout.formFields.find(({ id }) => id === selectedFieldId);
  const firstUnassignedField = findNextUnassignedField(detail);

  const footer = form.isEnabled ? (
    <Banner
      title="This form is in use"
      message="Turn it off to change its blanks."
      action={{ label: 'Turn off', isLoading: enabling.isPending, onPress: () => enabling.mutate(false) }}
    />
  ) : (
    <Row>
      <Button
        fill
        variant={firstUnassignedField ? 'secondary' : 'primary'}
        icon={Eye}
        label="Preview"
        isLoading={preview.isPending}
        onPress={() => preview.mutate()}
      />
      {firstUnassignedField && (
        <Button fill label="Next blank" onPress={() => setSelectedFieldId(firstUnassignedField.id)} />
      )}
    </Row>
  );
  return (
    <Screen
      scrolls={false}
      header={
        <StackHeader title={TITLE} subtitle={`${assignments.length} of ${layout.formFields.length} mapped`} />
      }
      footer={footer}
    >
      <PageList
        pageCount={form.file.pageCount}
        getPagePath={(pageNumber) => getFormPagePath(form, pageNumber)}
        renderOverlay={(pageNumber, size) => (
          <FieldOverlay
            detail={detail}
            pageNumber={pageNumber}
            size={size}
            onSelect={form.isEnabled ? undefined : setSelectedFieldId}
          />
        )}
      />
      {selectedField && (
        <AssignmentSheet detail={detail} field={selectedField} onSelect={setSelectedFieldId} />
      )}
    </Screen>
  );
}
