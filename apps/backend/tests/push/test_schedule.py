from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.changes import LATER, build_change
from tests.support.push import TOKEN, register_token


def update_profile(device, **data):
    device.push(build_change("user", device.user_id, LATER, **data))


@pytest.mark.parametrize(
    ("time_zone", "offset"),
    [("America/Chicago", "-06:00"), ("Asia/Kathmandu", "+05:45"), ("Pacific/Kiritimati", "+14:00")],
)
def test_sent_once_at_the_local_message_time(device, run_job_at, time_zone, offset):
    register_token(device, timeZone=time_zone)

    results = [run_job_at(f"2027-03-02T{time}{offset}") for time in ("08:59", "09:00", "09:01")]

    assert results == [[], [TOKEN], []]


def test_not_sent_on_dates_that_the_device_scheduled(device, run_job_at):
    register_token(device, lastScheduledDate="2027-03-28")

    results = [run_job_at(f"2027-03-{day}T09:00Z") for day in (27, 28, 29, 30)]

    assert results == [[], [], [TOKEN], [TOKEN]]


@pytest.mark.parametrize(
    ("time_zone", "message_time", "first_date", "expected_times"),
    [
        ("America/New_York", "02:30", "2027-03-14", ["14 03:00 -0400", "15 02:30 -0400"]),
        ("Australia/Sydney", "02:30", "2027-04-04", ["04 02:30 +1100", "05 02:30 +1000"]),
        ("America/Nuuk", "23:30", "2027-03-27", ["28 00:00 -0100", "28 23:30 -0100"]),
        ("America/Santiago", "23:00", "2027-04-03", ["03 23:00 -0300", "04 23:00 -0400"]),
    ],
    ids=["skipped_hour", "repeated_hour", "skipped_last_hour", "repeated_last_hour"],
)
def test_sent_once_a_day_across_a_clock_change(
    device, run_job_at, time_zone, message_time, first_date, expected_times
):
    zone = ZoneInfo(time_zone)
    start = datetime.fromisoformat(first_date).replace(tzinfo=zone)
    update_profile(device, messageTime=message_time)
    register_token(device, timeZone=time_zone, lastScheduledDate=f"{start - timedelta(days=1):%F}")
    half_hours = [datetime.fromtimestamp(start.timestamp() + 1800 * i, zone) for i in range(97)]

    sent_at = [instant for instant in half_hours if run_job_at(instant.isoformat())]

    assert [f"{instant:%d %H:%M %z}" for instant in sent_at] == expected_times


def test_run_after_days_of_downtime_sends_only_todays_message(device, run_job_at):
    register_token(device)

    results = [run_job_at("2027-03-05T11:00Z"), run_job_at("2027-03-05T11:01Z")]

    assert results == [[TOKEN], []]


def test_message_time_before_midnight_survives_a_late_run(device, run_job_at):
    update_profile(device, messageTime="23:59")
    register_token(device)

    results = [run_job_at("2027-03-03T00:01Z"), run_job_at("2027-03-03T23:59Z")]

    assert results == [[TOKEN], [TOKEN]]


def test_later_message_time_does_not_repeat_todays_message(device, run_job_at):
    register_token(device)
    run_job_at("2027-03-02T09:00Z")

    update_profile(device, messageTime="18:00")

    assert run_job_at("2027-03-02T18:00Z") == []


def test_westward_time_zone_change_does_not_repeat_todays_message(device, run_job_at):
    register_token(device)
    run_job_at("2027-03-02T09:00Z")

    register_token(device, timeZone="America/Chicago")

    assert run_job_at("2027-03-02T09:00-06:00") == []


def test_not_sent_when_the_message_is_switched_off(device, run_job_at):
    register_token(device)

    update_profile(device, messageEnabled=False)

    assert run_job_at("2027-03-02T09:00Z") == []


def test_not_sent_after_the_session_expires(device, run_job_at):
    register_token(device)

    assert [run_job_at("2027-08-27T09:00Z"), run_job_at("2027-08-28T09:00Z")] == [[TOKEN], []]
