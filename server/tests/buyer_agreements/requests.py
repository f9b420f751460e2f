def build_terms(**overrides):
    return {
        "buyers": [{"name": "Jordan Reyes", "email": "jordan@example.com"}, {"name": "Linh Nguyễn"}],
        "stateCode": "MN",
        "compensationBasisPoints": 250,
        "startsOn": "2027-01-11",
        "expiresOn": "2027-04-11",
        **overrides,
    }


def create_agreement(client, **overrides):
    return client.post("/buyer-agreements", json=build_terms(**overrides))
