import pytest
from sqlalchemy import select

from dormer.addresses.models import StreetAddress
from dormer.core.database import db

HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"
LINDEN_ROW = "-93.3,44.9,4128,LINDEN AV,,MINNEAPOLIS,,MN,55410,,\n"


@pytest.fixture
def run_import(app, tmp_path):
    def run(content, *options):
        path = tmp_path / "addresses.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        result = app.test_cli_runner().invoke(args=["addresses", "import", str(path), *options])
        db.session.rollback()
        return result

    return run


def list_stored_addresses():
    columns = (StreetAddress.address, StreetAddress.city, StreetAddress.state_code, StreetAddress.postal_code)
    return [tuple(row) for row in db.session.execute(select(*columns))]


@pytest.mark.parametrize(
    ("values", "expected_locality"),
    [
        pytest.param("MINNEAPOLIS,,MN,55410", ("Minneapolis", "MN", "55410"), id="complete"),
        pytest.param(",,,55410-2201", ("Minneapolis", "MN", "55410"), id="only_zip_code"),
        pytest.param("Edina,,mn,", ("Edina", "MN", None), id="no_zip_code"),
        pytest.param("Boston,,MA,2108", ("Boston", "MA", "02108"), id="zip_code_without_leading_zero"),
        pytest.param("Edina,,MN,78745", ("Edina", "MN", None), id="zip_code_of_another_state"),
    ],
)
def test_import_completes_the_locality(run_import, values, expected_locality):
    run_import(f"{HEADER}0,0,4128,LINDEN AV,,{values},,\n")

    assert list_stored_addresses() == [("4128 Linden Avenue", *expected_locality)]


def test_state_option_fills_a_blank_region(run_import):
    run_import(f"{HEADER}0,0,4128,LINDEN AV,,Edina,,,,,\n", "--state", "mn")

    assert list_stored_addresses() == [("4128 Linden Avenue", "Edina", "MN", None)]


def test_units_of_a_building_become_one_address(run_import):
    result = run_import(HEADER + LINDEN_ROW + LINDEN_ROW.replace("AV,,", "AV,2B,"))

    assert result.output == "Read 2 rows and added 1 addresses.\n"


def test_second_import_adds_nothing(run_import):
    run_import(HEADER + LINDEN_ROW)

    assert run_import(HEADER + LINDEN_ROW).output == "Read 1 rows and added 0 addresses.\n"


def test_unusable_rows_are_reported_and_the_rest_imported(run_import):
    result = run_import(f"{HEADER}0,0,,ELM ST,,,,MN,,,\n0,0,5,ELM ST,,,,,,,\n{LINDEN_ROW}")

    assert result.output.splitlines() == [
        "Read 3 rows and added 1 addresses.",
        "Skipped 1 rows: no NUMBER or STREET.",
        "Skipped 1 rows: no state in REGION or POSTCODE (pass --state).",
    ]


def test_file_with_other_columns_is_refused(run_import):
    result = run_import("NUMBER,STREET\n5,ELM ST\n")

    assert (
        result.exit_code,
        "lacks the comma-separated columns CITY, REGION, POSTCODE" in result.output,
    ) == (1, True)


def test_invalid_encoding_late_in_the_file_imports_nothing(run_import):
    result = run_import((HEADER + LINDEN_ROW * 1000 + "0,0,7,CAÑADA RD,,,,MN,,,\n").encode("latin-1"))

    assert ("must be a UTF-8 CSV" in result.output, list_stored_addresses()) == (True, [])


@pytest.mark.samples
@pytest.mark.parametrize(
    ("file_name", "search", "expected_suggestion"),
    [
        ("alexandria_va_openaddresses_layout.csv", "3240 south 28th", ("3240 S 28th Street", "Alexandria")),
        ("rrad_openaddresses_layout.csv", "1745 t st se", ("1745 T Street Southeast", "Washington")),
    ],
)
def test_sample_file_is_searchable(
    run_import, client, samples_directory, file_name, search, expected_suggestion
):
    run_import((samples_directory / "addresses" / file_name).read_bytes())

    [suggestion] = client.get("/addresses/suggestions", query_string={"search": search}).json["items"]

    assert (suggestion["address"], suggestion["city"]) == expected_suggestion
