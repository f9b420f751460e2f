import factory

from dormer.resources.models import Resource
from tests.factories import ModelFactory


class ResourceFactory(ModelFactory):
    class Meta:
        model = Resource

    title = "MLS portal"
    url = "https://mls.example"
    icon_key = "link"
    sort_order = factory.Sequence(int)
