from io import BytesIO

import pytest
from PIL import Image

from dev.demo_premium import add_premium_demo
from tests.support.changes import build_change
from tests.support.media import get_file


@pytest.mark.parametrize("is_expired", [False, True])
def test_demo_account_has_three_viewable_photos(device, is_expired):
    device.push(build_change("flare"))

    add_premium_demo(device.user_id, is_expired=is_expired)

    _flare, *attachments = device.pull()["changes"]
    files = [get_file(device, attachment["data"]["mediaId"]).data for attachment in attachments]
    assert [Image.open(BytesIO(file)).format for file in files] == ["JPEG"] * 3
