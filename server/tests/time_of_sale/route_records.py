from tests.time_of_sale.factories import TimeOfSaleItemFactory, TimeOfSaleRuleFactory

OWNED_RECORDS = {"time_of_sale_item_id": lambda owner: TimeOfSaleItemFactory(transaction__owner=owner).id}
BROKERAGE_RECORDS = {
    "time_of_sale_rule_id": lambda member: TimeOfSaleRuleFactory(brokerage_id=member.brokerage_id).id
}
