import pytest

from tests.factories import OfficeFactory
from tests.forms.factories import create_sample_form

WARRANTY_INDEX, LOCATION_INDEX = 1, 2


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def form(admin):
    return create_sample_form(admin)


def get_path(form, office):
    return f"/forms/{form.id}/offices/{office.id}/answers"


def list_answers(client, path):
    return [question["answer"] for question in client.get(path).json["questions"]]


def save_answer(client, path, question_index, answer):
    key = client.get(path).json["questions"][question_index]["key"]
    return client.patch(path, json={"answers": {key: answer}})


def test_saving_one_default_keeps_the_others(admin_client, admin, form):
    path = get_path(form, admin.office)

    save_answer(admin_client, path, WARRANTY_INDEX, "60000")
    save_answer(admin_client, path, LOCATION_INDEX, "Badger Title")

    assert list_answers(admin_client, path) == ["", "60000", "Badger Title"]


def test_default_belongs_to_one_office(admin_client, admin, form):
    other_office = OfficeFactory(brokerage_id=admin.brokerage_id)

    save_answer(admin_client, get_path(form, admin.office), LOCATION_INDEX, "Badger Title")

    assert list_answers(admin_client, get_path(form, other_office)) == ["", "", ""]


def test_invalid_default_is_refused(admin_client, admin, form):
    response = save_answer(admin_client, get_path(form, admin.office), WARRANTY_INDEX, "six hundred")

    assert list(response.json["fields"].values()) == ["Enter an amount between $0 and $1 billion."]
