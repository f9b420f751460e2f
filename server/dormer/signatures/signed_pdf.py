"""The signed PDF: the document with every signer's marks, then a certificate."""

from zoneinfo import ZoneInfo

from dormer.files.pdf_rendering import render_pdf
from dormer.files.pdfs import merge_pdfs
from dormer.files.service import read_file_as_pdf
from dormer.files.signer_positions import PositionKind
from dormer.signatures.consent import CONSENT_DETAILS, CONSENT_STATEMENT
from dormer.signatures.marks import Mark, parse_mark
from dormer.signatures.models import SignatureRequest, Signer
from dormer.signatures.stamping import Stamp, stamp_pdf
from dormer.signatures.subjects import get_requester


def build_signed_pdf(signature_request: SignatureRequest) -> bytes:
    """CPU-heavy: call it in the worker."""
    stamps = [
        stamp
        for signer in signature_request.signers
        for stamp in _list_stamps(signer, signature_request.timezone)
    ]
    certificate = render_pdf(
        "signatures/certificate.html",
        signature_request=signature_request,
        requester=get_requester(signature_request),
        consent_text=f"{CONSENT_STATEMENT} {CONSENT_DETAILS}",
    )
    stamped_content = stamp_pdf(read_file_as_pdf(signature_request.source_file), stamps)
    return merge_pdfs([stamped_content, certificate.content])


def _list_stamps(signer: Signer, timezone: str) -> list[Stamp]:
    if signer.answered_at is None:
        raise ValueError(f"signer_id={signer.id} has not signed")
    marks = {
        PositionKind.SIGNATURE: parse_mark(signer.signature_mark),
        PositionKind.INITIALS: parse_mark(signer.initials_mark),
        PositionKind.DATE: Mark(text=f"{signer.answered_at.astimezone(ZoneInfo(timezone)):%m/%d/%Y}"),
    }
    return [Stamp(position, mark) for position in signer.positions if (mark := marks[position.kind])]
