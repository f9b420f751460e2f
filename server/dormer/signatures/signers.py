"""Checks the signers and positions that an agent chose against the record to be signed."""

from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.files.models import StoredFile
from dormer.files.signer_positions import PositionKind, SignerPosition, serialize_positions
from dormer.signatures.models import Signer, SigningMethod
from dormer.signatures.schemas import SignatureRequestInput, SignerInput
from dormer.signatures.subjects import SignatureSubject

# Rounding on the phone can put a box's edge this far beyond the page's.
EDGE_TOLERANCE = 0.001


def build_signers(
    subject: SignatureSubject, source_file: StoredFile, request_input: SignatureRequestInput
) -> list[Signer]:
    """Return unsaved signers. Positions of people who are not asked to sign stay empty."""
    _check_signer_choice(subject, request_input.signers)
    if not all(_is_on_page(position, source_file) for position in request_input.added_positions):
        raise InvalidFieldsError({"addedPositions": "Keep every signature on a page of the document."})

    signers = []
    for sort_order, signer_input in enumerate(request_input.signers):
        positions = [
            position
            for position in [*subject.positions, *request_input.added_positions]
            if (position.signer_role, position.signer_index) == (signer_input.role, signer_input.index)
        ]
        if all(position.kind == PositionKind.DATE for position in positions):
            raise InvalidFieldsError({"addedPositions": f"Add a place for {signer_input.name} to sign."})
        if signer_input.method == SigningMethod.LINK and not signer_input.email:
            raise InvalidFieldsError({f"signers.{sort_order}.email": "Enter an email address for the link."})
        signer = Signer(
            brokerage_id=source_file.brokerage_id,
            sort_order=sort_order,
            role=signer_input.role,
            name=signer_input.name,
            email=signer_input.email,
            method=signer_input.method,
            position_values=serialize_positions(positions),
        )
        signers.append(signer)
    return signers


def _check_signer_choice(subject: SignatureSubject, signer_inputs: list[SignerInput]) -> None:
    chosen_signers = {(signer.role, signer.index, signer.name) for signer in signer_inputs}
    if len(chosen_signers) < len(signer_inputs):
        raise InvalidFieldsError({"signers": "Choose each person once."})
    if not chosen_signers <= {(signer.role, signer.index, signer.name.strip()) for signer in subject.signers}:
        raise ConflictError("signature_subject_changed", "signers differ from the subject's signers")
    for signer in subject.signers:
        if signer.is_required and (signer.role, signer.index, signer.name.strip()) not in chosen_signers:
            raise InvalidFieldsError({"signers": f"{signer.name} has to sign too."})


def _is_on_page(position: SignerPosition, source_file: StoredFile) -> bool:
    return (
        position.page_number <= source_file.page_count
        and min(position.width, position.height) > 0
        and max(position.left + position.width, position.top + position.height) <= 1 + EDGE_TOLERANCE
    )
