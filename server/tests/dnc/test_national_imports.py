import io
from datetime import timedelta

import pytest

from dormer.dnc import import_jobs, uploads
from dormer.dnc.tasks import dispatch_dnc_imports
from tests.dnc.factories import load_area_code
from tests.factories import EmailDomainFactory


@pytest.fixture
def upload_file(staff_client):
    def upload(content, file_name="list.txt"):
        response = staff_client.post("/dnc/imports", data={"file": (io.BytesIO(content), file_name)})
        assert response.status_code == 202
        return staff_client.get(f"/dnc/imports/{response.json['id']}").json

    return upload


@pytest.fixture
def dropped_import(agent, upload_file):
    load_area_code(agent.brokerage_id, 612, range(5550100, 5550110))
    return upload_file(b"218,5550100\n612,5550100\n")


@pytest.fixture
def interrupted_import_id(staff_client, monkeypatch):
    def raise_error(*_):
        raise MemoryError

    monkeypatch.setattr(import_jobs, "import_registry_file", raise_error)
    staff_client.post("/dnc/imports", data={"file": (io.BytesIO(b"612,5550100\n"), "list.txt")})
    return staff_client.get("/dnc/national-list").json["latestImport"]["id"]


def test_import_counts_distinct_numbers_in_any_order(upload_file):
    result = upload_file(b"651,5550101\n612,5550100\n651,5550100\n612,5550100\n")

    assert (result["status"], result["phoneNumberCount"], result["areaCodeCount"]) == ("completed", 3, 2)


def test_import_replaces_only_its_own_area_codes(agent, upload_file, check_phone):
    load_area_code(agent.brokerage_id, 612, [2220100])
    load_area_code(agent.brokerage_id, 651, [2220100])

    upload_file(b"612,5550100\n")

    results = [check_phone(phone)["result"] for phone in ("6122220100", "6125550100", "6512220100")]
    assert results == ["clear", "national", "national"]


def test_upload_in_several_parts_is_imported_and_then_deleted(upload_file, settings, agent, monkeypatch):
    monkeypatch.setattr(uploads, "PART_SIZE_BYTES", 7)

    assert upload_file(b"612,5550100\n612,5550101\n")["phoneNumberCount"] == 2
    assert list((settings.storage_directory / str(agent.brokerage_id) / "dnc-imports").iterdir()) == []


def test_upload_over_the_limit_is_refused(staff_client):
    response = staff_client.post(
        "/dnc/imports",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(uploads.MAX_UPLOAD_BYTES + 1)},
    )

    assert response.status_code == 413


@pytest.mark.parametrize("content", [b"", b"612,5550101\n612,555", b"%PDF-1.7"])
def test_failed_import_keeps_the_old_data(agent, upload_file, check_phone, content):
    load_area_code(agent.brokerage_id, 612, [5550100])

    assert upload_file(content)["status"] == "failed"
    assert check_phone("6125550100")["result"] == "national"


@pytest.mark.parametrize(
    ("file_name", "expected_status"),
    [
        ("2026-12-11_612_guid.txt", ("2026-12-11", 31, False)),
        ("2026-12-10_612_guid.txt", ("2026-12-10", 32, True)),
        ("2030-1-1_612_guid.txt", ("2027-01-11", 0, False)),
        ("list.txt", ("2027-01-11", 0, False)),
    ],
)
def test_area_code_is_dated_by_the_file_name(upload_file, staff_client, file_name, expected_status):
    upload_file(b"612,5550100\n", file_name)

    [area_code] = staff_client.get("/dnc/national-list").json["areaCodes"]
    assert (area_code["listDate"], area_code["ageDays"], area_code["isStale"]) == expected_status


def test_count_drop_asks_for_confirmation(dropped_import):
    assert (dropped_import["status"], dropped_import["needsConfirmation"]) == ("failed", True)
    assert dropped_import["failureReason"].startswith("Area code 612 would drop from 10 numbers to 1.")


def test_unconfirmed_count_drop_changes_no_area_code(dropped_import, check_phone):
    assert check_phone("6125550109")["result"] == "national"
    assert check_phone("2185550100")["result"] == "not_covered"


def test_confirmed_count_drop_is_imported(dropped_import, staff_client, check_phone):
    staff_client.post(f"/dnc/imports/{dropped_import['id']}/confirmation")

    assert check_phone("6125550109")["result"] == "clear"


def test_declined_import_cannot_be_confirmed(dropped_import, staff_client):
    path = f"/dnc/imports/{dropped_import['id']}/confirmation"
    staff_client.delete(path)

    assert staff_client.post(path).json["code"] == "import_not_confirmable"


def test_confirmation_expires_after_a_day(dropped_import, staff_client, clock):
    clock.shift(timedelta(hours=25))
    dispatch_dnc_imports()

    assert staff_client.get(f"/dnc/imports/{dropped_import['id']}").json["needsConfirmation"] is False


def test_interrupted_import_is_retried(interrupted_import_id, staff_client, clock, monkeypatch):
    monkeypatch.undo()
    clock.shift(timedelta(minutes=6))
    dispatch_dnc_imports()

    assert staff_client.get(f"/dnc/imports/{interrupted_import_id}").json["status"] == "completed"


def test_import_fails_after_its_last_attempt(interrupted_import_id, staff_client, clock, monkeypatch):
    monkeypatch.setattr(import_jobs, "MAX_ATTEMPT_COUNT", 1)
    clock.shift(timedelta(minutes=6))
    dispatch_dnc_imports()

    failure_reason = staff_client.get(f"/dnc/imports/{interrupted_import_id}").json["failureReason"]
    assert failure_reason == "The import was interrupted. Upload the file again."


def test_operator_command_imports_a_file(app, agent, check_phone, tmp_path):
    EmailDomainFactory(brokerage_id=agent.brokerage_id)
    path = tmp_path / "national.txt"
    path.write_text("612,5550100\n651,5550100\n")

    result = app.test_cli_runner().invoke(args=["dnc", "import", "northlake.example", str(path)])

    assert "Imported 2 numbers in 2 area codes." in result.output
    assert check_phone("6515550100")["result"] == "national"


def test_subscription_number_is_replaced(staff_client):
    staff_client.put("/dnc/subscription", json={"accountNumber": "1"})
    staff_client.put("/dnc/subscription", json={"accountNumber": " 10482913-582913-27 "})

    assert staff_client.get("/dnc/national-list").json["accountNumber"] == "10482913-582913-27"


@pytest.mark.samples
@pytest.mark.parametrize("pattern", ["*.txt", "*.xml", "*.zip"])
def test_sample_file_is_imported(samples_directory, upload_file, check_phone, pattern):
    [path] = (samples_directory / "dnc").glob(pattern)

    assert upload_file(path.read_bytes(), path.name)["phoneNumberCount"] == 53
    assert [check_phone(phone)["result"] for phone in ("7035550100", "7035550101")] == ["national", "clear"]
