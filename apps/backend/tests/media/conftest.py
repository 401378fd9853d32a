import pytest

from tests.support.media import post_file, push_attachment
from tests.support.premium import grant_premium


@pytest.fixture
def device(device):
    grant_premium(device)
    return device


@pytest.fixture
def attachment(device):
    return push_attachment(device)


@pytest.fixture
def media_id(device, attachment):
    return post_file(device, attachment).json["mediaId"]


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.media_directory.rglob("*") if path.is_file()]
