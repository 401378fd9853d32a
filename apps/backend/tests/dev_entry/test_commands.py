import socket

import pytest
from click.testing import CliRunner

from dev.__main__ import cli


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
