import factory

from dormer.company_documents.models import CompanyDocument, Folder
from tests.factories import ModelFactory
from tests.files.factories import StoredFileFactory


class FolderFactory(ModelFactory):
    class Meta:
        model = Folder

    name = "Policies"
    effective_roles = factory.LazyFunction(lambda: ["agent", "staff", "admin"])


class CompanyDocumentFactory(ModelFactory):
    class Meta:
        model = CompanyDocument

    name = "Agent handbook"
    folder_id = factory.LazyAttribute(lambda document: FolderFactory(brokerage_id=document.brokerage_id).id)
    file = factory.LazyAttribute(lambda document: StoredFileFactory(brokerage_id=document.brokerage_id))
