import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { Button, showSuccess } from '@/components/ui';
import { FileUploadSheet } from '@/features/files';

import { useOfferUpdate } from '../hooks/useOfferActions';
import { OFFER_ERROR_MESSAGES } from '../offerText';
import { getVersionPath } from '../offerVersions';

const UPLOADS = {
  counter: { label: 'Add the counter’s PDF', pathSegment: 'counter-file', successMessage: 'PDF added' },
  executedCopy: {
    label: 'Add the signed copy',
    pathSegment: 'executed-copy',
    successMessage: 'Signed copy added',
  },
};

interface VersionUploadProps {
  version: OfferVersionDetail;
  kind: keyof typeof UPLOADS;
}

export function VersionUploadSheet({ version, kind, onClose }: VersionUploadProps & { onClose: () => void }) {
  const updateOffer = useOfferUpdate();
  const { label, pathSegment, successMessage } = UPLOADS[kind];
  return (
    <FileUploadSheet<OfferDetail>
      title={label}
      buildTarget={() => ({ path: `${getVersionPath(version)}/${pathSegment}` })}
      errorMessages={OFFER_ERROR_MESSAGES}
      onUploaded={(offer) => {
        updateOffer(offer);
        showSuccess(successMessage);
      }}
      onClose={onClose}
    />
  );
}

export function VersionUploadButton(props: VersionUploadProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={Upload}
        label={UPLOADS[props.kind].label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VersionUploadSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
