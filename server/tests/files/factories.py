import factory

from dormer.core.database import db
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.service import store_generated_file
from tests.factories import BrokerageFactory
from tests.files.contents import make_pdf


class StoredFileFactory(factory.Factory):
    """Writes `content` to storage as well as the row."""

    class Meta:
        model = StoredFile

    brokerage_id = factory.LazyFunction(lambda: BrokerageFactory().id)
    content = factory.LazyFunction(make_pdf)
    mime_type = PDF_MIME_TYPE

    @classmethod
    def _create(cls, _model_class, brokerage_id, content, mime_type):
        stored_file = store_generated_file(brokerage_id, content, mime_type)
        db.session.commit()
        return stored_file
