"""Runs the production command on loopback, for the fault tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

import httpx

from evenstep.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parents[1]


class RunningServer(NamedTuple):
    url: str
    pid: int


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        **{name.upper(): str(getattr(settings, name)) for name in Settings.model_fields},
        "DATABASE_NAME": "",
        "MALLOC_ARENA_MAX": "2",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_DEFAULT_SENDER": "evenstep@example.com",
    }


@contextmanager
def run_production_server(
    settings: Settings,
    *gunicorn_options: str,
    app: str = "evenstep:create_app()",
    **environment: str,
) -> Iterator[RunningServer]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [
            "gunicorn",
            "--log-level=warning",
            f"--bind=fd://{listener.fileno()}",
            *gunicorn_options,
        ]
        process = subprocess.Popen(
            [sys.executable, "-m", *command, app],
            cwd=BACKEND_DIRECTORY,
            env=build_environment(settings) | environment,
            stdout=subprocess.DEVNULL,
            pass_fds=[listener.fileno()],
            process_group=0,
        )
    try:
        # The listener queues this request until a worker has started.
        httpx.get(f"{url}/health", timeout=60, trust_env=False).raise_for_status()
        yield RunningServer(url, process.pid)
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
