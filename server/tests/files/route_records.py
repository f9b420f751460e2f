BROKERAGE_RECORDS = {"page_number": lambda _owner: 1}
