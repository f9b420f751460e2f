"""Finds the member list in a spreadsheet, by the headings that brokerages give its columns."""

from collections.abc import Set

from dormer.admin.member_schemas import MAX_INVITATION_COUNT
from dormer.core.sheet_columns import Sheet, find_sheet
from dormer.core.spreadsheets import SpreadsheetError

HEADINGS_BY_FIELD = {
    "email": (
        "workemail",
        "businessemail",
        "companyemail",
        "agentemail",
        "email",
        "emailaddress",
        "primaryemail",
    ),
    "name": ("fullname", "name", "agentname", "membername", "displayname", "agent", "member"),
    "first_name": ("firstname", "first", "givenname", "agentfirstname"),
    "last_name": ("lastname", "last", "surname", "familyname", "agentlastname"),
    "phone": (
        "mobilephone",
        "cellphone",
        "mobile",
        "cell",
        "directphone",
        "phone",
        "phonenumber",
        "telephone",
    ),
    "office": ("office", "officename", "branch", "branchname", "branchoffice"),
    "role": ("role", "userrole"),
    "license_number": ("licensenumber", "licenseno", "license", "statelicense", "licencenumber", "licence"),
}


def read_member_sheet(content: bytes) -> Sheet:
    sheet = find_sheet(content, HEADINGS_BY_FIELD, _has_name_and_email)
    if sheet is None:
        raise SpreadsheetError(
            "No row of headings was found. The list needs a Name column and an Email column."
        )
    if not sheet.records:
        raise SpreadsheetError("There’s nobody under the headings.")
    if len(sheet.records) > MAX_INVITATION_COUNT:
        raise SpreadsheetError(f"Import at most {MAX_INVITATION_COUNT:,} people at a time.")
    return sheet


def _has_name_and_email(field_names: Set[str]) -> bool:
    return "email" in field_names and not field_names.isdisjoint({"name", "first_name", "last_name"})
