from dev.mls.catalog import ENTRIES
from dormer.addresses.importing import import_addresses


def seed_street_addresses() -> None:
    """Import the invented listings' addresses, so that autocomplete has something to suggest."""
    rows = []
    for entry in ENTRIES:
        number, _, street = entry.address.partition(" #")[0].partition(" ")
        rows.append(f"{number},{street},{entry.city},,{entry.postal_code}")
    import_addresses(["NUMBER,STREET,CITY,REGION,POSTCODE", *rows])
