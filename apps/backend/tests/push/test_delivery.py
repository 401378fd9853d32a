from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.fake_push_sender import FakePushSender
from evenstep.database import db
from evenstep.push.models import PushToken
from evenstep.push.sender import PushOutcome
from evenstep.push.tasks import send_daily_notifications
from tests.support.changes import build_change
from tests.support.push import DUE_AT, TOKEN, register_token


@pytest.fixture(autouse=True)
def registration(device):
    register_token(device)


def test_text_is_neutral_during_a_flare(device, services, run_job_at):
    device.push(build_change("flare"))

    run_job_at(DUE_AT)

    [sent] = services.push_sender.notifications
    assert (sent.title, sent.body) == ("Evenstep", "Your message for today is ready.")


def test_unregistered_token_is_removed(device, services, run_job_at):
    services.push_sender.outcome = PushOutcome.UNREGISTERED

    run_job_at(DUE_AT)

    assert db.session.get(PushToken, device.session_id) is None


def test_failed_notification_is_retried_after_15_minutes(services, run_job_at):
    services.push_sender.outcome = PushOutcome.FAILED
    run_job_at(DUE_AT)
    services.push_sender.outcome = PushOutcome.SENT

    results = [run_job_at(f"2027-03-02T09:{minute}Z") for minute in (14, 15, 30)]

    assert results == [[], [TOKEN], []]


def test_rejected_token_is_next_tried_on_the_following_day(services, run_job_at):
    services.push_sender.outcome = PushOutcome.REJECTED
    run_job_at(DUE_AT)

    assert [run_job_at("2027-03-02T12:00Z"), run_job_at("2027-03-03T09:00Z")] == [[], [TOKEN]]


def test_overlapping_runs_send_once(services, run_job_at):
    class OverlappingSender(FakePushSender):
        def send_notifications(self, notifications):
            outcomes = super().send_notifications(notifications)
            if len(self.notifications) == 1:
                with ThreadPoolExecutor() as executor:
                    executor.submit(send_daily_notifications).result()
            return outcomes

    services.push_sender = OverlappingSender()

    assert run_job_at(DUE_AT) == [TOKEN]


def test_one_run_sends_every_batch(device, create_device, run_job_at, monkeypatch):
    monkeypatch.setattr("evenstep.push.tasks.MAX_BATCH_SIZE", 2)
    other_tokens = [f"token-{index}" for index in range(4)]
    for token in other_tokens:
        register_token(create_device(device.email), token=token)

    assert sorted(run_job_at(DUE_AT)) == [TOKEN, *other_tokens]


def test_nothing_is_recorded_as_sent_without_a_gateway(device, services, time_machine):
    services.push_sender = None
    time_machine.move_to(DUE_AT)

    send_daily_notifications()

    assert db.session.get(PushToken, device.session_id).last_sent_date is None
