from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dormer.core.database import db


def test_migrations_build_the_schema_of_the_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []
