from sqlalchemy import func, select

from dormer.core.database import db
from dormer.files.models import StoredFile
from tests.files.contents import build_upload, make_image, make_pdf


def test_patch_changes_only_the_fields_that_it_names(client):
    client.patch("/me", json={"phone": "(612) 555-0142", "specialties": ["Condos", " Condos ", "Lakefront"]})

    me = client.get("/me").json

    assert (me["name"], me["phone"], me["specialties"]) == (
        "Maya Olson",
        "+16125550142",
        ["Condos", "Lakefront"],
    )


def test_member_cannot_change_their_own_role_or_email(client):
    response = client.patch("/me", json={"role": "admin", "email": "other@northlake.example"})

    assert set(response.json["fields"]) == {"role", "email"}


def test_emergency_contact_needs_a_number(client):
    response = client.patch("/me", json={"emergencyContactName": "Alex Olson"})

    assert set(response.json["fields"]) == {"emergencyContactPhone"}


def test_colleague_sees_the_photo(client, client_for, agent, colleague):
    client.put("/me/photo", data=build_upload(make_image("PNG")))

    assert client_for(colleague).get(f"/users/{agent.id}/photo").mimetype == "image/jpeg"


def test_replacing_the_photo_deletes_the_old_file(client):
    client.put("/me/photo", data=build_upload(make_image("PNG")))

    client.put("/me/photo", data=build_upload(make_image("JPEG")))

    assert db.session.scalar(select(func.count(StoredFile.id))) == 1


def test_removed_photo_is_not_found(client, agent):
    client.put("/me/photo", data=build_upload(make_image("PNG")))

    client.delete("/me/photo")

    assert client.get(f"/users/{agent.id}/photo").status_code == 404


def test_pdf_is_refused_as_a_photo(client):
    response = client.put("/me/photo", data=build_upload(make_pdf()))

    assert response.json["fields"] == {"file": "Choose a JPEG, PNG or HEIC photo."}
