from tests.dnc.factories import DncEntryFactory, DncImportFactory

BROKERAGE_RECORDS = {
    "dnc_entry_id": lambda member: DncEntryFactory(brokerage_id=member.brokerage_id).id,
    "dnc_import_id": lambda member: (
        DncImportFactory(brokerage_id=member.brokerage_id, uploaded_by_id=member.id).id
    ),
}
