from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint
from dormer.core.errors import InvalidFieldsError, require_found
from dormer.core.pagination import Page, PageQuery
from dormer.files.responses import send_file_content, send_page_image, send_thumbnail
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.forms import office_answers, service
from dormer.forms.access import get_visible_form
from dormer.forms.assignments import FieldAssignment
from dormer.forms.models import LibraryForm
from dormer.forms.schemas import (
    FormAnswersInput,
    FormDetail,
    FormDetailSchema,
    FormEnabledInput,
    FormQuestionnaire,
    FormSettingsInput,
    FormUploadInput,
    LibraryFormSchema,
    PrintedTermsInput,
    describe_form,
    describe_questions,
)
from dormer.users.access import get_current_user, get_visible_office, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("forms", __name__)


@blueprint.get("/forms")
@require_role(Role.ADMIN)
@blueprint.query(PageQuery)
@blueprint.returns_page(LibraryFormSchema)
def list_forms(query: PageQuery) -> Page[LibraryForm]:
    return service.list_forms(get_current_user(), query)


@blueprint.post("/forms")
@require_role(Role.ADMIN)
@blueprint.query(FormUploadInput)
@blueprint.files(FileUploadSchema)
@blueprint.returns(FormDetailSchema, 201)
def upload_form(upload_input: FormUploadInput, upload: FileUpload) -> FormDetail:
    if len(upload["file"]) != 1:
        raise InvalidFieldsError({"file": "Choose one PDF."})
    return describe_form(
        service.upload_form(get_current_user(), upload_input.title, upload["file"][0].read())
    )


@blueprint.get("/forms/<uuid:form_id>")
@require_role(Role.ADMIN)
@blueprint.returns(FormDetailSchema)
def get_form(form_id: UUID) -> FormDetail:
    return describe_form(get_visible_form(get_current_user(), form_id))


@blueprint.delete("/forms/<uuid:form_id>")
@require_role(Role.ADMIN)
@blueprint.returns_nothing()
def delete_form(form_id: UUID) -> None:
    service.delete_form(get_current_user(), get_visible_form(get_current_user(), form_id))


@blueprint.put("/forms/<uuid:form_id>/settings")
@require_role(Role.ADMIN)
@blueprint.body(FormSettingsInput)
@blueprint.returns(FormDetailSchema)
def update_form_settings(settings: FormSettingsInput, form_id: UUID) -> FormDetail:
    form = get_visible_form(get_current_user(), form_id)
    service.update_settings(get_current_user(), form, settings)
    return describe_form(form)


@blueprint.put("/forms/<uuid:form_id>/assignment")
@require_role(Role.ADMIN)
@blueprint.body(FieldAssignment)
@blueprint.returns(FormDetailSchema)
def assign_form_field(assignment: FieldAssignment, form_id: UUID) -> FormDetail:
    form = get_visible_form(get_current_user(), form_id)
    service.assign_field(form, assignment)
    return describe_form(form)


@blueprint.put("/forms/<uuid:form_id>/printed-terms")
@require_role(Role.ADMIN)
@blueprint.body(PrintedTermsInput)
@blueprint.returns(FormDetailSchema)
def set_form_printed_terms(terms_input: PrintedTermsInput, form_id: UUID) -> FormDetail:
    form = get_visible_form(get_current_user(), form_id)
    service.set_printed_terms(get_current_user(), form, terms_input.term_keys)
    return describe_form(form)


@blueprint.put("/forms/<uuid:form_id>/enabled")
@require_role(Role.ADMIN)
@blueprint.body(FormEnabledInput)
@blueprint.returns(FormDetailSchema)
def set_form_enabled(enabled_input: FormEnabledInput, form_id: UUID) -> FormDetail:
    form = get_visible_form(get_current_user(), form_id)
    service.set_enabled(get_current_user(), form, enabled_input.is_enabled)
    return describe_form(form)


@blueprint.get("/forms/<uuid:form_id>/pages/<int:page_number>")
@require_role(Role.ADMIN)
@blueprint.returns_file()
def get_form_page(form_id: UUID, page_number: int) -> Response:
    return send_page_image(get_visible_form(get_current_user(), form_id).file, page_number)


@blueprint.get("/forms/<uuid:form_id>/thumbnail")
@require_role(Role.ADMIN)
@blueprint.returns_file()
def get_form_thumbnail(form_id: UUID) -> Response:
    return send_thumbnail(get_visible_form(get_current_user(), form_id).file)


@blueprint.post("/forms/<uuid:form_id>/preview")
@require_role(Role.ADMIN)
@blueprint.returns(FormDetailSchema)
def create_form_preview(form_id: UUID) -> FormDetail:
    form = get_visible_form(get_current_user(), form_id)
    service.create_preview(form)
    return describe_form(form)


@blueprint.get("/forms/<uuid:form_id>/preview/content")
@require_role(Role.ADMIN)
@blueprint.returns_file()
def get_form_preview_content(form_id: UUID) -> Response:
    form = get_visible_form(get_current_user(), form_id)
    return send_file_content(require_found(form.preview_file, "preview_file"), f"{form.title} (sample)")


@blueprint.get("/forms/<uuid:form_id>/preview/pages/<int:page_number>")
@require_role(Role.ADMIN)
@blueprint.returns_file()
def get_form_preview_page(form_id: UUID, page_number: int) -> Response:
    form = get_visible_form(get_current_user(), form_id)
    return send_page_image(require_found(form.preview_file, "preview_file"), page_number)


@blueprint.get("/forms/<uuid:form_id>/offices/<uuid:office_id>/answers")
@require_role(Role.ADMIN)
@blueprint.returns(FormQuestionnaire)
def get_office_form_answers(form_id: UUID, office_id: UUID) -> FormQuestionnaire:
    form = get_visible_form(get_current_user(), form_id)
    office = get_visible_office(get_current_user(), office_id)
    return FormQuestionnaire(
        [form.title], describe_questions(office_answers.list_office_questions(form, office))
    )


@blueprint.patch("/forms/<uuid:form_id>/offices/<uuid:office_id>/answers")
@require_role(Role.ADMIN)
@blueprint.body(FormAnswersInput)
@blueprint.returns_nothing()
def update_office_form_answers(answers_input: FormAnswersInput, form_id: UUID, office_id: UUID) -> None:
    form = get_visible_form(get_current_user(), form_id)
    office = get_visible_office(get_current_user(), office_id)
    office_answers.save_office_answers(get_current_user(), form, office, answers_input.answers)
