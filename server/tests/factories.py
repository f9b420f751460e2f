"""Factories for brokerages and members. Each domain keeps its own in `tests/<domain>/factories.py`."""

import factory
from factory.alchemy import SQLAlchemyModelFactory

from dormer.brokerages.models import Brokerage, EmailDomain, Office
from dormer.core.database import db
from dormer.users.models import Role, User


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


def update_record(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    db.session.commit()


class BrokerageFactory(ModelFactory):
    class Meta:
        model = Brokerage

    name = "Northlake Realty"


class EmailDomainFactory(ModelFactory):
    class Meta:
        model = EmailDomain

    domain = "northlake.example"


class OfficeFactory(ModelFactory):
    class Meta:
        model = Office

    brokerage_id = factory.LazyFunction(lambda: BrokerageFactory().id)
    name = "Lakes office"
    timezone = "America/Chicago"
    state_code = "MN"
    postal_address = "3100 Lakeview Parkway, Minneapolis, MN 55408"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    office = factory.SubFactory(OfficeFactory)
    brokerage_id = factory.SelfAttribute("office.brokerage_id")
    role = Role.AGENT
    name = factory.Sequence(lambda index: f"Member {index}")
    email = factory.Sequence(lambda index: f"member{index}@northlake.example")
