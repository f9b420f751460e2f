import pytest

from dev.sample_forms import draw_addendum, draw_form, draw_purchase_contract
from dormer.forms.applicability import FormPropertyType, FormPurpose
from tests.factories import update_record
from tests.files.contents import build_upload, encrypt_pdf, make_image, make_pdf
from tests.forms.factories import create_sample_form
from tests.forms.reading import read_pages

ADDENDUM = draw_addendum()
FIELD_IDS = ADDENDUM.field_ids_by_name
BUYER_SIGNATURE = {"role": "buyer", "index": 0, "kind": "signature"}


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def form_path(admin_client):
    response = admin_client.post("/forms?title=Well addendum", data=build_upload(ADDENDUM.content))
    return f"/forms/{response.json['form']['id']}"


@pytest.fixture
def assign(admin_client, form_path):
    return lambda name, **source: admin_client.put(
        f"{form_path}/assignment", json={"fieldId": FIELD_IDS[name], **source}
    )


@pytest.fixture
def read_preview(admin_client, form_path):
    def read():
        admin_client.post(f"{form_path}/preview")
        return read_pages(admin_client.get(f"{form_path}/preview/content").data)[0]

    return read


def enable(client, form_path):
    return client.put(f"{form_path}/enabled", json={"isEnabled": True})


def test_uploaded_form_starts_disabled_in_the_admins_state(admin_client, form_path):
    (form,) = admin_client.get("/forms").json["items"]

    assert (form["title"], form["isEnabled"], form["applicability"]["stateCodes"]) == (
        "Well addendum",
        False,
        ["MN"],
    )


def test_upload_finds_the_fields_in_reading_order(admin_client, form_path):
    form_fields = admin_client.get(form_path).json["layout"]["formFields"]

    assert [form_field["id"] for form_field in form_fields] == list(FIELD_IDS.values())


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (make_pdf(), "form_not_fillable"),
        (make_image(), "form_not_fillable"),
        (b"", "file_empty"),
        (encrypt_pdf(ADDENDUM.content, "secret"), "file_password_protected"),
        (draw_form("TREC NO. 20-18", ["[name:100]"]).content, "form_superseded"),
    ],
    ids=["no fields", "image", "empty", "password", "superseded"],
)
def test_upload_refuses_an_unusable_file(admin_client, content, expected_code):
    response = admin_client.post("/forms?title=Form", data=build_upload(content))

    assert (response.json["code"], admin_client.get("/forms").json["items"]) == (expected_code, [])


def test_page_is_served_as_an_image(admin_client, form_path):
    assert admin_client.get(f"{form_path}/pages/1").mimetype == "image/jpeg"


def test_preview_prints_the_sample_of_an_assigned_value(assign, read_preview):
    assign("buyer_names", value={"name": "buyer_names"})

    assert "made by «Linh Nguyễn and Sean O’Connor»" in read_preview()


def test_preview_checks_the_box_of_a_question(assign, read_preview):
    assign("septic_inspection", question={"label": "Inspect the septic?", "answerType": "yes_no"})

    assert "2. «X» Seller also" in read_preview()


def test_preview_shows_where_the_buyer_signs(assign, read_preview):
    assign("signature_1", signer=BUYER_SIGNATURE)

    assert "Buyer «[Buyer 1 signs here]» Date" in read_preview()


def test_assignment_without_a_source_clears_the_field(assign):
    assign("buyer_names", value={"name": "buyer_names"})

    assert assign("buyer_names").json["assignments"] == []


def test_clearing_a_field_clears_the_lines_that_continued_it(assign):
    assign("full_address", value={"name": "legal_description"})
    assign("buyer_names", continuedFieldId=FIELD_IDS["full_address"])

    assert assign("full_address").json["assignments"] == []


@pytest.mark.parametrize(
    ("name", "source", "expected_path"),
    [
        ("buyer_names", {"value": {"name": "unknown"}}, "value"),
        ("septic_inspection", {"value": {"name": "price"}}, "value"),
        ("septic_inspection", {"signer": BUYER_SIGNATURE}, "fieldId"),
        (
            "septic_inspection",
            {"question": {"label": "Who?", "answerType": "choice"}},
            "question.optionLabel",
        ),
        ("test_days", {"question": {"label": "Test?", "answerType": "yes_no"}}, "question.answerType"),
        ("test_days", {"continuedFieldId": FIELD_IDS["buyer_names"]}, "continuedFieldId"),
        ("test_days", {"value": {"name": "price"}, "signer": BUYER_SIGNATURE}, "fieldId"),
    ],
)
def test_assignment_must_suit_its_field(assign, name, source, expected_path):
    assert list(assign(name, **source).json["fields"]) == [expected_path]


