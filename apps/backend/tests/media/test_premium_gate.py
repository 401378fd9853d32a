from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clients import get_error
from tests.support.media import JPEG, get_file, post_file, push_attachment
from tests.support.premium import grant_premium


def test_free_account_cannot_upload(create_device, list_stored_files):
    free_device = create_device()

    response = post_file(free_device, push_attachment(free_device))

    assert get_error(response) == (402, "premium_required")
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("status", "taken_after_expiry", "expected_status_code"),
    [
        ("trial", timedelta(seconds=-1), 200),
        ("trial", timedelta(seconds=1), 402),
        ("active", timedelta(days=3, seconds=-1), 200),
        ("active", timedelta(days=3, seconds=1), 402),
    ],
    ids=["during_trial", "after_trial", "during_offline_grace", "after_offline_grace"],
)
def test_upload_after_expiry_depends_on_taken_at(
    create_device, status, taken_after_expiry, expected_status_code
):
    device = create_device()
    expires_at = datetime.now(UTC) - timedelta(days=10)
    grant_premium(device, status, expires_at)
    attachment = push_attachment(device, takenAt=(expires_at + taken_after_expiry).isoformat())

    assert post_file(device, attachment).status_code == expected_status_code


def test_backdated_expiry_does_not_block_an_existing_attachment(device):
    attachment = push_attachment(device, takenAt=datetime.now(UTC).isoformat())
    grant_premium(device, "expired")

    assert post_file(device, attachment).status_code == 200


def test_premium_account_uploads_despite_a_wrong_device_clock(device):
    attachment = push_attachment(device, takenAt="2999-01-01T00:00:00Z")

    assert post_file(device, attachment).status_code == 200


def test_existing_media_stays_viewable_after_expiry(device, media_id):
    grant_premium(device, "expired")

    assert get_file(device, media_id).data == JPEG
