import socket
from unittest.mock import Mock

import pytest
from click.testing import CliRunner
from flask import current_app
from sqlalchemy.exc import ProgrammingError

from dev.__main__ import cli
from dev.production_server import build_environment


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_unreachable_service_gives_one_line_naming_its_variable(name, scheme):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        url = f"{scheme}://127.0.0.1:{closed_port.getsockname()[1]}/0"

        result = CliRunner().invoke(cli, ["prepare"], env={name: url})

    [line] = result.output.splitlines()
    assert f"set {name}" in line
    assert result.exit_code == 1


def test_failed_migration_gives_one_line_with_its_cause(settings, monkeypatch):
    error = ProgrammingError("CREATE TABLE", {}, Exception("permission denied\nLINE 1: CREATE"))
    monkeypatch.setattr("flask_migrate.upgrade", Mock(side_effect=error))
    monkeypatch.setattr("dev.__main__.create_app", lambda: current_app)

    result = CliRunner().invoke(cli, ["prepare"], env=build_environment(settings))

    [line] = result.output.splitlines()
    assert line.endswith("permission denied")
