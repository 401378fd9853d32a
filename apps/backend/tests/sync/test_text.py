from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from tests.support.changes import build_change


def build_text_fields(text):
    """Put `text` in a text, a text array and a JSON column."""
    return {"notes": text, "questions": [text], "medications": [{"name": text, "rxcui": None}]}


def store_text(device, text):
    device.push(build_change("appointment", **build_text_fields(text)))
    data = device.pull()["changes"][0]["data"]
    return {name: data[name] for name in build_text_fields(text)}


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    text=st.text(st.characters(codec="utf-8", exclude_characters="\0"), min_size=1, max_size=300)
)
@example(text="NULL")
@example(text='{"a",b}\\u0000 %(rows)s \'); --\r\n')
def test_text_round_trips_unchanged(create_device, text):
    assert store_text(create_device(), text) == build_text_fields(text)


def test_nul_characters_are_stripped(device):
    assert store_text(device, "a\0b") == build_text_fields("ab")


def test_lone_surrogates_are_replaced(device):
    assert store_text(device, "a\ud83db\udc00") == build_text_fields("a\ufffdb\ufffd")
