from tests.company_documents.factories import CompanyDocumentFactory, FolderFactory

BROKERAGE_RECORDS = {
    "folder_id": lambda member: FolderFactory(brokerage_id=member.brokerage_id).id,
    "company_document_id": lambda member: CompanyDocumentFactory(brokerage_id=member.brokerage_id).id,
}
