"""Previews a spreadsheet of members. Nothing is stored: the app sends the ready rows back as invitations."""

from marshmallow import ValidationError

from dormer.admin.invitations import InvitationContext, list_invitation_errors, load_invitation_context
from dormer.admin.member_columns import read_member_sheet
from dormer.admin.member_schemas import ImportRowOutcome, Invitation, MemberImportPreview, MemberImportRow
from dormer.core.errors import flatten_field_errors
from dormer.core.schemas import get_request_schema
from dormer.core.sheet_columns import SheetRecord, normalize_label
from dormer.files.thread_pool import run_in_thread
from dormer.users.models import Role, User

ROLES_BY_LABEL = {
    **dict.fromkeys(("", "agent", "realtor", "salesperson", "salesassociate", "associatebroker"), Role.AGENT),
    **dict.fromkeys(("staff", "officestaff", "officemanager"), Role.STAFF),
    **dict.fromkeys(("admin", "administrator"), Role.ADMIN),
}
COLUMN_LABELS = {
    "name": "Name",
    "email": "Email",
    "phone": "Phone",
    "role": "Role",
    "licenseNumber": "License",
}

_invitation_schema = get_request_schema(Invitation)()


def preview_member_import(inviter: User, content: bytes) -> MemberImportPreview:
    sheet = run_in_thread(read_member_sheet, content)
    context = load_invitation_context(inviter)
    row_numbers_by_email: dict[str, int] = {}
    rows = []
    for record in sheet.records:
        row = _preview_record(context, record, row_numbers_by_email)
        if row.outcome == ImportRowOutcome.READY:
            row_numbers_by_email[row.email] = row.row_number
        rows.append(row)
    return MemberImportPreview(rows, sheet.ignored_columns)


def _preview_record(
    context: InvitationContext, record: SheetRecord, row_numbers_by_email: dict[str, int]
) -> MemberImportRow:
    values = record.values
    email = values.get("email", "").lower().removeprefix("mailto:")
    name_parts = [values[part] for part in ("first_name", "last_name") if part in values]
    name = " ".join(name_parts) if len(name_parts) == 2 else values.get("name", " ".join(name_parts))
    if email in context.member_emails:
        outcome = ImportRowOutcome.ALREADY_MEMBER
        return MemberImportRow(row_number=record.row_number, name=name, email=email, outcome=outcome)

    invitation, problems = _parse_invitation(context, {**values, "name": name, "email": email})
    if email in row_numbers_by_email:
        problems.append(f"Email: Row {row_numbers_by_email[email]} has the same one.")
    return MemberImportRow(
        row_number=record.row_number,
        name=name,
        email=email,
        outcome=ImportRowOutcome.INVALID if problems else ImportRowOutcome.READY,
        problems=problems,
        invitation=None if problems else invitation,
    )


def _parse_invitation(
    context: InvitationContext, values: dict[str, str]
) -> tuple[Invitation | None, list[str]]:
    problems = []
    role = ROLES_BY_LABEL.get(normalize_label(values.get("role", "")))
    if role is None:
        problems.append(f"Role: “{values['role']}” isn’t agent, staff or admin.")
    office_label = _normalize_office_name(values.get("office", context.inviter.office.name))
    offices = context.offices_by_id.values()
    office = next((office for office in offices if _normalize_office_name(office.name) == office_label), None)
    if office is None:
        problems.append(f"Office: None is called “{values['office']}”. Add it first, or fix the name.")

    invitation: Invitation | None = None
    body = {
        "name": values["name"],
        "email": values["email"],
        "phone": values.get("phone"),
        "licenseNumber": values.get("license_number"),
        "role": role or Role.AGENT,
        "officeId": (office or context.inviter.office).id,
    }
    try:
        invitation = _invitation_schema.load(body)
    except ValidationError as error:
        errors = dict(flatten_field_errors(error.messages))
    else:
        errors = list_invitation_errors(context, invitation)
    return invitation, [f"{COLUMN_LABELS[name]}: {message}" for name, message in errors.items()] + problems


def _normalize_office_name(name: str) -> str:
    """Let "Lakes" stand for "Lakes office"."""
    return normalize_label(name).removesuffix("office")
