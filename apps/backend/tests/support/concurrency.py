import time
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
    return [future.result() for future in futures]


def wait_until(predicate, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {timeout_seconds} s"
        time.sleep(0.02)
