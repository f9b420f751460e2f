"""Searches are POST requests, because phone numbers never appear in URLs."""

from uuid import UUID

from flask import Response
from werkzeug.datastructures import FileStorage

from dormer.core.api import ApiBlueprint, limit_upload_size
from dormer.core.background import enqueue_after_commit
from dormer.core.csv_export import CSV_MIME_TYPE, send_csv
from dormer.core.errors import InvalidFieldsError
from dormer.core.pagination import Page, PageQuery
from dormer.dnc import exports, import_jobs, inquiries, internal_list, subscription
from dormer.dnc.access import get_visible_entry, get_visible_import
from dormer.dnc.internal_import import import_internal_list
from dormer.dnc.models import DncEntry, DncImport, DncInquiry
from dormer.dnc.schemas import (
    DncCheckInput,
    DncCheckSchema,
    DncEntryImportResult,
    DncEntryInput,
    DncEntrySchema,
    DncEntrySearch,
    DncImportSchema,
    DncInquiryFilter,
    DncInquirySchema,
    DncInquirySearch,
    DncNationalListSchema,
    DncSubscriptionInput,
)
from dormer.dnc.tasks import run_dnc_import
from dormer.dnc.uploads import MAX_UPLOAD_BYTES, store_upload
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.users.access import STAFF_ROLES, get_current_user, require_role

blueprint = ApiBlueprint("dnc", __name__, url_prefix="/dnc")


@blueprint.post("/checks")
@blueprint.body(DncCheckInput)
@blueprint.returns(DncCheckSchema)
def create_dnc_check(check_input: DncCheckInput) -> inquiries.DncCheck:
    return inquiries.check_phone_number(get_current_user(), check_input.phone)


@blueprint.get("/inquiries")
@blueprint.query(PageQuery)
@blueprint.returns_page(DncInquirySchema)
def list_own_dnc_inquiries(query: PageQuery) -> Page[DncInquiry]:
    return inquiries.list_own_inquiries(get_current_user(), query.cursor)


@blueprint.post("/inquiries/search")
@require_role(*STAFF_ROLES)
@blueprint.body(DncInquirySearch)
@blueprint.returns_page(DncInquirySchema)
def search_dnc_inquiries(search: DncInquirySearch) -> Page[DncInquiry]:
    return inquiries.search_inquiries(get_current_user(), search)


@blueprint.get("/inquiries/export")
@require_role(*STAFF_ROLES)
@blueprint.query(DncInquiryFilter)
@blueprint.returns_file(CSV_MIME_TYPE)
def export_dnc_inquiries(inquiry_filter: DncInquiryFilter) -> Response:
    rows = exports.list_inquiry_rows(get_current_user(), inquiry_filter)
    return send_csv("Do Not Call checks.csv", exports.INQUIRY_HEADER, rows)


@blueprint.post("/entries")
@blueprint.body(DncEntryInput)
@blueprint.returns(DncEntrySchema, 201)
def create_dnc_entry(entry_input: DncEntryInput) -> DncEntry:
    return internal_list.create_internal_entry(get_current_user(), entry_input)


@blueprint.post("/entries/search")
@require_role(*STAFF_ROLES)
@blueprint.body(DncEntrySearch)
@blueprint.returns_page(DncEntrySchema)
def search_dnc_entries(search: DncEntrySearch) -> Page[DncEntry]:
    return internal_list.search_internal_entries(get_current_user().brokerage_id, search)


@blueprint.post("/entries/import")
@require_role(*STAFF_ROLES)
@blueprint.files(FileUploadSchema)
@blueprint.returns(DncEntryImportResult)
def import_dnc_entries(upload: FileUpload) -> DncEntryImportResult:
    return import_internal_list(get_current_user(), _get_single_file(upload).read())


@blueprint.get("/entries/export")
@require_role(*STAFF_ROLES)
@blueprint.returns_file(CSV_MIME_TYPE)
def export_dnc_entries() -> Response:
    rows = exports.list_entry_rows(get_current_user())
    return send_csv("Internal Do Not Call list.csv", exports.ENTRY_HEADER, rows)


@blueprint.delete("/entries/<uuid:dnc_entry_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def delete_dnc_entry(dnc_entry_id: UUID) -> None:
    user = get_current_user()
    internal_list.remove_internal_entry(user, get_visible_entry(user, dnc_entry_id))


@blueprint.get("/national-list")
@require_role(*STAFF_ROLES)
@blueprint.returns(DncNationalListSchema)
def get_dnc_national_list() -> subscription.NationalListStatus:
    return subscription.get_national_list_status(get_current_user())


@blueprint.put("/subscription")
@require_role(*STAFF_ROLES)
@blueprint.body(DncSubscriptionInput)
@blueprint.returns_nothing()
def update_dnc_subscription(subscription_input: DncSubscriptionInput) -> None:
    subscription.set_account_number(get_current_user(), subscription_input.account_number)


@blueprint.post("/imports")
@require_role(*STAFF_ROLES)
@limit_upload_size(MAX_UPLOAD_BYTES)
@blueprint.files(FileUploadSchema)
@blueprint.returns(DncImportSchema, 202)
def create_dnc_import(upload: FileUpload) -> DncImport:
    dnc_import = store_upload(get_current_user(), _get_single_file(upload))
    enqueue_after_commit(run_dnc_import, dnc_import.id)
    return dnc_import


@blueprint.get("/imports/<uuid:dnc_import_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns(DncImportSchema)
def get_dnc_import(dnc_import_id: UUID) -> DncImport:
    return get_visible_import(get_current_user(), dnc_import_id)


@blueprint.post("/imports/<uuid:dnc_import_id>/confirmation")
@require_role(*STAFF_ROLES)
@blueprint.returns(DncImportSchema, 202)
def confirm_dnc_import(dnc_import_id: UUID) -> DncImport:
    dnc_import = get_visible_import(get_current_user(), dnc_import_id, lock=True)
    import_jobs.confirm_import(dnc_import)
    enqueue_after_commit(run_dnc_import, dnc_import.id)
    return dnc_import


@blueprint.delete("/imports/<uuid:dnc_import_id>/confirmation")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def decline_dnc_import(dnc_import_id: UUID) -> None:
    import_jobs.decline_import(get_visible_import(get_current_user(), dnc_import_id, lock=True))


def _get_single_file(upload: FileUpload) -> FileStorage:
    if len(upload["file"]) != 1:
        raise InvalidFieldsError({"file": "Upload one file at a time."})
    return upload["file"][0]
