import pytest

from dormer.dnc.internal_list import add_internal_entry, find_internal_entry
from dormer.dnc.lookup import find_dnc_listing
from tests.dnc.factories import DncEntryFactory, load_area_code
from tests.factories import BrokerageFactory


@pytest.mark.parametrize(
    ("phone_e164", "expected_result"),
    [
        ("+16120000000", "national"),
        ("+16125599999", "national"),
        ("+16129999999", "national"),
        ("+16125599998", "clear"),
        ("+16125600000", "clear"),
        ("+16515599999", "not_covered"),
        ("+442079460000", "not_covered"),
    ],
)
def test_lookup_reads_the_bitmap_at_segment_boundaries(agent, phone_e164, expected_result):
    load_area_code(agent.brokerage_id, 612, [0, 5599999, 9999999])

    assert find_dnc_listing(agent.brokerage_id, phone_e164).result == expected_result


def test_internal_entry_takes_precedence_over_national_data(agent):
    load_area_code(agent.brokerage_id, 612, [5550100])
    DncEntryFactory(brokerage_id=agent.brokerage_id, phone_e164="+16125550100")

    assert find_dnc_listing(agent.brokerage_id, "+16125550100").result == "internal"


def test_lookup_ignores_lists_of_another_brokerage(agent):
    other_brokerage_id = BrokerageFactory().id
    load_area_code(other_brokerage_id, 612, [5550100])
    DncEntryFactory(brokerage_id=other_brokerage_id, phone_e164="+16125550100")

    assert find_dnc_listing(agent.brokerage_id, "+16125550100").result == "not_covered"


def test_adding_a_listed_number_keeps_its_first_reason(agent):
    add_internal_entry(agent.brokerage_id, "+16125550100", "Asked by phone", agent.id)

    assert add_internal_entry(agent.brokerage_id, "+16125550100", "Replied STOP", None) is False
    assert find_internal_entry(agent.brokerage_id, "+16125550100").reason == "Asked by phone"
