"""File storage on the server's disk or in an S3 bucket. Keys are built by the server, never by a client."""

import os
import tempfile
from pathlib import Path
from typing import Protocol

S3_TIMEOUT_SECONDS = 30


class Storage(Protocol):
    def write_object(self, key: str, content: bytes) -> None:
        """Store `content` atomically: a reader sees all of it or none."""

    def read_object(self, key: str) -> bytes:
        """Raise `FileNotFoundError` if `key` does not exist."""

    def delete_object(self, key: str) -> None:
        """Do nothing if `key` does not exist."""


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_object(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile(dir=path.parent, suffix=".partial", delete=False) as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        Path(temporary_file.name).replace(path)

    def read_object(self, key: str) -> bytes:
        return (self._root_directory / key).read_bytes()

    def delete_object(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)


class S3Storage:
    """Takes its credentials and region from boto3's usual sources, such as `AWS_ACCESS_KEY_ID`."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        # Imported on use: boto3 takes 20 MB in every process, and disk storage never needs it.
        import boto3
        from botocore.config import Config

        self._bucket = bucket
        config = Config(connect_timeout=S3_TIMEOUT_SECONDS, read_timeout=S3_TIMEOUT_SECONDS)
        self._client = boto3.client("s3", endpoint_url=endpoint_url, config=config)

    def write_object(self, key: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_object(self, key: str) -> bytes:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"key={key!r} is not in bucket={self._bucket!r}") from error

    def delete_object(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)
