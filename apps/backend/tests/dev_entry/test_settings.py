import pytest

from dev.settings import DevSettings

SERVER_URL = "postgresql://sam:p%40ss@localhost"


@pytest.mark.parametrize(
    ("path", "database_name", "expected_path"),
    [
        ("", None, "/evenstep_dev"),
        ("/", None, "/evenstep_dev"),
        ("/custom", None, "/custom"),
        ("/custom", "isolated", "/isolated"),
    ],
)
def test_database_is_selected_with_same_credentials(path, database_name, expected_path):
    settings = DevSettings(database_url=SERVER_URL + path, database_name=database_name)

    assert settings.database_url == SERVER_URL + expected_path


@pytest.mark.parametrize(("path", "expected_path"), [("", "/1"), ("/1", "/2"), ("/15", "/0")])
def test_database_name_also_selects_another_redis_database(path, expected_path):
    settings = DevSettings(redis_url=f"redis://:p%40ss@localhost{path}", database_name="isolated")

    assert settings.redis_url == f"redis://:p%40ss@localhost{expected_path}"
