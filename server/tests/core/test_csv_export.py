import csv
import io
from decimal import Decimal

import pytest

from dormer.core.csv_export import encode_csv


def round_trip_value(value):
    content = encode_csv(["Value"], [[value]]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+16125550100", "-2", "@SUM(A1)", "\t=1+1"])
def test_text_that_starts_a_formula_is_escaped(text):
    assert round_trip_value(text) == f"'{text}"


@pytest.mark.parametrize("text", ["Linh Nguyễn", 'Unit "B", rear', "Line one\nline two"])
def test_other_text_is_unchanged(text):
    assert round_trip_value(text) == text


def test_negative_number_is_not_escaped():
    assert round_trip_value(Decimal("-50.25")) == "-50.25"
