import pytest

from dev.demo_history import get_date
from dev.routes import fill_demo_account


def test_last_demo_flare_ended_74_days_ago(device):
    fill_demo_account(device.user_id, "history")

    flares = [change for change in device.pull()["changes"] if change["recordType"] == "flare"]

    assert max(flare["data"]["endDate"] for flare in flares) == get_date(74).isoformat()


@pytest.mark.parametrize(
    ("account", "expected_status"),
    [("history", "none"), ("premium", "active"), ("expired", "expired")],
)
def test_demo_account_has_its_entitlement(device, account, expected_status):
    fill_demo_account(device.user_id, account)

    assert device.get("/entitlements").json["status"] == expected_status
