import io
import zipfile

import openpyxl
import pytest

from tests.factories import OfficeFactory
from tests.files.contents import build_upload, make_pdf

ROSTER = "Name,Email,Phone\nSeán O’Connor,sean@northlake.example,612-555-0142\n"


@pytest.fixture
def preview(admin_client):
    def post_file(content, client=admin_client):
        upload = build_upload(content.encode() if isinstance(content, str) else content)
        return client.post("/admin/member-imports/preview", data=upload).json

    return post_file


@pytest.fixture
def import_rows(admin_client):
    return lambda rows: admin_client.post(
        "/admin/member-imports", json={"invitations": [row["invitation"] for row in rows]}
    )


def make_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def make_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("notes.txt", content)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(ROSTER, id="plain"),
        pytest.param(ROSTER.replace("\n", "\r\n").encode("utf-8-sig"), id="excel-utf-8"),
        pytest.param(ROSTER.encode("cp1252"), id="excel-windows"),
        pytest.param(ROSTER.replace(",", "\t").encode("utf-16"), id="excel-unicode-text"),
        pytest.param("sep=;\n" + ROSTER.replace(",", ";"), id="semicolons"),
        pytest.param("Agent roster, January\n\n" + ROSTER + ",,\n", id="title-and-blank-rows"),
        pytest.param(
            "Last Name,First Name,E-mail Address,Cell\n"
            "O’Connor,Seán, Sean@Northlake.example\u200b ,(612) 555 0142",
            id="other-headings",
        ),
        pytest.param(
            make_workbook(
                [["Instructions"]],
                [["Name", "Email", "Phone"], ["Seán O’Connor", "sean@northlake.example", 6125550142]],
            ),
            id="second-sheet-with-a-numeric-phone",
        ),
    ],
)
def test_roster_is_read_however_it_was_saved(preview, admin, content):
    assert [row["invitation"] for row in preview(content)["rows"]] == [
        {
            "name": "Seán O’Connor",
            "email": "sean@northlake.example",
            "phone": "+16125550142",
            "role": "agent",
            "officeId": str(admin.office_id),
            "licenseNumber": None,
        }
    ]


def test_preview_names_each_bad_row(preview):
    rows = preview(
        "Roster\n"
        "Name,Email,Phone,Office,Role\n"
        "Ann,ann@northlake.example,,,\n"
        "Bo,bo@gmail.example,,,\n"
        "\n"
        "Cy,cy at northlake,555,,\n"
        ",di@northlake.example,,,\n"
        "Ed,ed@northlake.example,,Uptown,Boss\n"
        "Ann again,ANN@northlake.example,,,\n"
    )["rows"]

    assert {row["rowNumber"]: sorted(row["problems"]) for row in rows} == {
        3: [],
        4: ["Email: Use an email that ends in @northlake.example."],
        6: ["Email: Enter an email address, like name@example.com.", "Phone: Enter a 10-digit number"],
        7: ["Name: This can’t be blank."],
        8: [
            "Office: None is called “Uptown”. Add it first, or fix the name.",
            "Role: “Boss” isn’t agent, staff or admin.",
        ],
        9: ["Email: Row 3 has the same one."],
    }


def test_office_and_role_are_matched_by_name(preview, admin):
    office = OfficeFactory(brokerage_id=admin.brokerage_id, name="Summit office")

    row = preview("Name,Email,Branch,Role\nAnn,ann@northlake.example,SUMMIT,Office Manager")["rows"][0]

    assert (row["invitation"]["officeId"], row["invitation"]["role"]) == (str(office.id), "staff")


def test_existing_member_is_marked(preview):
    assert preview("Name,Email\nMaya,maya@northlake.example")["rows"][0]["outcome"] == "already_member"


def test_unused_columns_are_named(preview):
    assert preview("Name,Start date,Email\nAnn,2020,ann@northlake.example")["ignoredColumns"] == [
        "Start date"
    ]


def test_staff_cannot_import_an_admin(preview, staff_client):
    row = preview("Name,Email,Role\nAnn,ann@northlake.example,Admin", staff_client)["rows"][0]

    assert row["problems"] == ["Role: Only an admin can invite staff or admins."]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(b"", "No row of headings", id="empty"),
        pytest.param("Ann,ann@northlake.example", "No row of headings", id="no-headings"),
        pytest.param("Name,Email\n", "nobody under the headings", id="only-headings"),
        pytest.param(
            "Name,Email\n" + "Ann,ann@northlake.example\n" * 2001, "at most 2,000", id="too-many-rows"
        ),
        pytest.param(b"a" * (2 * 1024 * 1024 + 1), "over 2 MB", id="too-large"),
        pytest.param(make_zip(b"notes"), "can’t be read", id="zip"),
        pytest.param(make_zip(bytes(21 * 1024 * 1024)), "too large", id="too-large-uncompressed"),
    ],
)
def test_unusable_file_gets_its_cause(preview, content, expected_text):
    assert expected_text in preview(content)["fields"]["file"]


def test_pdf_is_refused(preview):
    assert set(preview(make_pdf())["fields"]) == {"file"}


def test_preview_invites_nobody(preview, sent_emails):
    preview(ROSTER)

    assert sent_emails == []


def test_importing_twice_invites_each_person_once(preview, import_rows, sent_emails):
    rows = preview(ROSTER)["rows"]

    assert [import_rows(rows).json["invitedCount"] for _ in range(2)] == [1, 0]
    assert [email.recipient for email in sent_emails] == ["sean@northlake.example"]


def test_one_invalid_invitation_sends_none(preview, import_rows, sent_emails):
    row = preview(ROSTER)["rows"][0]

    response = import_rows([row, {"invitation": row["invitation"] | {"email": "bo@gmail.example"}}])

    assert (set(response.json["fields"]), sent_emails) == ({"invitations.1.email"}, [])
