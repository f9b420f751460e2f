"""An admin's changes to the form library."""

from collections.abc import Sequence

import pikepdf
from sqlalchemy import select

from dormer.brokerages.models import Brokerage
from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.core.errors import ApiError, ConflictError, InvalidFieldsError
from dormer.core.pagination import Page, PageQuery, paginate
from dormer.files.errors import FileRejectedError, FileRejection
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.service import delete_file_if_unreferenced, read_file, store_generated_file
from dormer.files.thread_pool import run_in_thread
from dormer.files.validation import validate_upload
from dormer.forms.applicability import FormApplicability, FormPurpose, is_overlapping
from dormer.forms.assignments import FieldAssignment, replace_assignment
from dormer.forms.coverage import list_enabling_obstacles, list_term_coverage
from dormer.forms.editions import find_superseding_edition, load_editions, recognize_edition
from dormer.forms.models import LibraryForm
from dormer.forms.pdf_fields import PreparedForm, prepare_form
from dormer.forms.previews import render_preview
from dormer.forms.schemas import FormSettingsInput
from dormer.forms.value_catalog import get_value_definitions
from dormer.users.models import User


def list_forms(admin: User, query: PageQuery) -> Page[LibraryForm]:
    statement = select(LibraryForm).filter_by(brokerage_id=admin.brokerage_id)
    return paginate(statement, [LibraryForm.title, LibraryForm.id], query.cursor)


def upload_form(admin: User, title: str, content: bytes) -> LibraryForm:
    return create_form(admin, title, run_in_thread(_prepare_upload, content))


def _prepare_upload(content: bytes) -> PreparedForm:
    upload = validate_upload(content)
    try:
        prepared = prepare_form(upload.content) if upload.mime_type == PDF_MIME_TYPE else None
    except pikepdf.PdfError as error:
        raise FileRejectedError(FileRejection.DAMAGED, "form fields cannot be read") from error
    if prepared is None or not prepared.layout.form_fields:
        raise ApiError(422, "form_not_fillable", f"file of mime_type={upload.mime_type} has no form fields")
    if edition_key := find_superseding_edition(prepared):
        explanation = f"This edition was replaced. Upload the {load_editions()[edition_key].title} instead."
        raise ApiError(
            422, "form_superseded", f"edition_key={edition_key} replaces it", {"file": explanation}
        )
    return prepared


def create_form(admin: User, title: str, prepared: PreparedForm) -> LibraryForm:
    edition_key = recognize_edition(prepared)
    edition = load_editions()[edition_key] if edition_key else None
    form = LibraryForm(
        brokerage_id=admin.brokerage_id,
        title=edition.title if edition else title,
        purpose=edition.purpose if edition else FormPurpose.ADDENDUM,
        edition_key=edition_key,
        file=store_generated_file(admin.brokerage_id, prepared.flattened_content, PDF_MIME_TYPE),
        preview_file=None,
    )
    form.layout = prepared.layout
    form.applicability = (
        edition.applicability if edition else FormApplicability(state_codes=[admin.office.state_code])
    )
    insert_record(form)
    _record_change(admin, form, "upload", "Added")
    return form


def update_settings(admin: User, form: LibraryForm, settings: FormSettingsInput) -> None:
    _lock_library(form)
    if settings.purpose != form.purpose:
        _change_purpose(form, settings.purpose)
    applicability = settings.applicability
    has_property_conditions = applicability != FormApplicability(state_codes=applicability.state_codes)
    if form.purpose == FormPurpose.BUYER_AGREEMENT and has_property_conditions:
        raise InvalidFieldsError({"applicability": "A buyer agreement can be limited only by state."})
    form.title = settings.title
    form.applicability = applicability
    if form.is_enabled:
        _require_no_competing_form(form)
    _record_change(admin, form, "update", "Changed the settings of")


