import pytest

from tests.company_documents.factories import FolderFactory
from tests.factories import UserFactory
from tests.files.contents import build_upload, make_pdf


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def create_folder(admin_client):
    return lambda name, **values: admin_client.post("/folders", json={"name": name, **values}).json["id"]


@pytest.fixture
def upload_document(admin_client):
    def upload(folder_id):
        path = f"/folders/{folder_id}/documents?name=Trust ledger"
        return admin_client.post(path, data=build_upload(make_pdf(1))).json["id"]

    return upload


def list_names(client, path="/folders"):
    return [item["name"] for item in client.get(path).json["items"]]


def test_folder_is_listed_only_for_its_roles(client, client_for, staff, create_folder):
    create_folder("Front desk", allowedRoles=["staff"])

    assert (list_names(client), list_names(client_for(staff))) == ([], ["Front desk"])


def test_admin_keeps_access_when_no_role_is_listed(admin_client, create_folder):
    create_folder("Records", allowedRoles=[])

    assert list_names(admin_client) == ["Records"]


def test_subfolder_inherits_its_parents_roles(client, create_folder):
    create_folder("2026", parentId=create_folder("Records", allowedRoles=["admin"]))

    assert list_names(client) == []


def test_subfolder_can_narrow_access(client, create_folder):
    create_folder("Drafts", parentId=create_folder("Policies"), allowedRoles=["staff"])

    assert list_names(client) == ["Policies"]


def test_subfolder_cannot_widen_access(client, create_folder):
    create_folder("2026", parentId=create_folder("Records", allowedRoles=["admin"]), allowedRoles=["agent"])

    assert list_names(client) == []


def test_moving_a_folder_restricts_its_descendants(client, admin_client, create_folder):
    policies_id, records_id = create_folder("Policies"), create_folder("Records", allowedRoles=["admin"])
    create_folder("Checklists", parentId=policies_id)

    admin_client.put(f"/folders/{policies_id}", json={"name": "Policies", "parentId": records_id})

    assert list_names(client) == []


def test_folder_cannot_move_into_its_descendant(admin_client, create_folder):
    policies_id = create_folder("Policies")
    checklists_id = create_folder("Checklists", parentId=policies_id)

    response = admin_client.put(
        f"/folders/{policies_id}", json={"name": "Policies", "parentId": checklists_id}
    )

    assert response.json["fields"] == {"parentId": "A folder can’t go inside itself."}


def test_folder_of_another_brokerage_cannot_be_a_parent(admin_client):
    parent = FolderFactory(brokerage_id=UserFactory().brokerage_id)

    assert admin_client.post("/folders", json={"name": "A", "parentId": str(parent.id)}).status_code == 404


def test_folder_with_a_document_is_not_deleted(admin_client, create_folder, upload_document):
    folder_id = create_folder("Policies")
    upload_document(folder_id)

    assert admin_client.delete(f"/folders/{folder_id}").json["code"] == "folder_not_empty"


def test_empty_folder_is_deleted(admin_client, create_folder):
    admin_client.delete(f"/folders/{create_folder('Policies')}")

    assert list_names(admin_client) == []


def test_search_finds_only_documents_in_visible_folders(client, create_folder, upload_document):
    upload_document(create_folder("Policies"))
    upload_document(create_folder("Records", allowedRoles=["admin"]))

    assert list_names(client, "/company-documents?search=LEDGER") == ["Trust ledger"]


@pytest.mark.parametrize("suffix", ["content", "thumbnail", "pages/1"])
def test_moving_a_document_ends_access_to_its_links(
    suffix, client, admin_client, create_folder, upload_document
):
    path = f"/company-documents/{upload_document(create_folder('Policies'))}"
    status_before = client.get(f"{path}/{suffix}").status_code

    admin_client.put(
        path, json={"name": "Ledger", "folderId": create_folder("Records", allowedRoles=["admin"])}
    )

    assert (status_before, client.get(f"{path}/{suffix}").status_code) == (200, 404)


def test_deleted_document_leaves_the_list(admin_client, create_folder, upload_document):
    admin_client.delete(f"/company-documents/{upload_document(create_folder('Policies'))}")

    assert list_names(admin_client, "/company-documents") == []
