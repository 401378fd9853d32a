from datetime import datetime

import pytest

from evenstep.push.tasks import send_daily_notifications
from tests.support.changes import build_change


@pytest.fixture
def device(create_device, time_machine):
    """A device whose profile has the daily message on, at 09:00."""
    time_machine.move_to(datetime.fromisoformat("2027-03-01T00:00Z"), tick=False)
    device = create_device()
    device.push(build_change("user", device.user_id, messageTime="09:00"))
    return device


@pytest.fixture
def run_job_at(services, time_machine):
    """Return a function that runs the job at an ISO timestamp and returns the notified tokens."""

    def run_job(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp).timestamp(), tick=False)
        services.push_sender.notifications.clear()
        send_daily_notifications()
        return [notification.token for notification in services.push_sender.notifications]

    return run_job
