BROKERAGE_RECORDS = {"office_id": lambda member: member.office_id}
