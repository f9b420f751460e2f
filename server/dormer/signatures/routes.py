from collections.abc import Sequence
from uuid import UUID

from flask import Response, request

from dormer.core.api import ApiBlueprint
from dormer.core.errors import NotFoundError
from dormer.files.responses import send_file_content, send_page_image
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.signatures import answers, service
from dormer.signatures.access import get_visible_request, get_visible_signer
from dormer.signatures.messages import get_signed_name
from dormer.signatures.models import SignatureRequest
from dormer.signatures.schemas import (
    DeclineSigningInput,
    SignatureInput,
    SignatureRequestInput,
    SignatureRequestListSchema,
    SignatureRequestSchema,
    SigningLinkInput,
    SigningStateSchema,
    SubjectQuery,
    SubjectVersionQuery,
)
from dormer.signatures.subjects import get_visible_subject
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("signatures", __name__)


@blueprint.get("/signature-subject")
@blueprint.query(SubjectQuery)
@blueprint.returns(SigningStateSchema)
def get_signing_state(query: SubjectQuery) -> service.SigningState:
    """Describe a record that can be signed, with the latest request for its current file."""
    return service.get_signing_state(get_current_user(), query)


@blueprint.get("/signature-subject/pages/<int:page_number>")
@blueprint.query(SubjectVersionQuery)
@blueprint.returns_file("image/jpeg")
def get_signature_subject_page(query: SubjectVersionQuery, page_number: int) -> Response:
    subject = get_visible_subject(get_current_user(), query.subject_type, query.subject_id)
    if subject.file is None or subject.file.id != query.file_id:
        raise NotFoundError(f"file_id={query.file_id} is not the current file")
    return send_page_image(subject.file, page_number)


@blueprint.post("/signature-subject/signed-copy")
@blueprint.query(SubjectVersionQuery)
@blueprint.files(FileUploadSchema)
@blueprint.returns(SignatureRequestSchema, 201)
def upload_signed_copy(query: SubjectVersionQuery, upload: FileUpload) -> SignatureRequest:
    return service.upload_signed_copy(get_current_user(), query, upload["file"])


@blueprint.get("/transactions/<uuid:transaction_id>/signature-requests")
@blueprint.returns(SignatureRequestListSchema)
def list_transaction_signature_requests(transaction_id: UUID) -> dict[str, Sequence[SignatureRequest]]:
    """List the latest request of each record on the transaction."""
    return {
        "items": service.list_latest_requests(get_visible_transaction(get_current_user(), transaction_id))
    }


@blueprint.post("/signature-requests")
@blueprint.body(SignatureRequestInput)
@blueprint.returns(SignatureRequestSchema, 201)
def create_signature_request(request_input: SignatureRequestInput) -> SignatureRequest:
    return service.create_signature_request(get_current_user(), request_input)


@blueprint.get("/signature-requests/<uuid:signature_request_id>")
@blueprint.returns(SignatureRequestSchema)
def get_signature_request(signature_request_id: UUID) -> SignatureRequest:
    return get_visible_request(get_current_user(), signature_request_id)


@blueprint.post("/signature-requests/<uuid:signature_request_id>/void")
@blueprint.returns(SignatureRequestSchema)
def void_signature_request(signature_request_id: UUID) -> SignatureRequest:
    user = get_current_user()
    return service.void_request(user, get_visible_request(user, signature_request_id).id)


@blueprint.get("/signature-requests/<uuid:signature_request_id>/content")
@blueprint.returns_file()
def get_signature_request_content(signature_request_id: UUID) -> Response:
    signature_request = get_visible_request(get_current_user(), signature_request_id)
    name = get_signed_name(signature_request) if signature_request.signed_file else signature_request.title
    return send_file_content(signature_request.file, name)


@blueprint.get("/signature-requests/<uuid:signature_request_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_signature_request_page(signature_request_id: UUID, page_number: int) -> Response:
    return send_page_image(get_visible_request(get_current_user(), signature_request_id).file, page_number)


@blueprint.post("/signers/<uuid:signer_id>/link")
@blueprint.body(SigningLinkInput)
@blueprint.returns(SignatureRequestSchema)
def send_signer_link(link_input: SigningLinkInput, signer_id: UUID) -> SignatureRequest:
    """Email the signer's link, for the first time or as a reminder."""
    user = get_current_user()
    return answers.remind_signer(user, get_visible_signer(user, signer_id), link_input.email)


@blueprint.post("/signers/<uuid:signer_id>/signature")
@blueprint.body(SignatureInput)
@blueprint.returns(SignatureRequestSchema)
def sign_in_person(signature_input: SignatureInput, signer_id: UUID) -> SignatureRequest:
    user = get_current_user()
    origin = answers.AnswerOrigin(ip_address=request.remote_addr, host=user)
    return answers.record_signature(get_visible_signer(user, signer_id), signature_input, origin)


@blueprint.post("/signers/<uuid:signer_id>/decline")
@blueprint.body(DeclineSigningInput)
@blueprint.returns(SignatureRequestSchema)
def decline_in_person(decline_input: DeclineSigningInput, signer_id: UUID) -> SignatureRequest:
    user = get_current_user()
    origin = answers.AnswerOrigin(ip_address=request.remote_addr, host=user)
    return answers.record_decline(get_visible_signer(user, signer_id), decline_input.reason, origin)