def test_form_cannot_be_enabled_before_its_preview(admin_client, form_path, assign):
    assign("signature_1", signer=BUYER_SIGNATURE)

    assert enable(admin_client, form_path).json["fields"] == {"isEnabled": "Check the preview."}


def test_previewed_form_can_be_enabled(admin_client, form_path, assign, read_preview):
    assign("signature_1", signer=BUYER_SIGNATURE)
    read_preview()

    assert enable(admin_client, form_path).json["form"]["isEnabled"] is True


def test_changing_the_map_discards_the_preview(assign, read_preview):
    read_preview()

    assert assign("signature_1", signer=BUYER_SIGNATURE).json["enablingObstacles"] == ["Check the preview."]


def test_contract_needs_fields_for_the_essential_terms(admin_client, form_path, assign):
    assign("buyer_names", value={"name": "buyer_names"})
    assign("full_address", value={"name": "full_address"})
    settings = {"title": "Contract", "purpose": "purchase_contract", "applicability": {}}

    assert admin_client.put(f"{form_path}/settings", json=settings).json["enablingObstacles"] == [
        "Map a blank for the price.",
        "Map a blank for the closing date.",
        "Map a blank for the buyer’s signature.",
        "Check the preview.",
    ]


def test_purpose_cannot_change_while_fields_hold_values_that_it_lacks(admin_client, form_path, assign):
    assign("repair_cap", value={"name": "price"})
    settings = {"title": "Agreement", "purpose": "buyer_agreement", "applicability": {}}

    assert list(admin_client.put(f"{form_path}/settings", json=settings).json["fields"]) == ["purpose"]


def test_map_of_an_enabled_form_cannot_change(admin_client, admin):
    form = create_sample_form(admin)
    field_id = draw_purchase_contract().field_ids_by_name["price"]

    response = admin_client.put(f"/forms/{form.id}/assignment", json={"fieldId": field_id})

    assert response.json["code"] == "form_enabled"


@pytest.mark.parametrize(("property_type", "expected_status"), [("condominium", 200), ("townhouse", 422)])
def test_two_contracts_cannot_apply_to_one_purchase(admin_client, admin, property_type, expected_status):
    create_sample_form(admin, property_types=[FormPropertyType.SINGLE_FAMILY, FormPropertyType.TOWNHOUSE])
    second_form = create_sample_form(
        admin, is_enabled=False, property_types=[FormPropertyType(property_type)]
    )
    admin_client.post(f"/forms/{second_form.id}/preview")

    assert enable(admin_client, f"/forms/{second_form.id}").status_code == expected_status


@pytest.mark.parametrize(("term_key", "expected_status"), [("title", 200), ("price", 422)])
def test_only_some_terms_can_be_marked_as_printed(admin_client, form_path, term_key, expected_status):
    response = admin_client.put(f"{form_path}/printed-terms", json={"termKeys": [term_key]})

    assert response.status_code == expected_status


def test_checkboxes_cover_only_the_terms_of_their_options(admin_client, admin):
    terms = admin_client.get(f"/forms/{create_sample_form(admin).id}").json["terms"]

    has_field_by_key = {term["key"]: term["hasField"] for term in terms}

    assert (has_field_by_key["loan"], has_field_by_key["seller_financing"]) == (True, False)


def test_two_copies_of_a_ready_addendum_cannot_both_be_enabled(admin_client, admin):
    forms = [
        create_sample_form(admin, ADDENDUM, FormPurpose.ADDENDUM, is_enabled=is_enabled)
        for is_enabled in (True, False)
    ]
    for form in forms:
        update_record(form, edition_key="texas-40-11")

    assert list(enable(admin_client, f"/forms/{forms[1].id}").json["fields"]) == ["applicability"]


def test_deleted_form_leaves_the_library(admin_client, form_path, read_preview):
    read_preview()

    admin_client.delete(form_path)

    assert admin_client.get("/forms").json["items"] == []
