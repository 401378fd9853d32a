from contextlib import closing
from threading import Thread
from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from evenstep.connection_pool import FairQueuePool
from tests.support.concurrency import wait_until


def test_new_checkout_does_not_overtake_waiting_thread():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0)
    order = []

    def use_connection(name):
        connection = pool.connect()
        order.append(name)
        connection.close()

    held_connection = pool.connect()
    Thread(target=use_connection, args=["waiting"]).start()
    wait_until(lambda: pool.waiters)

    held_connection.close()
    use_connection("new")

    assert order == ["waiting", "new"]


def test_checkout_from_exhausted_pool_times_out():
    pool = FairQueuePool(Mock, pool_size=1, max_overflow=0, timeout=0.01)

    with closing(pool.connect()), pytest.raises(exc.TimeoutError):
        pool.connect()
