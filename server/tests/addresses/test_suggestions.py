import pytest

from dormer.addresses.importing import import_addresses
from dormer.core.database import db
from tests.transactions.factories import TransactionFactory

HEADER = "NUMBER,STREET,CITY,REGION,POSTCODE"


def add_addresses(*rows):
    import_addresses([HEADER, *rows])
    db.session.commit()


def suggest(client, search):
    items = client.get("/addresses/suggestions", query_string={"search": search}).json["items"]
    return [item["address"] for item in items]


@pytest.mark.parametrize(
    ("row", "search", "expected_address"),
    [
        ("4128,LINDEN AV", "4128 lin", "4128 Linden Avenue"),
        ("4128,LINDEN AV", "4128 Linden Ave.", "4128 Linden Avenue"),
        ("4128,Linden Avenue", "4128 LINDEN AV", "4128 Linden Avenue"),
        ("4128,LINDEN AV", "4128 linden avenue, minneapolis mn 55410", "4128 Linden Avenue"),
        ("4128,LINDEN AV", "4128 linden apt 2b", "4128 Linden Avenue #2B"),
        ("12,ALDER LA", "12 alder ln", "12 Alder Lane"),
        ("12,ALDER TR", "12 alder trail", "12 Alder Tr"),
        ("202 1/2,O'NEILL ST", "202 oneill", "202 1/2 O'Neill Street"),
        ("202 1/2,O'NEILL ST", "202½ O’Neill", "202 1/2 O'Neill Street"),
        ("215A,KING'S CT NE", "215a kings", "215A King's Court NE"),
        ("3240,S 28TH ST", "3240 south 28", "3240 S 28th Street"),
        ("3240,S 28TH ST", "3240 28th street", "3240 S 28th Street"),
        ("90,ST CLAIR AV", "90 saint clair", "90 St Clair Avenue"),
        ("321,FIRST ST", "321 1st", "321 First Street"),
        ("7,Cañada Road", "7 canada", "7 Cañada Road"),
        ("7,CAN\u0303ADA RD", "7 cañada", "7 Cañada Road"),
    ],
)
def test_suggestions_forgive_spelling(client, row, search, expected_address):
    add_addresses(f"{row},MINNEAPOLIS,MN,55410")

    assert suggest(client, search) == [expected_address]


@pytest.mark.parametrize("search", ["", "412 linden", "4128 oak", "4128 linden road", "%", "(*", "4128"])
def test_other_text_suggests_nothing(client, search):
    add_addresses("4128,LINDEN AV,MINNEAPOLIS,MN,55410")

    assert suggest(client, search) == []


def test_state_of_the_office_ranks_first(client):
    add_addresses("5,MAIN AV,Austin,TX,", "5,MAIN ST,Anoka,MN,")

    assert suggest(client, "5 main") == ["5 Main Street", "5 Main Avenue"]


def test_street_name_match_ranks_above_a_city_match(client):
    add_addresses("5,ASH ST,Minneapolis,MN,", "5,MINNEHAHA AV,Edina,MN,")

    assert suggest(client, "5 minne") == ["5 Minnehaha Avenue", "5 Ash Street"]


def test_own_transaction_is_suggested_by_street_name(client, agent):
    TransactionFactory(owner=agent, address="4128 Linden Ave")

    assert suggest(client, "linden avenue") == ["4128 Linden Ave"]


def test_transaction_of_a_colleague_is_not_suggested(client, colleague):
    TransactionFactory(owner=colleague, address="4128 Linden Avenue")

    assert suggest(client, "4128 linden") == []


def test_address_in_both_sources_is_suggested_once(client, agent):
    TransactionFactory(owner=agent, address="4128 Linden Avenue")
    add_addresses("4128,LINDEN AV,MINNEAPOLIS,MN,55410")

    assert suggest(client, "4128 linden") == ["4128 Linden Avenue"]


def test_zip_code_gives_its_locality(client):
    locality = client.get("/addresses/localities?postalCode=55408").json

    assert (locality["city"], locality["stateCode"], locality["county"]) == ("Minneapolis", "MN", "Hennepin")


def test_unknown_zip_code_is_not_found(client):
    assert client.get("/addresses/localities?postalCode=00000").status_code == 404
