"""The life cycle of an uploaded import: queued, processing, then completed or failed."""

from datetime import timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dormer.core.clock import get_now
from dormer.core.database import commit_session, db
from dormer.core.errors import ConflictError
from dormer.dnc.models import DncImport, DncImportStatus
from dormer.dnc.national_import import CountDropError, ImportOptions, import_registry_file
from dormer.dnc.registry_formats import RegistryFileError
from dormer.dnc.uploads import discard_upload, open_upload
from dormer.users.models import User

PROGRESS_INTERVAL = timedelta(seconds=0.5)
STALL_TIMEOUT = timedelta(minutes=5)
CONFIRMATION_TIMEOUT = timedelta(days=1)
MAX_ATTEMPT_COUNT = 3


def process_import(import_id: UUID) -> None:
    dnc_import = db.session.scalar(
        select(DncImport)
        .filter_by(id=import_id, status=DncImportStatus.QUEUED)
        .with_for_update(skip_locked=True)
    )
    if dnc_import is None:
        return
    dnc_import.status = DncImportStatus.PROCESSING
    dnc_import.attempt_count += 1
    commit_session()

    try:
        with open_upload(dnc_import) as file:
            totals = import_registry_file(
                file, _build_options(dnc_import), partial(_save_progress, dnc_import)
            )
    except CountDropError as error:
        _fail_import(dnc_import, str(error))
        dnc_import.needs_confirmation = True
    except RegistryFileError as error:
        _fail_import(dnc_import, str(error))
        discard_upload(dnc_import)
    else:
        dnc_import.status = DncImportStatus.COMPLETED
        dnc_import.progress_percent = 100
        dnc_import.phone_number_count = totals.phone_number_count
        dnc_import.area_code_count = totals.area_code_count
        discard_upload(dnc_import)


def confirm_import(dnc_import: DncImport) -> None:
    _require_pending_confirmation(dnc_import)
    dnc_import.confirmed_at = get_now()
    dnc_import.needs_confirmation = False
    dnc_import.failure_reason = None
    dnc_import.attempt_count = 0
    _queue_import(dnc_import)


def decline_import(dnc_import: DncImport) -> None:
    _require_pending_confirmation(dnc_import)
    discard_upload(dnc_import)


def recover_imports() -> list[UUID]:
    """Requeue imports whose worker died, expire unconfirmed ones, and return the IDs of all queued ones."""
    pending_imports = db.session.scalars(
        select(DncImport).where(DncImport.stored_part_count > 0).with_for_update(skip_locked=True)
    ).all()
    for dnc_import in pending_imports:
        idle_time = get_now() - dnc_import.updated_at
        is_stalled = dnc_import.status == DncImportStatus.PROCESSING and idle_time > STALL_TIMEOUT
        if is_stalled and dnc_import.attempt_count < MAX_ATTEMPT_COUNT:
            _queue_import(dnc_import)
        elif is_stalled:
            _fail_import(dnc_import, "The import was interrupted. Upload the file again.")
            discard_upload(dnc_import)
        elif dnc_import.needs_confirmation and idle_time > CONFIRMATION_TIMEOUT:
            discard_upload(dnc_import)
    return [dnc_import.id for dnc_import in pending_imports if dnc_import.status == DncImportStatus.QUEUED]


def _build_options(dnc_import: DncImport) -> ImportOptions:
    uploader = db.session.get_one(User, dnc_import.uploaded_by_id)
    return ImportOptions(
        brokerage_id=dnc_import.brokerage_id,
        actor_id=uploader.id,
        file_name=dnc_import.file_name,
        received_on=dnc_import.created_at.astimezone(ZoneInfo(uploader.office.timezone)).date(),
        allow_count_drop=dnc_import.confirmed_at is not None,
    )


def _save_progress(dnc_import: DncImport, progress_percent: int) -> None:
    """Commit the progress. `updated_at` doubles as the heartbeat that `recover_imports` reads."""
    if get_now() - dnc_import.updated_at >= PROGRESS_INTERVAL:
        dnc_import.progress_percent = progress_percent
        dnc_import.updated_at = get_now()
        commit_session()


def _queue_import(dnc_import: DncImport) -> None:
    dnc_import.status = DncImportStatus.QUEUED
    dnc_import.progress_percent = 0


def _fail_import(dnc_import: DncImport, failure_reason: str) -> None:
    dnc_import.status = DncImportStatus.FAILED
    dnc_import.failure_reason = failure_reason


def _require_pending_confirmation(dnc_import: DncImport) -> None:
    if not dnc_import.needs_confirmation:
        raise ConflictError("import_not_confirmable", f"dnc_import_id={dnc_import.id} needs no confirmation")
