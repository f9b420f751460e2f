import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { OfferDocumentRow } from '@/api/generated/api.schemas';
import { ActionSheet, Button, ListGroup, Section } from '@/components/ui';
import { FileUploadSheet } from '@/features/files';

import { useWriter } from '../../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../../errorMessages';
import { DocumentRow } from '../DocumentRow';
import { MlsBanner } from '../ListingCard';
import { OfferFormQuestions } from '../OfferFormQuestions';
import { StepQuestion } from '../StepParts';

const DOCUMENT_KINDS = [
  { kind: 'pre_approval', label: 'Pre-approval letter', icon: BadgeCheck },
  { kind: 'proof_of_funds', label: 'Proof of funds', icon: Landmark },
  { kind: 'other', label: 'Something else', icon: FileText },
];

export function DocumentsStep() {
  const { documents } = useWriter().draft;
  return (
    <>
      <MlsBanner />
      <StepQuestion
        question="What goes with the offer?"
        detail={
          documents.length === 0
            ? 'Nothing is required for this home. A pre-approval letter makes an offer stronger.'
            : undefined
        }
      />
      <OfferFormQuestions />
      <DocumentSection title="Required" documents={documents.filter(({ isRequired }) => isRequired)} />
      <DocumentSection title="Optional" documents={documents.filter(({ isRequired }) => !isRequired)} />
      <AddDocumentButton />
    </>
  );
}

function DocumentSection({ title, documents }: { title: string; documents: OfferDocumentRow[] }) {
  if (documents.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </ListGroup>
    </Section>
  );
}

function AddDocumentButton() {
  const { draft, editor } = useWriter();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const [documentKind, setDocumentKind] = useState<(typeof DOCUMENT_KINDS)[number] | null>(null);
  const isNamedByAgent = documentKind?.kind === 'other';
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label="Add a document"
        onPress={() => setIsChoosingKind(true)}
      />
      {isChoosingKind && (
        <ActionSheet
          title="Add a document"
          actions={DOCUMENT_KINDS.map((option) => ({ ...option, onPress: () => setDocumentKind(option) }))}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
      {documentKind && (
        <FileUploadSheet
          title={isNamedByAgent ? 'Add a document' : documentKind.label}
          asksForName={isNamedByAgent}
          buildTarget={(name) => {
            const title = encodeURIComponent(isNamedByAgent ? name : documentKind.label);
            return { path: `/offers/${draft.id}/documents?kind=${documentKind.kind}&title=${title}` };
          }}
          errorMessages={WRITER_ERROR_MESSAGES}
          onUploaded={() => editor.refresh()}
          onClose={() => setDocumentKind(null)}
        />
      )}
    </>
  );
}