def _change_purpose(form: LibraryForm, purpose: FormPurpose) -> None:
    _begin_map_change(form)
    value_names = get_value_definitions(purpose).keys()
    if any(assignment.value and assignment.value.name not in value_names for assignment in form.assignments):
        message = "Some blanks hold values that this kind of form doesn’t have. Clear those blanks first."
        raise InvalidFieldsError({"purpose": message})
    form.purpose = purpose


def assign_field(form: LibraryForm, assignment: FieldAssignment) -> None:
    _lock_library(form)
    _begin_map_change(form)
    form.assignments = replace_assignment(form.assignments, assignment, form.layout, form.purpose)


def set_printed_terms(admin: User, form: LibraryForm, term_keys: Sequence[str]) -> None:
    if not set(term_keys) <= {term.key for term in list_term_coverage(form) if term.can_be_printed}:
        raise InvalidFieldsError({"termKeys": "This term needs a blank of its own."})
    form.printed_term_keys = sorted(set(term_keys))
    _record_change(admin, form, "update", "Changed the printed terms of")


def create_preview(form: LibraryForm) -> None:
    _lock_library(form)
    content = run_in_thread(render_preview, form.mapped_form, read_file(form.file), form.layout)
    _replace_preview(form, store_generated_file(form.brokerage_id, content, PDF_MIME_TYPE))


def set_enabled(admin: User, form: LibraryForm, is_enabled: bool) -> None:
    _lock_library(form)
    if is_enabled:
        if obstacles := list_enabling_obstacles(form):
            raise InvalidFieldsError({"isEnabled": obstacles[0]})
        _require_no_competing_form(form)
    form.is_enabled = is_enabled
    _record_change(
        admin, form, "enable" if is_enabled else "disable", "Turned on" if is_enabled else "Turned off"
    )


def delete_form(admin: User, form: LibraryForm) -> None:
    """Documents that were generated from the form are files of their own, and stay."""
    _replace_preview(form, None)
    db.session.delete(form)
    delete_file_if_unreferenced(form.file)
    _record_change(admin, form, "delete", "Deleted")


def _lock_library(form: LibraryForm) -> None:
    """Serialize changes within a brokerage, so that two admins cannot enable competing forms."""
    db.session.execute(select(Brokerage.id).filter_by(id=form.brokerage_id).with_for_update(key_share=True))
    db.session.refresh(form)


def _begin_map_change(form: LibraryForm) -> None:
    if form.has_ready_map:
        raise ConflictError("form_map_read_only", f"form_id={form.id} has edition_key={form.edition_key}")
    if form.is_enabled:
        raise ConflictError("form_enabled", f"form_id={form.id} must be disabled before its map changes")
    _replace_preview(form, None)


def _replace_preview(form: LibraryForm, preview_file: StoredFile | None) -> None:
    previous_file, form.preview_file = form.preview_file, preview_file
    if previous_file:
        delete_file_if_unreferenced(previous_file)


def _require_no_competing_form(form: LibraryForm) -> None:
    """Addenda compete only with another copy of the same edition."""
    if form.purpose == FormPurpose.ADDENDUM and not form.has_ready_map:
        return
    statement = select(LibraryForm).filter_by(
        brokerage_id=form.brokerage_id, purpose=form.purpose, is_enabled=True
    )
    if form.purpose == FormPurpose.ADDENDUM:
        statement = statement.filter_by(edition_key=form.edition_key)
    for other in db.session.scalars(statement.where(LibraryForm.id != form.id)):
        if is_overlapping(form.applicability, other.applicability):
            message = (
                f"{other.title} already applies to some of the same deals. Turn it off or narrow either one."
            )
            raise InvalidFieldsError({"applicability": message})


def _record_change(admin: User, form: LibraryForm, verb: str, summary_verb: str) -> None:
    summary = f"{summary_verb} the form {form.title}"
    record_audit_event(admin.brokerage_id, admin.id, f"forms.{verb}", summary, form_id=str(form.id))
