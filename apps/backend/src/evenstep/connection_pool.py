from collections import deque
from threading import Event, Lock
from typing import Any

from sqlalchemy import exc
from sqlalchemy.pool import ConnectionPoolEntry, QueuePool


class FairQueuePool(QueuePool):
    """Serves threads in arrival order. Under load, QueuePool lets new ones starve those waiting."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.waiters: deque[Event] = deque()
        self.waiters_lock = Lock()

    def _do_get(self) -> ConnectionPoolEntry:
        waiter = Event()
        with self.waiters_lock:
            self.waiters.append(waiter)
            self.waiters[0].set()
        try:
            if not waiter.wait(self.timeout()):
                raise exc.TimeoutError(f"No pooled connection within {self.timeout()} seconds")
            return super()._do_get()
        finally:
            with self.waiters_lock:
                self.waiters.remove(waiter)
                if self.waiters:
                    self.waiters[0].set()
