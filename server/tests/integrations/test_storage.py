import boto3
import pytest
from moto import mock_aws

from dormer.integrations.storage import DiskStorage, S3Storage


@pytest.fixture(params=["disk", "s3"])
def storage(request, tmp_path, monkeypatch):
    if request.param == "disk":
        yield DiskStorage(tmp_path)
        return
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="dormer")
        yield S3Storage("dormer", endpoint_url=None)


def test_written_object_reads_back(storage):
    storage.write_object("brokerage/file", b"content")

    assert storage.read_object("brokerage/file") == b"content"


def test_deleted_object_is_not_found(storage):
    storage.write_object("brokerage/file", b"content")

    storage.delete_object("brokerage/file")

    with pytest.raises(FileNotFoundError):
        storage.read_object("brokerage/file")
