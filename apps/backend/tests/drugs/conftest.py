import pytest

from tests.support.content import restore_shipped_content


@pytest.fixture(autouse=True)
def shipped_content(app_context):
    restore_shipped_content()
