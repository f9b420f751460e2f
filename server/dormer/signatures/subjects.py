"""The records that can be signed. Each one's domain describes it in a `*signature_subject` module."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from dormer.core.database import db
from dormer.core.errors import NotFoundError
from dormer.files.models import StoredFile
from dormer.files.signer_positions import SignerPosition, SignerRole
from dormer.signatures.models import SignatureRequest, SubjectType
from dormer.transactions.models import Transaction
from dormer.users.models import User


@dataclass(frozen=True, kw_only=True)
class SubjectSigner:
    role: SignerRole
    # 0-based among the signers of the role, as in `SignerPosition`.
    index: int
    name: str
    email: str | None
    # The record does not count as signed without this person.
    is_required: bool


@dataclass(frozen=True, kw_only=True)
class SignatureSubject:
    title: str
    # The current, unsigned version. None while there is no PDF.
    file: StoredFile | None
    # Where the signed PDF is filed.
    transaction: Transaction | None
    signers: Sequence[SubjectSigner]
    positions: Sequence[SignerPosition]
    # The app route that notifications open.
    link_path: str
    # Why nobody may sign now, in the agent's words: "This offer has expired."
    unavailable_reason: str | None = None
    # Why `file` itself cannot be signed, although a copy signed elsewhere can be uploaded.
    upload_only_reason: str | None = None


# Takes the caller and the record's ID, and raises `NotFoundError` for a record that the caller may not see.
SubjectLoader = Callable[[User, UUID], SignatureSubject]
# Takes the record's ID, the signed file and the time of the last signature.
SignedHandler = Callable[[UUID, StoredFile, datetime], None]
# Takes the caller and the record's ID, and acquires the lock that changes to the record hold.
SubjectLocker = Callable[[User, UUID], None]

_loaders: dict[SubjectType, SubjectLoader] = {}
_signed_handlers: dict[SubjectType, SignedHandler] = {}
_lockers: dict[SubjectType, SubjectLocker] = {}


def register_subject_type(
    subject_type: SubjectType,
    load_subject: SubjectLoader,
    on_signed: SignedHandler | None = None,
    lock_subject: SubjectLocker | None = None,
) -> None:
    _loaders[subject_type] = load_subject
    if on_signed:
        _signed_handlers[subject_type] = on_signed
    if lock_subject:
        _lockers[subject_type] = lock_subject


def get_visible_subject(
    user: User, subject_type: SubjectType, subject_id: UUID, *, lock: bool = False
) -> SignatureSubject:
    """`lock` keeps the record's file current until commit. Acquire it before any lock on a request."""
    if subject_type not in _loaders:
        raise NotFoundError(f"subject_type={subject_type} is not registered")
    if lock and subject_type in _lockers:
        _lockers[subject_type](user, subject_id)
    return _loaders[subject_type](user, subject_id)


def get_requester(signature_request: SignatureRequest) -> User:
    return db.session.get_one(User, signature_request.requester_id)


def find_current_subject(
    signature_request: SignatureRequest, *, lock: bool = False
) -> SignatureSubject | None:
    """Return the request's subject, or None if it was deleted or its file was replaced."""
    requester = get_requester(signature_request)
    try:
        subject = get_visible_subject(
            requester, signature_request.subject_type, signature_request.subject_id, lock=lock
        )
    except NotFoundError:
        return None
    return subject if is_request_current(signature_request, subject) else None


def is_request_current(signature_request: SignatureRequest, subject: SignatureSubject) -> bool:
    return subject.file is not None and subject.file.id == signature_request.source_file_id


def notify_subject_signed(
    signature_request: SignatureRequest, signed_file: StoredFile, signed_at: datetime
) -> None:
    if on_signed := _signed_handlers.get(signature_request.subject_type):
        on_signed(signature_request.subject_id, signed_file, signed_at)
