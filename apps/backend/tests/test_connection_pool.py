from contextlib import closing
from threading import Thread
from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from evenstep.database import FairQueuePool
from tests.support.concurrency import wait_until


def has_waiting_thread(pool):
    if pool.checkout_lock.acquire(blocking=False):
        pool.checkout_lock.release()
        return False
    return True


def test_new_checkout_does_not_overtake_waiting_thread():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0)
    order = []

    def use_connection(name):
        connection = pool.connect()
        order.append(name)
        connection.close()

    held_connection = pool.connect()
    Thread(target=use_connection, args=["waiting"]).start()
    wait_until(lambda: has_waiting_thread(pool))

    held_connection.close()
    use_connection("new")

    assert order == ["waiting", "new"]


def test_checkout_from_exhausted_pool_times_out():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0, timeout=0.01)

    with closing(pool.connect()), pytest.raises(exc.TimeoutError):
        pool.connect()
