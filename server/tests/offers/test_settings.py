import io

import pdfplumber

from tests.offers.requests import read_text


def test_agreement_starts_unapproved(client_for, admin):
    assert client_for(admin).get("/purchase-agreement").json["approvedAt"] is None


def test_approval_names_the_admin(client_for, admin):
    assert client_for(admin).put("/purchase-agreement/approval").json["approvedByName"] == admin.name


def test_sample_agreement_shows_each_contingency_kept_and_waived(client_for, admin):
    content = client_for(admin).get("/purchase-agreement/content").get_data()

    text = read_text(pdfplumber.open(io.BytesIO(content)).pages)

    assert (text.count("Waived."), text.count("Until ")) == (8, 8)


def test_sample_agreement_has_no_page_past_its_last(client_for, admin):
    client = client_for(admin)
    page_count = client.get("/purchase-agreement").json["pageCount"]

    assert client.get(f"/purchase-agreement/pages/{page_count}").mimetype == "image/jpeg"
    assert client.get(f"/purchase-agreement/pages/{page_count + 1}").status_code == 404


def test_default_period_must_be_at_least_one_day(client_for, staff):
    response = client_for(staff).put(
        f"/offices/{staff.office_id}/offer-defaults", json={"inspectionDayCount": 0}
    )

    assert response.json["fields"] == {"inspectionDayCount": "Enter between 1 and 365 days."}
