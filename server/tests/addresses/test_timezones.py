import pytest

from dormer.addresses.timezones import get_property_timezone


@pytest.mark.parametrize(
    ("state_code", "postal_code", "default", "expected_timezone"),
    [
        pytest.param("TX", "79901", "America/Chicago", "America/Denver", id="zip_code_decides"),
        pytest.param("TX", "79901-1234", "America/Chicago", "America/Denver", id="zip_plus_four"),
        pytest.param("CO", None, "America/Chicago", "America/Denver", id="state_without_zip_code"),
        pytest.param("FL", None, "America/Chicago", "America/Chicago", id="state_uses_default"),
        pytest.param("FL", None, "America/Denver", "America/New_York", id="main_zone_of_state"),
        pytest.param("MN", "79901", "America/Chicago", "America/Chicago", id="zip_code_of_another_state"),
        pytest.param("MN", "K1A 0B1", "America/Chicago", "America/Chicago", id="malformed_zip_code"),
        pytest.param("AK", "99634", "America/Chicago", "America/Anchorage", id="row_with_invalid_zone"),
        pytest.param("UM", None, "America/Chicago", "America/Chicago", id="territory_without_zip_codes"),
    ],
)
def test_get_property_timezone(state_code, postal_code, default, expected_timezone):
    assert get_property_timezone(state_code, postal_code, default) == expected_timezone
